// What travellers would lose by an import. Each finding is a reason to refuse it, unless the operator insists.
import {
  type Bounds,
  boundsAround,
  boundsContain,
  boundsOf,
  isHouseOrStreet,
  isStop,
  type LatLng,
} from '@navmap/core';
import {BASEMAP_KINDS} from '@navmap/engine';
import {DateTime} from 'luxon';

import type {CityMap} from '../store/parts';
import type {Timetable} from '../transit/timetable';

/** A city changes by a few percent between two honest imports. */
const LEAST_SHARE_KEPT = 2 / 3;
/** A stop at the edge of a network may move this far, and be the same network's. */
const STOP_MARGIN_M = 1000;
const PATH_KINDS = (['major', 'minor', 'path', 'steps'] as const).map(kind =>
  BASEMAP_KINDS.indexOf(kind),
);

const count = (number: number) => number.toLocaleString('en');

const shareWithin = (bounds: Bounds, points: LatLng[]) =>
  points.filter(point => boundsContain(bounds, point)).length / points.length;

function shrinkage(counts: Record<string, [stored: number, next: number]>) {
  const [what, [stored, next] = []] =
    Object.entries(counts).find(([, [a, b]]) => b < a * LEAST_SHARE_KEPT) ?? [];
  return (
    what && `It would replace ${count(stored!)} ${what} with ${count(next!)}.`
  );
}

const placesOf = ({records}: CityMap) =>
  records.places.filter(
    one => !one.standalone && !isHouseOrStreet(one) && !isStop(one),
  );

const pathCount = ({basemap}: CityMap) =>
  basemap.kinds.filter(kind => PATH_KINDS.includes(kind)).length;

export function isElsewhere(stored: CityMap, next: CityMap) {
  const [a, b] = [stored.info.bounds, next.info.bounds];
  return a[0] > b[2] || b[0] > a[2] || a[1] > b[3] || b[1] > a[3];
}

export function lossByMap(stored: CityMap, next: CityMap): string | undefined {
  if (isElsewhere(stored, next)) {
    return `It is a map of another area than ${stored.info.name}, which is stored.`;
  }
  if (next.lacksRelations && !stored.lacksRelations) {
    return 'The file is cut off, or saved without its relations, so it lacks buildings that the city now has.';
  }
  const places = placesOf(stored);
  const covered = shareWithin(next.info.bounds, places);
  return (
    shrinkage({
      places: [places.length, placesOf(next).length],
      'streets and paths': [pathCount(stored), pathCount(next)],
    }) ??
    (covered < LEAST_SHARE_KEPT
      ? `It is a map of another area: only ${Math.floor(covered * 100)}% of the stored places lie on it.`
      : undefined)
  );
}

function firstDayOf({services}: Timetable): string {
  const first = services
    .flatMap(({weekdays, firstDay, exceptions}) => [
      ...(weekdays ? [firstDay] : []),
      ...[...exceptions].flatMap(([day, runs]) => (runs ? day : [])),
    ])
    .reduce((a, b) => Math.min(a, b));
  return String(first).replace(/(..)(..)$/, '-$1-$2');
}

function whyNotInForce(timetable: Timetable, nowMs: number) {
  const zone = timetable.timeZone;
  const today = DateTime.fromMillis(nowMs, {zone}).toISODate()!;
  const firstDay = firstDayOf(timetable);
  if (today < firstDay) {
    return `It does not start until ${firstDay}`;
  }
  return today > timetable.lastDay && `It ran out on ${timetable.lastDay}`;
}

function areaOf({stops}: Timetable): Bounds {
  return boundsOf(
    stops.flatMap(stop => {
      const [west, south, east, north] = boundsAround(stop, STOP_MARGIN_M);
      return [
        [west, south],
        [east, north],
      ];
    }),
  );
}

export function lossByTimetable(
  stored: Timetable,
  next: Timetable,
  map: CityMap | undefined,
  nowMs: number,
): string | undefined {
  // Stops off the map serve nobody here, so a regional feed may give way to the city's own.
  const served = ({stops}: Timetable) =>
    stops.filter(stop => !map || boundsContain(map.info.bounds, stop));
  const [before, after] = [served(stored), served(next)];
  if (before.length === 0 && after.length > 0) {
    return undefined;
  }
  const [old, fresh] =
    before.length > 0 ? [before, after] : [stored.stops, next.stops];
  if (shareWithin(areaOf(next), old) === 0) {
    return 'It is a timetable of another area than the one that is stored.';
  }
  const why = !whyNotInForce(stored, nowMs) && whyNotInForce(next, nowMs);
  if (why) {
    return `${why}, so today's buses would vanish.`;
  }
  const linesAt = (stops: Timetable['stops']) =>
    new Set(stops.flatMap(stop => stop.lineNames)).size;
  return shrinkage({
    'bus stops': [old.length, fresh.length],
    lines: [linesAt(old), linesAt(fresh)],
  });
}
