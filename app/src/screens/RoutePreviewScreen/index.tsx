import {
  routeSummaryWords,
  SHOWING_SAVED_DATA,
  whichDoorWords,
} from '@navmap/core';
import {useState} from 'react';
import {View} from 'react-native';

import Failure from '@/components/Failure';
import Loading from '@/components/Loading';
import RouteMap from '@/components/map/RouteMap';
import Page from '@/components/Page';
import SpokenNotice from '@/components/SpokenNotice';
import {useEdition} from '@/hooks/useEdition';
import {usePlace} from '@/hooks/usePlace';
import {useTextScale} from '@/hooks/useTextScale';
import type {ScreenProps} from '@/navigation/screens';

import Actions from './components/Actions';
import Destination from './components/Destination';
import RouteChoice from './components/RouteChoice';
import InstructionsSection from './sections/InstructionsSection';
import RefusalSection from './sections/RefusalSection';
import StartSection from './sections/StartSection';
import SummarySection from './sections/SummarySection';
import {useRoutePlan} from './useRoutePlan';
import {useRouteStart} from './useRouteStart';
import {useSpokenOnce} from './useSpokenOnce';

/** With larger text, a fixed bar would offer Start while the warnings are still out of sight. */
const LARGEST_SCALE_WITH_BAR = 1.25;

export default function RoutePreviewScreen({
  route: {params},
}: ScreenProps<'RoutePreview'>) {
  const {from, ...goal} = params;
  const edition = useEdition();
  const hasBar = useTextScale() <= LARGEST_SCALE_WITH_BAR;
  const origin = useRouteStart(from);
  const answer = useRoutePlan(goal, origin.start);
  const {plan, refusal, start, showingSaved} = answer;
  const {error, retry} = origin.error ? origin : answer;
  const [takesLesser, setTakesLesser] = useState(false);
  const trip = (takesLesser && plan?.lesser) || plan?.usual;
  const route = trip?.route;
  const {data: place} = usePlace(
    'placeId' in goal ? goal.placeId : route?.placeId,
  );
  useSpokenOnce(
    route && edition === 'blind' ? routeSummaryWords(route) : null,
    'route',
  );

  const actions = trip && start && <Actions trip={trip} start={start} />;
  const {facility, remainder} = route?.destination ?? {};
  const endsAtDoor = !facility || remainder || route?.entrance.approximate;
  return (
    <Page title="Route preview" footer={hasBar && actions}>
      {showingSaved && (
        <SpokenNotice text={SHOWING_SAVED_DATA} className="mx-5 mb-2" />
      )}
      <StartSection start={start} problem={origin.locationProblem} />
      {error && <Failure error={error} onRetry={retry} />}
      {!error && !route && !refusal && (
        <Loading
          label={origin.locating ? 'Finding your position' : 'Finding a route'}
        />
      )}
      {refusal && start && (
        <RefusalSection
          refusal={refusal}
          asked={params}
          place={place}
          start={start}
          centre={origin.centre}
        />
      )}
      {plan && route && (
        <>
          <View className="px-5">
            <Destination
              placeName={route.placeName}
              place={place}
              facility={facility}
              door={endsAtDoor ? route.entrance : undefined}
            />
          </View>
          {plan.lesser && (
            <RouteChoice
              usual={plan.usual}
              lesser={plan.lesser}
              takesLesser={takesLesser}
              onChange={setTakesLesser}
            />
          )}
          <SummarySection
            route={route}
            whichDoor={
              place && endsAtDoor && !place.isPartial
                ? whichDoorWords(place, edition)
                : null
            }
          />
          {!hasBar && <View className="px-5 pb-3">{actions}</View>}
          {edition === 'wheelchair' && (
            <View className="mx-5 min-h-[340px] overflow-hidden rounded-xl">
              <RouteMap route={route} />
            </View>
          )}
          <InstructionsSection route={route} />
        </>
      )}
    </Page>
  );
}
