import {
  type Access,
  type Bounds,
  boundsContain,
  distanceM,
  type Entrance,
  idSchema,
  isStop,
  type LatLng,
  type Place,
} from '@navmap/core';

import {groupBy} from '../collections/groupBy';
import {PointIndex} from '../geometry/PointIndex';
import type {CityRecords} from '../pack/records';
import {spellingsOf, wordsOf} from './search/words';

/** How far apart the map and the timetable may put one stop: with a like name, and with any. */
const SAME_STOP_M = {named: 30, any: 6};
const MOST_DESTINATIONS = 2;

interface TimetabledStop extends LatLng {
  id: string;
  name: string;
  /** The commonest first. */
  headsigns: string[];
  access?: Access;
}

/** The commonest two of where a stop's buses go. */
export function towardsOf(destinations: string[]): string | undefined {
  const commonest = [...groupBy(destinations.filter(Boolean), name => name)]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MOST_DESTINATIONS);
  return commonest.map(([name]) => name).join(' or ') || undefined;
}

const plainWords = ({name}: {name: string}) =>
  wordsOf(name).map(word => spellingsOf(word)[0]);

/** "52", "b" or "h3", where the name ends in one. */
const platformIn = (words: string[]) =>
  words.at(-1)?.match(/^(\d+[a-z]?|[a-z]\d*)$/)?.[0];

function isSameStop(stop: TimetabledStop, place: Place): boolean {
  const [own, mapped] = [stop, place].map(plainWords);
  const [platform, mappedPlatform] = [own, mapped].map(platformIn);
  if (platform && mappedPlatform && platform !== mappedPlatform) {
    return false;
  }
  return (
    distanceM(stop, place) <= SAME_STOP_M.any ||
    // The tram stop of that name may be an island, with the bus at the kerb.
    (place.category === 'bus_stop' &&
      own.some(word => !/^\d/.test(word) && mapped.includes(word)))
  );
}

/** Closest pairs first and one to one, so that a stop is not taken for the one across the street. */
function pairUp(stops: TimetabledStop[], mapped: Place[]) {
  const index = new PointIndex(mapped);
  const pairs = stops
    .flatMap(stop =>
      index
        .within(stop, SAME_STOP_M.named)
        .filter(place => isSameStop(stop, place))
        .map(place => ({stop, place, apartM: distanceM(stop, place)})),
    )
    .sort((a, b) => a.apartM - b.apartM);
  const stopAt = new Map<Place, TimetabledStop>();
  const placeIdOfStop = new Map<string, string>();
  for (const {stop, place, apartM} of pairs) {
    // A feed may list one pole twice, once for each operator.
    const isFree =
      !stopAt.has(place) ||
      (apartM <= SAME_STOP_M.any && distanceM(stop, stopAt.get(place)!) < 1);
    if (isFree && !placeIdOfStop.has(stop.id)) {
      stopAt.set(place, stopAt.get(place) ?? stop);
      placeIdOfStop.set(stop.id, place.id);
    }
  }
  return {stopAt, placeIdOfStop};
}

/** The timetable knows best where buses go. Its word on access counts where the map has none, or is more hopeful. */
function withTimetable(place: Place, stop: TimetabledStop): Place {
  const towards = towardsOf(stop.headsigns) ?? place.towards;
  const access =
    place.access === 'unknown' || stop.access === 'no'
      ? (stop.access ?? 'unknown')
      : place.access;
  const otherNames = [
    ...new Set([...(place.otherNames ?? []), stop.name]),
  ].filter(name => name !== place.name);
  return {
    ...place,
    access,
    accessible: access === 'yes',
    ...(towards && {towards}),
    ...(otherNames.length > 0 && {otherNames}),
  };
}

function newStop(stop: TimetabledStop, updatedAt: string) {
  const {name, lat, lng} = stop;
  const id = `stop-${stop.id}`.slice(0, idSchema.maxLength! - '-door'.length);
  const common = {lat, lng, access: 'unknown', accessible: false} as const;
  const place: Place = {
    ...common,
    id,
    name,
    address: '',
    category: 'bus_stop',
    buildingId: null,
    accessibilityNote: '',
    standalone: false,
    updatedAt,
  };
  const entrance: Entrance = {
    ...common,
    id: `${id}-door`,
    placeId: id,
    name: 'Bus stop',
    floor: null,
    stepFree: false,
    approximate: false,
    shared: false,
    note: '',
  };
  return {place: withTimetable(place, stop), entrance};
}

/** Makes each of the timetable's stops a place, unless the map has it. One outside `bounds` gets none. */
export function withStops(
  records: CityRecords,
  stops: TimetabledStop[],
  bounds: Bounds,
): {records: CityRecords; placeIdOfStop: Map<string, string>} {
  const inCity = stops.filter(stop => boundsContain(bounds, stop));
  const {stopAt, placeIdOfStop} = pairUp(inCity, records.places.filter(isStop));
  const places = records.places.map(place =>
    stopAt.has(place) ? withTimetable(place, stopAt.get(place)!) : place,
  );
  const entrances = [...records.entrances];
  for (const stop of inCity.filter(({id}) => !placeIdOfStop.has(id))) {
    const {place, entrance} = newStop(stop, places[0]?.updatedAt ?? '');
    places.push(place);
    entrances.push(entrance);
    placeIdOfStop.set(stop.id, place.id);
  }
  return {records: {...records, places, entrances}, placeIdOfStop};
}
