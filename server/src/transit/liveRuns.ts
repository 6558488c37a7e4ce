import {groupBy} from '@navmap/engine';

import {runsOn, type ServiceDay} from './calendar';
import type {
  FeedReports,
  RunName,
  TripReport,
  VehicleReport,
} from './decodeFeed';
import {runStarts, type Timetable, type Trip} from './timetable';

/** One bus making a trip once, and what the feed says of it. */
export interface Run {
  trip: Trip;
  day: ServiceDay;
  /** When it is due to leave its first stop, in seconds into `day`. */
  startS: number;
  report?: TripReport;
  vehicle?: VehicleReport;
}

/** Gives a function that sorts a feed's reports by the run that each is about. */
export function createRunMatcher(timetable: Timetable) {
  const {trips, lines, services, calls} = timetable;
  const tripsById = new Map(trips.map(trip => [trip.id, trip]));
  const tripsByLine = groupBy(trips, trip => lines[trip.line].id);

  function tripsNamed({tripId, lineId, direction, startS}: RunName): Trip[] {
    if (tripId) {
      const trip = tripsById.get(tripId);
      return trip ? [trip] : [];
    }
    // Some operators give the line, direction and start in place of an id.
    return lineId === undefined || startS === undefined
      ? []
      : (tripsByLine.get(lineId) ?? []).filter(
          trip =>
            trip.direction === direction &&
            runStarts(timetable, trip, startS, startS).length > 0,
        );
  }

  /** Where the feed gives no date, it means the run nearest to the time of its report. */
  function runNamed(name: RunName, reportedS: number, days: ServiceDay[]) {
    const awayS = (run: Run) =>
      Math.abs(run.day.startS + run.startS - reportedS);
    const runs = tripsNamed(name).flatMap(trip => {
      const startS = trip.frequencies
        ? name.startS
        : calls.departureS[trip.firstCall];
      return startS === undefined
        ? []
        : days
            .filter(day => (name.day ?? day.number) === day.number)
            .filter(
              day =>
                (name.tripId && name.day) ||
                runsOn(services[trip.service], day),
            )
            .map((day): Run => ({trip, day, startS}));
    });
    return runs.sort((a, b) => awayS(a) - awayS(b)).at(0);
  }

  return (feeds: FeedReports[], days: ServiceDay[]): Map<Trip, Run[]> => {
    const runs = new Map<string, Run>();
    function attach<Field extends 'report' | 'vehicle'>(
      field: Field,
      report: NonNullable<Run[Field]>,
    ) {
      const named = runNamed(report.run, report.reportedS, days);
      if (named) {
        const key = `${named.day.number} ${named.startS} ${named.trip.id}`;
        const run = runs.get(key) ?? named;
        runs.set(key, run);
        if (report.reportedS >= (run[field]?.reportedS ?? 0)) {
          run[field] = report;
        }
      }
    }
    for (const feed of feeds) {
      feed.trips.forEach(report => attach('report', report));
      feed.vehicles.forEach(report => attach('vehicle', report));
    }
    return groupBy(runs.values(), run => run.trip);
  };
}
