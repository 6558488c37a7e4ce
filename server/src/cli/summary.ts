import {
  boundsContain,
  FACILITY_NOUNS,
  facilityTypes,
  isHouseOrStreet,
  isStop,
} from '@navmap/core';
import type {CityRecords} from '@navmap/engine';

import {dormantRecords} from '../import/team/dormantRecords';
import {type CityParts, recordsOf} from '../store/parts';
import {hasRunOut} from '../transit/calendar';
import type {LeftOut, Timetable} from '../transit/timetable';

const counted = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

function describeRecords(records: CityRecords): string[] {
  const {facilities, beacons, indoorMaps} = records;
  const places = new Set(
    records.places
      .filter(one => !one.standalone && !isHouseOrStreet(one) && !isStop(one))
      .map(({id}) => id),
  );
  const ofCategory = (name: string) =>
    records.places.filter(({category}) => category === name).length;
  const entrances = records.entrances.filter(door => places.has(door.placeId));
  const doors = entrances.filter(door => !door.approximate);
  const distinct = (some: typeof doors) => new Set(some.map(({id}) => id)).size;
  const byType = facilityTypes.flatMap(type => {
    const count = facilities.filter(one => one.type === type).length;
    return count > 0
      ? counted(
          count,
          type === 'parking' ? 'parking place' : FACILITY_NOUNS[type],
        )
      : [];
  });
  const doorless = entrances.filter(door => door.approximate).length;
  return [
    `${counted(places.size, 'place')}, ${doorless.toLocaleString('en')} of them with no mapped door`,
    `${counted(distinct(doors), 'entrance')}, ${distinct(doors.filter(door => door.accessible)).toLocaleString('en')} of them known to be accessible`,
    counted(facilities.length, 'facility', 'facilities') +
      (byType.length > 0 ? `: ${byType.join(', ')}` : ''),
    `${counted(ofCategory('address'), 'house')}, ${counted(ofCategory('street'), 'street')}, ${counted(records.places.filter(isStop).length, 'mapped stop')}`,
    `${counted(indoorMaps.length, 'indoor map')}, ${counted(beacons.length, 'beacon')}`,
  ];
}

const describeTimetable = ({stops, lines, trips, lastDay}: Timetable) =>
  `${counted(stops.length, 'bus stop')}, ${counted(lines.length, 'line')}, ${counted(trips.length, 'trip')}, until ${lastDay}`;

const describeLeftOut = ({rows, first}: LeftOut) =>
  [
    `${counted(rows, 'row')} of the timetable left out, in whole or in part. The first faults:`,
    ...first,
  ].join('\n    ');

/** The closing count: what travellers now get, the team's corrections included. */
export function summarise(parts: CityParts): string {
  const {map, timetable, choices} = parts;
  return [
    `${choices?.name ?? map?.info.name ?? 'The city'} now has:`,
    ...(map ? describeRecords(recordsOf(map, parts)) : []),
    ...(timetable ? [describeTimetable(timetable)] : []),
    ...(timetable?.leftOut ? [describeLeftOut(timetable.leftOut)] : []),
  ].join('\n  ');
}

export function warningsFor({map, timetable, team}: CityParts): string[] {
  const warnings = map
    ? dormantRecords(map.records, team)
    : ['There is no map yet, so nothing can be served.'];
  if (map?.lacksRelations) {
    warnings.push(
      'The map has no relations, so buildings with courtyards and some squares are missing. Its file was cut off, or saved without them.',
    );
  }
  if (timetable && hasRunOut(timetable, Date.now())) {
    warnings.push(`The timetable ran out on ${timetable.lastDay}.`);
  }
  if (
    map &&
    timetable?.stops.every(at => !boundsContain(map.info.bounds, at))
  ) {
    warnings.push(
      "No bus stop is on the map. The timetable may be another city's, or have stop_lat and stop_lon swapped.",
    );
  }
  return warnings;
}
