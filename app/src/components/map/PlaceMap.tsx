import {mdiHelp} from '@mdi/js';
import {
  boundsOf,
  type Entrance,
  type Facility,
  facilityWords,
  hasDoors,
  type PlaceDetail,
  usableAccess,
} from '@navmap/core';
import {View} from 'react-native';

import {placeIcon} from '@/constant/layerIcons';
import {useEdition} from '@/hooks/useEdition';

import {doorLabel} from '../DoorFacts';
import {cameraFitting, STREET_ZOOM} from './camera';
import {facilityFace, shrunk, signFace} from './faces/faces';
import MapCredit from './MapCredit';
import MapMarker from './MapMarker';
import {mapProblem} from './mapProblem';
import MapSurface from './MapSurface';
import NoMap from './NoMap';
import {useMapSize} from './useMapSize';

const MARGIN_DP = {x: 40, y: 36};
/** Any closer, and the streets around are lost. */
const CLOSEST_ZOOM = STREET_ZOOM + 1;

/** A guess has no door's glyph. */
const doorFace = ({approximate, access}: Entrance) =>
  approximate
    ? signFace(mdiHelp, 'muted', 17)
    : facilityFace('entrance', access);

/** A fixed picture of a place and its doors, in which the chosen door or facility stands out. It fills its parent. */
export default function PlaceMap({
  place,
  facility,
  chosenId,
  label = `Map around ${place.name}`,
}: {
  place: PlaceDetail;
  facility?: Facility;
  chosenId?: string;
  label?: string;
}) {
  const edition = useEdition();
  const {size, onLayout} = useMapSize();
  const problem = mapProblem();
  if (problem) {
    return <NoMap reason={problem} />;
  }
  const markers = [
    ...(hasDoors(place) ? place.entrances : []).map(door => ({
      at: door,
      name: doorLabel(door, place, edition),
      face: doorFace(door),
    })),
    ...(facility ? [facility] : []).map(at => ({
      at,
      name: facilityWords(at),
      face: facilityFace(at.type, usableAccess(at)),
    })),
  ];
  const points = [place, ...markers.map(({at}) => at)];
  const {centre, zoom} = cameraFitting(
    boundsOf(points.map(({lng, lat}) => [lng, lat])),
    size,
    MARGIN_DP,
  );
  return (
    <View className="flex-1 overflow-hidden bg-field" onLayout={onLayout}>
      <MapSurface
        label={label}
        camera={{centre, zoom: Math.min(zoom, CLOSEST_ZOOM)}}
        size={size}>
        <MapMarker
          at={place}
          label={place.name}
          level="entrance"
          face={signFace(placeIcon(place.category), 'ink', 12)}
        />
        {markers.map(({at, name, face}) =>
          at.id === chosenId ? (
            <MapMarker
              key={at.id}
              at={at}
              label={`Chosen: ${name}`}
              level="door"
              face={face}
            />
          ) : (
            <MapMarker
              key={at.id}
              at={at}
              label={name}
              level="facility"
              face={shrunk(face)}
            />
          ),
        )}
      </MapSurface>
      <MapCredit />
    </View>
  );
}
