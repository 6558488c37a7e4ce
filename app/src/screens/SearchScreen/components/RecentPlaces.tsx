import type {LatLng, Place} from '@navmap/core';
import {View} from 'react-native';

import Button from '@/components/Button';
import Heading from '@/components/Heading';

import ResultRow from './ResultRow';

export default function RecentPlaces({
  places,
  from,
  onOpen,
  onClear,
}: {
  places: Place[];
  from: LatLng | null;
  onOpen: (place: Place) => void;
  onClear: () => void;
}) {
  return (
    <View className="px-5 pt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading>Recent</Heading>
        <Button
          title="Clear"
          label="Clear recent places"
          look="plain"
          className="min-h-12"
          onPress={onClear}
        />
      </View>
      {places.map(place => (
        // Its access may have changed since it was kept.
        <ResultRow
          key={place.id}
          place={place}
          from={from}
          tellsAccess={false}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}
