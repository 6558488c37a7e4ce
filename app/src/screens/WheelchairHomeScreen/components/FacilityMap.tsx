import type {NamedFacility} from '@navmap/core';
import {ScrollView, View} from 'react-native';

import type {Camera} from '@/components/map/camera';
import LayeredMap from '@/components/map/LayeredMap';
import MapButtons from '@/components/map/MapButtons';
import MapCredit from '@/components/map/MapCredit';
import TravellerMarker from '@/components/map/TravellerMarker';

import type {HomeMap} from '../useHomeMap';
import BusButton from './BusButton';
import Legend from './Legend';
import ViewNotes from './ViewNotes';

/** Notes and buttons float, so that none resizes the map. They come first, so that a keyboard need not pass every marker. */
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
          <ViewNotes home={home} />
        </ScrollView>
      </View>
      <View className="absolute bottom-8 left-3 z-10 flex-row gap-2">
        <BusButton />
        <Legend />
      </View>
      <View className="absolute bottom-8 right-3 z-10 gap-2">
        <MapButtons
          zoom={camera.zoom}
          onZoom={home.zoomTo}
          onRest={home.rest}
        />
      </View>
      <LayeredMap
        label="Map"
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
