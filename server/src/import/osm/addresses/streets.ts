import {type Bounds, boundsContain} from '@navmap/core';
import {
  boxCentre,
  boxOf,
  groupBy,
  lowest,
  metresBetween,
  type Streets,
} from '@navmap/engine';

import {openAirSpot} from '../doors/streetSide';
import {nearbyGroups} from '../indexed/groups';
import type {IndexedMap} from '../indexed/IndexedMap';
import type {MapElement} from '../indexed/MapElement';
import {packLines} from '../indexed/packLines';
import {oneLine} from '../notes';
import {
  type Destination,
  guessedEntrance,
  plainPlace,
} from '../places/Destination';
import {known, otherNamesOf} from '../places/placeFacts';

/** Pieces of one name that lie farther apart are two streets. */
const SAME_STREET_M = 250;

export function streetLines(map: IndexedMap): Streets {
  const {streets} = map;
  return {
    names: streets.flatMap(({nodeLists, tags}) =>
      nodeLists.map(() => tags.name!),
    ),
    ...packLines(
      map,
      streets.flatMap(({nodeLists}) => nodeLists),
    ),
  };
}

function streetOf(map: IndexedMap, pieces: MapElement[]): Destination {
  const name = oneLine(pieces[0].tags.name!);
  const centre = boxCentre(boxOf(pieces.map(({point}) => point)));
  const middle = lowest(pieces, ({point}) => metresBetween(point, centre))!;
  const id = `${pieces.map(piece => piece.id).sort()[0]}-street`;
  const otherNames = otherNamesOf(name, ...pieces.map(({tags}) => tags));
  return {
    place: {
      ...plainPlace(map, middle.point, {
        id,
        name,
        address: '',
        category: 'street',
      }),
      ...known({otherNames}),
    },
    entrances: [
      guessedEntrance(map, id, `Middle of ${name}`, openAirSpot(map, middle)),
    ],
  };
}

/** Each street once, however many ways draw it. */
export function streetPlaces(map: IndexedMap, bounds: Bounds): Destination[] {
  const inCity = map.streets.filter(({point}) =>
    boundsContain(bounds, map.latLng(point)),
  );
  return [...groupBy(inCity, ({tags}) => tags.name).values()]
    .flatMap(namesakes => nearbyGroups(namesakes, SAME_STREET_M))
    .map(pieces => streetOf(map, pieces));
}
