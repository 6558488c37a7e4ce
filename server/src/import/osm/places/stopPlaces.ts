import {capitalised, compassPoint} from '@navmap/core';
import {bearingBetween, towardsOf} from '@navmap/engine';

import type {IndexedMap} from '../indexed/IndexedMap';
import {accessFields, mappersWords, noteOf, oneLine} from '../notes';
import {floorOf, parseAccess} from '../vocabulary';
import {type Destination, guessedEntrance, plainPlace} from './Destination';
import type {Stop} from './findStops';
import {known, otherNamesOf} from './placeFacts';

const FARTHEST_STREET_M = 40;
/** Closer to a street's middle line, a point is on neither side. */
const OFF_THE_MIDDLE_M = 1.5;

/** "north side of High Street", which tells apart a pair of stops even where no route is mapped. */
function sideWords(map: IndexedMap, {element, isOnRoad}: Stop): string {
  const nearest = map.streetIndex.nearest(element.point, FARTHEST_STREET_M);
  const street = nearest?.line.tags.name ?? '';
  return !nearest || isOnRoad || nearest.distanceM < OFF_THE_MIDDLE_M
    ? street
    : `${compassPoint(bearingBetween(nearest.point, element.point))} side of ${street}`;
}

export function stopPlace(
  map: IndexedMap,
  stop: Stop,
  cityName: string,
): Destination {
  const {element, tags, modes, isOnRoad, destinations} = stop;
  const mode = modes.has('tram') ? 'tram' : 'bus';
  const noun = capitalised(`${mode} stop`);
  const id = `${element.id}-stop`;
  const name = oneLine(tags.name ?? noun);
  const letter =
    tags.local_ref &&
    !name.endsWith(` ${tags.local_ref}`) &&
    `stop ${tags.local_ref}`;
  const address = capitalised(
    [letter, sideWords(map, stop)].filter(Boolean).join(', '),
  );
  const floor = floorOf(tags);
  const place = {
    ...plainPlace(map, element.point, {
      id,
      name,
      address,
      category: `${mode}_stop`,
    }),
    ...accessFields(parseAccess(tags.wheelchair)),
    accessibilityNote: noteOf(
      modes.size > 1 && 'Buses stop here too',
      ...mappersWords(tags),
    ),
    ...known({
      floor: floor ?? undefined,
      otherNames: otherNamesOf(name, tags),
      towards:
        tags.towards ??
        towardsOf(
          destinations
            .map(to => to.replace(`${cityName}, `, ''))
            .filter(to => to !== name && to !== `${cityName} ${name}`),
        ),
    }),
  };
  const spot = guessedEntrance(map, id, noun, element.point);
  return {place, entrances: [{...spot, floor, approximate: isOnRoad}]};
}
