import {mdiNavigationVariant, mdiVolumeHigh} from '@mdi/js';
import {routeSummaryWords, START_NOTES} from '@navmap/core';

import Button from '@/components/Button';
import Failure from '@/components/Failure';
import ButtonRow from '@/components/guidance/ButtonRow';
import Loading from '@/components/Loading';
import Page from '@/components/Page';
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
  const {data: place} = usePlace(params.placeId);
  const isBlind = useEdition() === 'blind';
  const origin = useRouteStart();
  const {start} = origin;
  const plan = useRoutePlan(params, start?.origin);
  const failed = [origin, plan].find(({error}) => error);
  const answer = failed ? undefined : plan.answer;
  const route = answer && 'steps' in answer ? answer : undefined;
  const startNote =
    start && start.kind !== 'here' ? START_NOTES[start.kind] : undefined;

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
              onPress={() => navigation.navigate('LiveNavigation', {route})}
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
      {startNote && (
        <StartSection note={startNote} problem={origin.locationProblem} />
      )}
      {failed?.error && <Failure error={failed.error} onRetry={failed.retry} />}
      {!failed && !answer && (
        <Loading
          label={origin.locating ? 'Finding your position' : 'Finding a route'}
        />
      )}
      {answer && 'code' in answer && (
        <RefusalSection
          refusal={answer}
          place={place}
          entranceId={params.entranceId}
          onChoose={door => navigation.push('RoutePreview', door)}
          onStartAtCentre={
            start?.kind === 'centre' ? undefined : origin.startAtCentre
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
