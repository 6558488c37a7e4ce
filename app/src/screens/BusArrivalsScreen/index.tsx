import {mdiBusClock} from '@mdi/js';
import {
  BUS_PHRASES,
  distinctLines,
  isSameLine,
  NEEDS_CONNECTION,
} from '@navmap/core';
import {View} from 'react-native';

import {isOffline} from '@/api/ApiError';
import EmptyState from '@/components/EmptyState';
import Failure from '@/components/Failure';
import Loading from '@/components/Loading';
import Notice from '@/components/Notice';
import Page from '@/components/Page';
import {useBlindSpoken} from '@/hooks/useSpoken';
import type {ScreenProps} from '@/navigation/screens';

import LineTimes from './components/LineTimes';
import {useBusAid} from './useBusAid';

export default function BusArrivalsScreen({route}: ScreenProps<'BusArrivals'>) {
  const {id, name} = route.params.stop;
  const {answer, error, refetch, latest, start, stop} = useBusAid(id);
  const arrivals = answer?.arrivals ?? [];
  // A watched line keeps its place, and its Stop button, when it has no buses left.
  const lines = distinctLines(latest ? [...arrivals, latest.watch] : arrivals);

  const trouble = error
    ? isOffline(error)
      ? NEEDS_CONNECTION
      : error.message
    : answer?.feed === 'down' && BUS_PHRASES.feedDown;
  const nothingDue =
    lines.length === 0 &&
    (answer?.timetableEnded ? BUS_PHRASES.timetableEnded : BUS_PHRASES.noBuses);
  const hasAnswer = answer !== undefined && (!error || lines.length > 0);
  useBlindSpoken((hasAnswer && (nothingDue || trouble)) || null, 'busArrivals');

  if (!hasAnswer) {
    return (
      <Page title={name}>
        {error ? (
          <Failure error={error} onRetry={refetch} />
        ) : (
          <Loading label="Loading arrivals" />
        )}
      </Page>
    );
  }
  return (
    <Page title={name}>
      <View className="gap-2 px-5">
        {answer.feed === 'simulated' && (
          <Notice text={BUS_PHRASES.simulatedFeed} />
        )}
        {trouble && <Notice kind="caution" text={trouble} />}
        {answer.timetableEnded && !nothingDue && (
          <Notice kind="caution" text={BUS_PHRASES.timetableEnded} />
        )}
        {lines.map(line => (
          <LineTimes
            key={`${line.lineId} ${line.headsign}`}
            line={line}
            arrivals={arrivals.filter(arrival => isSameLine(arrival, line))}
            latest={
              latest && isSameLine(latest.watch, line) ? latest : undefined
            }
            onWatch={() => start(line)}
            onStop={stop}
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
