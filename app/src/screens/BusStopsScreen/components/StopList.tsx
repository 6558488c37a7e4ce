import {mdiBusStop} from '@mdi/js';
import {BUS_PHRASES, type LatLng, stopBearingWords} from '@navmap/core';
import {View} from 'react-native';

import {useAnswerAt} from '@/api/useAnswerAt';
import {useApi} from '@/api/useApi';
import EmptyState from '@/components/EmptyState';
import Failure from '@/components/Failure';
import Loading from '@/components/Loading';
import Notice from '@/components/Notice';
import {useHeading} from '@/hooks/useHeading';
import {useBlindSpoken} from '@/hooks/useSpoken';

import StopRow from './StopRow';

const LIST_HOLDS_WITHIN_M = 50;

export default function StopList({near}: {near: LatLng}) {
  const api = useApi();
  const heading = useHeading();
  const {data, error, retry} = useAnswerAt({
    key: 'busStops',
    at: near,
    holdsWithinM: LIST_HOLDS_WITHIN_M,
    fetch: at => api.busStops(at),
  });
  const whyEmpty =
    data?.stops.length === 0 &&
    (data.noTimetable ? BUS_PHRASES.noTimetable : BUS_PHRASES.noStops);
  useBlindSpoken(whyEmpty || null, 'busStops');

  if (!data) {
    return error ? (
      <Failure error={error} onRetry={retry} />
    ) : (
      <Loading label="Finding bus stops" />
    );
  }
  if (whyEmpty) {
    return (
      <EmptyState
        icon={mdiBusStop}
        title={whyEmpty}
        text={
          data.noTimetable
            ? 'Buses may still run. Search for “bus stop” to go to one, and ask the operator for times.'
            : 'The list fills in as you come near one.'
        }
      />
    );
  }
  return (
    <View className="px-5">
      {data.stops.map(stop => (
        <StopRow
          key={stop.id}
          stop={stop}
          where={stopBearingWords(stop, near, heading)}
        />
      ))}
      {data.more !== undefined && (
        <Notice
          className="mt-4"
          text={BUS_PHRASES.moreStops(data.stops.length, data.more)}
        />
      )}
    </View>
  );
}
