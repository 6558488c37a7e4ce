import {mdiNavigationVariant, mdiVolumeHigh} from '@mdi/js';
import {routeSummaryWords, SHOWING_SAVED_DATA, START_NOTES} from '@navmap/core';

import Button from '@/components/Button';
import Failure from '@/components/Failure';
import ButtonRow from '@/components/guidance/ButtonRow';
import Loading from '@/components/Loading';
import Page from '@/components/Page';
import SpokenNotice from '@/components/SpokenNotice';
import {useEdition} from '@/hooks/useEdition';
import {usePlace} from '@/hooks/usePlace';
import type {ScreenProps} from '@/navigation/screens';

import InstructionsSection from './sections/InstructionsSection';
import RefusalSection from './sections/RefusalSection';
import StartSection from './sections/StartSection';
import SummarySection from './sections/SummarySection';
import {useRoutePlan} from './useRoutePlan';
import {useRouteStart} from './useRouteStart';
import {useSpokenOnce} from './useSpokenOnce';

export default function RoutePreviewScreen({
  navigation,
  route: {params},
}: ScreenProps<'RoutePreview'>) {
  const {data: place} = usePlace('placeId' in params ? params.placeId : '');
  const isBlind = useEdition() === 'blind';
  const origin = useRouteStart();
  const plan = useRoutePlan(params, origin.start);
  const {route, refusal, startKind, showingSaved} = plan;
  const {error, retry} = origin.error ? origin : plan;
  const startNote =
    startKind && startKind !== 'here' ? START_NOTES[startKind] : undefined;
  useSpokenOnce(route && isBlind ? routeSummaryWords(route) : null, 'route');

  return (
    <Page
      title="Route preview"
      footer={
        route && (
          <ButtonRow>
            <Button
              title="Start navigation"
              icon={mdiNavigationVariant}
              className="max-w-full grow"
              onPress={() =>
                navigation.navigate('LiveNavigation', {
                  route,
                  request: {
                    origin: {lat: route.originLat, lng: route.originLng},
                    profile: route.profile,
                    placeId: route.entrance.placeId,
                    entranceId: route.entranceId,
                  },
                })
              }
            />
            <Button
              title="Simulate"
              icon={mdiVolumeHigh}
              look="secondary"
              className="grow"
              onPress={() =>
                navigation.navigate('SimulatedNavigation', {route, startNote})
              }
            />
          </ButtonRow>
        )
      }>
      {showingSaved && (
        <SpokenNotice text={SHOWING_SAVED_DATA} className="mx-5 mb-2" />
      )}
      {startNote && (
        <StartSection note={startNote} problem={origin.locationProblem} />
      )}
      {error && <Failure error={error} onRetry={retry} />}
      {!error && !route && !refusal && (
        <Loading
          label={origin.locating ? 'Finding your position' : 'Finding a route'}
        />
      )}
      {refusal && (
        <RefusalSection
          refusal={refusal}
          place={place}
          entranceId={'entranceId' in params ? params.entranceId : undefined}
          onStartAtCentre={
            startKind === 'centre' ? undefined : origin.startAtCentre
          }
        />
      )}
      {route && (
        <>
          <SummarySection route={route} place={place} />
          <InstructionsSection route={route} />
        </>
      )}
    </Page>
  );
}
