import {
  type BusStop,
  type BusStopsAnswer,
  distanceM,
  isStop,
  type LatLng,
} from '@navmap/core';
import {PointIndex, type withStops} from '@navmap/engine';

import type {Timetable, TimetableStop} from './timetable';

const RADIUS_M = 1000;
const MAX_STOPS = 20;

export type StopPlaces = ReturnType<typeof withStops>;

/** Nearest first, and only those where a traveller can get on. */
export function createStopFinder({stops}: Timetable, places?: StopPlaces) {
  const index = new PointIndex(stops.filter(stop => stop.boardings.length > 0));
  const accessOfPlace = new Map(
    places?.records.places.filter(isStop).map(({id, access}) => [id, access]),
  );

  function told(stop: TimetableStop, from: LatLng): BusStop {
    const {boardings: _boardings, stationId: _stationId, ...facts} = stop;
    const placeId = places?.placeIdOfStop.get(stop.id);
    // Its place also has the map's word, and the two screens should agree.
    const mapped =
      stop.access !== 'no' && placeId && accessOfPlace.get(placeId);
    return {
      ...facts,
      placeId,
      access: mapped || (stop.access ?? 'unknown'),
      distanceM: Math.round(distanceM(from, stop)),
    };
  }

  return (from: LatLng): BusStopsAnswer => {
    const inRange = index.within(from, RADIUS_M);
    const more = inRange.length - MAX_STOPS;
    return {
      stops: inRange.slice(0, MAX_STOPS).map(stop => told(stop, from)),
      ...(more > 0 && {more}),
    };
  };
}
