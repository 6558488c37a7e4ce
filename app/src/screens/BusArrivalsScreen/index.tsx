import {mdiBusClock} from '@mdi/js';
import {
  BUS_PHRASES,
  capitalised,
  distinctLines,
  isSameLine,
  NEEDS_CONNECTION,
  stopDirectionWords,
} from '@navmap/core';
import {View} from 'react-native';

import {isOffline} from '@/api/ApiError';
import {useBusWatches, useStartBusWatch} from '@/bus/useBusWatches';
import EmptyState from '@/components/EmptyState';
import Failure from '@/components/Failure';
import Loading from '@/components/Loading';
import Notice from '@/components/Notice';
import Page from '@/components/Page';
import StopAccess from '@/components/StopAccess';
import Words from '@/components/Words';
import {useBlindSpoken} from '@/hooks/useSpoken';
import type {ScreenProps} from '@/navigation/screens';

import LineTimes from './components/LineTimes';
import {useArrivals} from './useArrivals';

export default function BusArrivalsScreen({route}: ScreenProps<'BusArrivals'>) {
  const {stop} = route.params;
  const {answer, error, retry} = useArrivals(stop.id);
  const watches = useBusWatches().filter(one => one.stop.id === stop.id);
  const startWatch = useStartBusWatch();
  const arrivals = answer?.arrivals ?? [];
  // A watched line keeps its place, and its Stop button, when it has no buses left.
  const lines = distinctLines([
    ...arrivals,
    ...watches.map(({watch}) => watch),
  ]);

  const trouble = error
    ? isOffline(error)
      ? NEEDS_CONNECTION
      : error.message
    : answer?.feed === 'down' && BUS_PHRASES.feedDown;
  const nothingDue =
    lines.length === 0 &&
    (answer?.timetableEnded ? BUS_PHRASES.timetableEnded : BUS_PHRASES.noBuses);
  const hasAnswer = answer !== undefined && (!error || lines.length > 0);
  const noService =
    answer?.noService && BUS_PHRASES.noService(answer.noService);
  useBlindSpoken(
    (hasAnswer && (noService || nothingDue || trouble)) || null,
    'busArrivals',
  );

  if (!hasAnswer) {
    return (
      <Page title={stop.name} spokenTitle={stop.spokenName}>
        {error ? (
          <Failure error={error} onRetry={retry} />
        ) : (
          <Loading label="Loading arrivals" />
        )}
      </Page>
    );
  }
  return (
    <Page title={stop.name} spokenTitle={stop.spokenName}>
      <View className="gap-2 px-5">
        {stop.headsigns.length > 0 && (
          <Words tone="muted">{capitalised(stopDirectionWords(stop))}</Words>
        )}
        <StopAccess stop={stop} />
        {answer.feed === 'simulated' && (
          <Notice text={BUS_PHRASES.simulatedFeed} />
        )}
        {trouble && <Notice kind="caution" text={trouble} />}
        {noService && <Notice kind="caution" text={noService} />}
        {answer.timetableEnded && !nothingDue && (
          <Notice kind="caution" text={BUS_PHRASES.timetableEnded} />
        )}
        {lines.map(line => (
          <LineTimes
            key={`${line.lineId} ${line.headsign}`}
            line={line}
            arrivals={arrivals.filter(arrival => isSameLine(arrival, line))}
            running={watches.find(({watch}) => isSameLine(watch, line))}
            onWatch={() => startWatch(stop, line)}
          />
        ))}
      </View>
      {nothingDue && (
        <EmptyState
          icon={mdiBusClock}
          title={nothingDue}
          text={
            answer.timetableEnded
              ? 'Buses may still be running. Check with the operator.'
              : 'Try another stop, or look again later.'
          }
        />
      )}
    </Page>
  );
}
