import {mdiBusStop} from '@mdi/js';
import {BUS_PHRASES, busStopWords, type LatLng} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {View} from 'react-native';

import {useApi} from '@/api/useApi';
import EmptyState from '@/components/EmptyState';
import Failure from '@/components/Failure';
import Loading from '@/components/Loading';
import Row from '@/components/Row';
import {useBlindSpoken} from '@/hooks/useSpoken';

export default function StopList({near: {lat, lng}}: {near: LatLng}) {
  const api = useApi();
  const navigation = useNavigation();
  const {data, error, refetch} = useQuery({
    queryKey: ['busStops', lat, lng],
    queryFn: () => api.busStops({lat, lng}),
    placeholderData: keepPreviousData,
  });
  const noStops = data?.stops.length === 0;
  useBlindSpoken(noStops ? BUS_PHRASES.noStops : null, 'busStops');

  if (!data) {
    return error ? (
      <Failure error={error} onRetry={refetch} />
    ) : (
      <Loading label="Finding bus stops" />
    );
  }
  if (noStops) {
    return (
      <EmptyState
        icon={mdiBusStop}
        title={BUS_PHRASES.noStops}
        text="The list fills in as you come near one."
      />
    );
  }
  return (
    <View className="px-5">
      {data.stops.map(stop => (
        <Row
          key={stop.id}
          title={stop.name}
          detail={busStopWords(stop).join(' · ')}
          label={[stop.name, ...busStopWords(stop)].join(', ')}
          onPress={() => navigation.navigate('BusArrivals', {stop})}
        />
      ))}
    </View>
  );
}
