import type {NamedFacility} from '@navmap/core';
import {ScrollView, View} from 'react-native';

import type {Camera} from '@/components/map/camera';
import LayeredMap from '@/components/map/LayeredMap';
import MapCredit from '@/components/map/MapCredit';
import TravellerMarker from '@/components/map/TravellerMarker';

import type {HomeMap} from '../useHomeMap';
import ViewNotes from './ViewNotes';

/** Notes float, so that none resizes the map. They come first, so that a keyboard need not pass every marker. */
export default function FacilityMap({
  home,
  camera,
  onOpen,
}: {
  home: HomeMap;
  camera: Camera;
  onOpen: (facility: NamedFacility) => void;
}) {
  return (
    <View className="flex-1 overflow-hidden bg-field">
      <View className="absolute inset-x-0 top-0 z-20 max-h-[55%]">
        <ScrollView contentContainerClassName="px-3">
          <ViewNotes home={home} view={home.view} />
        </ScrollView>
      </View>
      <LayeredMap
        label="Map"
        inWords="Choose List view to hear what it shows."
        camera={camera}
        size={home.size}
        facilities={home.view.facilities}
        onMove={home.moveTo}
        onOpen={onOpen}>
        {home.traveller && <TravellerMarker at={home.traveller} />}
      </LayeredMap>
      <MapCredit />
    </View>
  );
}
