import type {Forecast, StopName, StopReport} from './decodeFeed';
import type {Run} from './liveRuns';
import {NO_PICKUP, type Timetable} from './timetable';

/** What is expected at one call of a run. Times are Unix seconds. */
export interface CallForecast extends Pick<StopReport, 'pickup' | 'headsign'> {
  arrivalS: number;
  departureS: number;
  skipped: boolean;
  /** `own`: the feed has a time for this very stop. `carried`: it has a delay from an earlier one. */
  basis: 'own' | 'carried' | 'timetable';
}

/** The positions in its trip that a name can mean: more than one where a loop passes a stop twice. */
export function callsNamed(
  {calls, stops}: Timetable,
  {trip, report}: Run,
  {sequence, stopId}: StopName,
): number[] {
  const atStop: number[] = [];
  for (let call = trip.firstCall; call < trip.endCall; call++) {
    const isStop = stops[calls.stop[call]].id === stopId;
    // A replacement numbers its stops afresh.
    const isNumber = !report?.replacement && calls.sequence[call] === sequence;
    if (isNumber && (isStop || !stopId)) {
      return [call - trip.firstCall];
    }
    if (isStop) {
      atStop.push(call - trip.firstCall);
    }
  }
  // Where the two disagree, the feed counts its stops another way, and the id is the one to trust.
  return atStop;
}

/** The timetable's own times for a call of this run. */
export function dueAt({calls}: Timetable, run: Run, call: number) {
  const {trip, day, startS} = run;
  const zeroS = day.startS + startS - calls.departureS[trip.firstCall];
  return {
    arrivalS: zeroS + calls.arrivalS[call],
    departureS: zeroS + calls.departureS[call],
  };
}

function reportsByPosition(timetable: Timetable, run: Run) {
  const byPosition = new Map<number, StopReport>();
  const reports = run.report?.stops ?? [];
  // A stop that a loop passes twice is told apart by the order of the reports, then by its time.
  let before = Infinity;
  for (const report of reports.toReversed()) {
    const name = report.movedTo ? {sequence: report.sequence} : report;
    const positions = callsNamed(timetable, run, name);
    const timeS = report.arrival.timeS ?? report.departure.timeS;
    const offS = (position: number) =>
      Math.abs(
        dueAt(timetable, run, run.trip.firstCall + position).arrivalS -
          (timeS ?? run.report!.reportedS),
      );
    const [position] =
      positions.length === 1
        ? positions
        : positions
            .filter(one => one < before)
            .sort((a, b) => offS(a) - offS(b));
    if (position !== undefined) {
      byPosition.set(position, report);
      before = position;
    }
  }
  return byPosition;
}

const delayOf = ({timeS, delayS}: Forecast, dueS: number) =>
  timeS === undefined ? delayS : timeS - dueS;

/** A forecast for each call of the run, in order. A delay carries on until the feed says otherwise. */
export function forecastRun(timetable: Timetable, run: Run): CallForecast[] {
  const {firstCall, endCall} = run.trip;
  const reports = reportsByPosition(timetable, run);
  const newEnd = run.report?.replacement && run.report.stops.at(-1);
  let delayS = run.report?.delayS;
  return Array.from({length: endCall - firstCall}, (_, position) => {
    const call = firstCall + position;
    const due = dueAt(timetable, run, call);
    const report = reports.get(position);
    const stopId = timetable.stops[timetable.calls.stop[call]].id;
    const skipped =
      report !== undefined &&
      (report.skipped || (report.movedTo ?? stopId) !== stopId);
    const timed = report && !report.skipped && !report.noData;
    const arriving = timed ? delayOf(report.arrival, due.arrivalS) : undefined;
    const leaving = timed
      ? delayOf(report.departure, due.departureS)
      : undefined;
    delayS = report?.noData ? undefined : (leaving ?? arriving ?? delayS);
    const isOwn = (arriving ?? leaving) !== undefined;
    return {
      arrivalS: due.arrivalS + (arriving ?? delayS ?? 0),
      departureS: due.departureS + (delayS ?? 0),
      // A replacement lists its whole journey, and the timetable no longer holds.
      skipped: skipped || (!isOwn && run.report?.replacement === true),
      pickup: report && report === newEnd ? NO_PICKUP : report?.pickup,
      headsign: report?.headsign ?? run.report?.headsign,
      basis: isOwn ? 'own' : delayS === undefined ? 'timetable' : 'carried',
    };
  });
}
