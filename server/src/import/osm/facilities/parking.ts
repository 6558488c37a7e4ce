import {counted} from '@navmap/core';

import type {Tags} from '../extract';
import type {MapElement} from '../indexed/MapElement';
import type {IndexedMap} from '../indexed/IndexedMap';
import {ElementIndex} from '../indexed/indexes';
import {isClosedAccess, isOutOfUse, parseAccess} from '../vocabulary';
import {finding, type Finding} from './finding';

const reservation = (tags: Tags) => tags['access:disabled'] ?? tags.disabled;

const hasSpaces = (tags: Tags) =>
  /^(yes|0*[1-9])/.test(tags['capacity:disabled'] ?? '');

function isReserved(tags: Tags): boolean {
  if (tags.amenity === 'parking_space') {
    return (
      tags.parking_space === 'disabled' ||
      parseAccess(reservation(tags)) === 'yes' ||
      parseAccess(tags.wheelchair) === 'yes'
    );
  }
  return tags.amenity === 'parking' && reservation(tags) === 'designated';
}

/** A reserved bay is tagged `access=no` with an exception, which does not make it private. */
const isOpen = (tags: Tags) =>
  !isOutOfUse(tags) &&
  (!isClosedAccess(tags.access) || (tags.access === 'no' && isReserved(tags)));

function spacesWords(tags: Tags) {
  const count = Number(
    tags['capacity:disabled'] ?? (isReserved(tags) ? tags.capacity : NaN),
  );
  return count > 0 && counted(count, 'accessible space');
}

export function mappedParking(map: IndexedMap): Finding[] {
  const carParks = new ElementIndex(
    map.tagged('amenity', tags => tags.amenity === 'parking'),
  );
  const carParkOf = (element: MapElement) =>
    element.tags.amenity === 'parking'
      ? undefined
      : carParks.holding(element)[0];
  const found = map
    .tagged(
      'amenity capacity:disabled',
      tags =>
        (hasSpaces(tags) || isReserved(tags)) &&
        !/^(bicycle|motorcycle)_/.test(tags.amenity ?? ''),
    )
    // On any other kind of place, capacity counts seats or beds.
    .filter(
      ({tags}) =>
        /^parking/.test(tags.amenity ?? tags.building ?? '') || tags.highway,
    );
  const isBay = ({tags}: MapElement) => tags.amenity === 'parking_space';
  const withBays = new Set(found.filter(isBay).map(carParkOf));

  return found.flatMap(element => {
    const carPark = carParkOf(element);
    const {access, fee, charge, opening_hours} = carPark?.tags ?? {};
    const tags: Tags = {access, fee, charge, opening_hours, ...element.tags};
    // Bays say where the spaces are; failing them the car park does, and only then its gate.
    const isRepeat =
      withBays.has(element) ||
      (!isBay(element) &&
        carPark &&
        (hasSpaces(carPark.tags) || withBays.has(carPark)));
    if (isRepeat || !isOpen(tags)) {
      return [];
    }
    const said = parseAccess(tags.wheelchair);
    return finding(
      'parking',
      element,
      said === 'unknown' ? 'yes' : said,
      tags,
      tags.amenity === 'parking_entrance' &&
        `Entrance to ${tags.name ?? 'a car park'}`,
      spacesWords(tags),
    );
  });
}
