import {boundsOf, type LatLng, type Route} from '@navmap/core';
import {useMemo} from 'react';
import {View} from 'react-native';

import {cameraFitting, STREET_ZOOM} from './camera';
import LayeredMap from './LayeredMap';
import MapButtons from './MapButtons';
import MapCredit from './MapCredit';
import {mapProblem} from './mapProblem';
import NoMap from './NoMap';
import RouteMarkers from './RouteMarkers';
import TravellerMarker from './TravellerMarker';
import {useCamera} from './useCamera';
import {useFacilitiesInView} from './useFacilitiesInView';
import {useMapSize} from './useMapSize';

const FOLLOWING_ZOOM = STREET_ZOOM + 1;
/** Keeps the markers at the route's ends clear of the buttons. */
const MARGIN_DP = {x: 84, y: 36};
/** Below this the three buttons do not fit one above another. */
const TALL_ENOUGH_DP = 200;

/** Fills its parent. It shows the whole route, or with `follow` stays with the traveller. */
export default function RouteMap({
  route,
  position,
  heading,
  follow = false,
}: {
  route: Route;
  position?: LatLng | null;
  heading?: number | null;
  follow?: boolean;
}) {
  const {size, onLayout} = useMapSize();
  const following = follow && position;
  const {camera, moveTo, zoomTo, rest} = useCamera(
    following
      ? {centre: position, zoom: FOLLOWING_ZOOM}
      : cameraFitting(boundsOf(route.path), size, MARGIN_DP),
  );
  const problem = mapProblem();
  const inView = useFacilitiesInView(problem ? null : camera, size);
  // Other places' doors would bury the line, and the destination's own marker stands for its door.
  const facilities = useMemo(
    () =>
      inView.facilities.filter(
        ({type, id, placeId}) =>
          id !== route.entranceId &&
          (type !== 'entrance' || placeId === route.placeId),
      ),
    [inView.facilities, route.entranceId, route.placeId],
  );
  const dashed = useMemo(
    () =>
      route.hazards
        .filter(({fromIndex, toIndex}) => toIndex > fromIndex)
        .map(({fromIndex, toIndex}) =>
          route.path.slice(fromIndex, toIndex + 1),
        ),
    [route],
  );
  if (problem) {
    return <NoMap reason={problem} />;
  }
  return (
    <View className="flex-1 overflow-hidden bg-field" onLayout={onLayout}>
      <View
        className={`absolute bottom-6 right-3 z-10 gap-2 ${size.height < TALL_ENOUGH_DP ? 'flex-row' : ''}`}>
        <MapButtons
          zoom={camera.zoom}
          restsOn={following ? 'traveller' : 'route'}
          onZoom={zoomTo}
          onRest={rest}
        />
      </View>
      <LayeredMap
        label="Map of the route"
        camera={camera}
        size={size}
        line={route.path}
        dashed={dashed}
        facilities={facilities}
        onMove={moveTo}>
        <RouteMarkers route={route} />
        {position && <TravellerMarker at={position} heading={heading} />}
      </LayeredMap>
      <MapCredit />
    </View>
  );
}
