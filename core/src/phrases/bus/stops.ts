import type {Access, BusStop, Edition, LatLng} from '../../contract';
import {bearingDeg, distanceM} from '../../geometry';
import {directionWords, writtenDistance} from '../measures';
import {isAccessTold, linesWords} from './arrivals';

const MOST_DESTINATIONS = 2;

const STOP_ACCESS: Record<Access, string> = {
  yes: 'Wheelchair boarding',
  limited: 'Limited wheelchair boarding',
  no: 'No wheelchair boarding',
  unknown: 'Wheelchair boarding unknown',
};

export const stopAccessWords = ({access}: Pick<BusStop, 'access'>) =>
  STOP_ACCESS[access];

export const spokenStopName = ({name, spokenName}: BusStop) =>
  spokenName ?? name;

/** "towards Harbour or Zoo", "towards Harbour, Zoo and others". Empty where the timetable does not say. */
export function stopDirectionWords({headsigns}: BusStop): string {
  const commonest = headsigns.slice(0, MOST_DESTINATIONS);
  if (commonest.length < headsigns.length) {
    return `towards ${commonest.join(', ')} and others`;
  }
  return commonest.length > 0 ? `towards ${commonest.join(' or ')}` : '';
}

/** What tells a stop from the one across the street. */
export const whichStop = (stop: BusStop) =>
  [spokenStopName(stop), stopDirectionWords(stop)].filter(Boolean).join(', ');

/** "40 m, 3 o'clock" */
export const stopBearingWords = (
  stop: BusStop,
  from: LatLng,
  heading: number | null,
) =>
  `${writtenDistance(distanceM(from, stop))}, ${directionWords(bearingDeg(from, stop), heading)}`;

/** `where` is its distance and direction from her. */
export const busStopLabel = (stop: BusStop, where: string, edition: Edition) =>
  [
    whichStop(stop),
    linesWords(stop.lineNames),
    where,
    isAccessTold(stop.access, edition) && stopAccessWords(stop).toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
