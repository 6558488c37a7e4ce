import {
  boundsContain,
  boundsOf,
  type FoundPlace,
  type LatLng,
  type NamedFacility,
  type Place,
} from '@navmap/core';
import {useMemo} from 'react';
import {View} from 'react-native';

import {
  cameraFitting,
  STREET_ZOOM,
  visibleBounds,
} from '@/components/map/camera';
import LayeredMap from '@/components/map/LayeredMap';
import MapButtons from '@/components/map/MapButtons';
import MapCredit from '@/components/map/MapCredit';
import {mapProblem} from '@/components/map/mapProblem';
import NoMap from '@/components/map/NoMap';
import TravellerMarker from '@/components/map/TravellerMarker';
import {useCamera} from '@/components/map/useCamera';
import {useMapSize} from '@/components/map/useMapSize';

/** Keeps the outermost results clear of the buttons. */
const MARGIN_DP = {x: 88, y: 48};

/** With all of a city's results in view, the nearest would be one heap. */
const FIRST_IN_VIEW = 8;

/** As Home draws a place: by its kind, with its own access. */
const asPlaceMarker = ({
  id,
  name,
  category,
  lat,
  lng,
  floor,
  access,
  accessible,
}: Place): NamedFacility => ({
  ...{id, lat, lng, access, accessible},
  type: 'entrance',
  fromPlace: true,
  placeId: id,
  placeName: name,
  placeCategory: category,
  standalone: false,
  floor: floor ?? null,
  note: '',
  editions: ['wheelchair'],
});

/** One that is listed for a facility is drawn as that facility. */
function asMarker({facility, ...place}: FoundPlace): NamedFacility {
  const {name: placeName, category: placeCategory, standalone} = place;
  return facility
    ? {placeName, placeCategory, standalone, ...facility}
    : asPlaceMarker(place);
}

/** Fills its parent. `places` must not be empty. */
export default function ResultsMap({
  places,
  traveller,
  onOpen,
}: {
  places: FoundPlace[];
  traveller: LatLng | null;
  onOpen: (place: FoundPlace) => void;
}) {
  const {size, onLayout} = useMapSize();
  const best = cameraFitting(
    boundsOf(
      places
        .slice(0, FIRST_IN_VIEW)
        .map(asMarker)
        .map(({lng, lat}) => [lng, lat]),
    ),
    size,
    MARGIN_DP,
  );
  const {camera, moveTo, zoomTo, rest} = useCamera({
    ...best,
    zoom: Math.min(best.zoom, STREET_ZOOM),
  });
  const markers = useMemo(() => {
    const view = visibleBounds(camera, size);
    return places.map(asMarker).filter(marker => boundsContain(view, marker));
  }, [places, camera, size]);
  const problem = mapProblem();
  if (problem) {
    return <NoMap reason={problem} />;
  }
  return (
    <View className="flex-1 overflow-hidden bg-field" onLayout={onLayout}>
      <View className="absolute bottom-6 right-3 z-10 gap-2">
        <MapButtons
          zoom={camera.zoom}
          restsOn="results"
          onZoom={zoomTo}
          onRest={rest}
        />
      </View>
      <LayeredMap
        unfiltered
        label="Map of the results"
        inWords="Choose List view to hear them."
        camera={camera}
        size={size}
        facilities={markers}
        onMove={moveTo}
        onOpen={marker =>
          onOpen(places.find(({id}) => id === marker.placeId)!)
        }>
        {traveller && <TravellerMarker at={traveller} />}
      </LayeredMap>
      <MapCredit />
    </View>
  );
}
