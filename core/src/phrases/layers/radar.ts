import type {RadarEntry} from '../../radar';
import {facilityFacts, facilityTitle} from './layers';
import {
  counted,
  directionWords,
  spokenDistance,
  writtenDistance,
} from '../measures';

export function radarTitle(entry: RadarEntry): string {
  return 'place' in entry ? entry.place.name : facilityTitle(entry.facility);
}

/** "40 m, 3 o'clock" */
export function radarBearing(entry: RadarEntry, heading: number | null) {
  return `${writtenDistance(entry.distanceM)}, ${directionWords(entry.bearingDeg, heading)}`;
}

/** What kind of place it is, or a facility's access and floor. */
export function radarFacts(entry: RadarEntry): string[] {
  return 'place' in entry
    ? [entry.place.category.replaceAll('_', ' ')]
    : facilityFacts(entry.facility, 'blind');
}

/** "Toilet on Markt, 40 metres, 3 o'clock. City Library, 60 metres, 12 o'clock." */
export function radarCallout(
  entries: readonly RadarEntry[],
  heading: number | null,
): string {
  return entries
    .map(
      entry =>
        `${radarTitle(entry)}, ${spokenDistance(entry.distanceM)}, ${directionWords(entry.bearingDeg, heading)}.`,
    )
    .join(' ');
}

/** "12 within 200 metres". Only a scan with nothing missing may say that there is nothing. */
export function radarSummary(
  listed: number,
  radiusM: number,
  complete: boolean,
): string {
  const within = `within ${counted(radiusM, 'metre')}`;
  if (listed === 0) {
    return complete
      ? `Nothing to list ${within}`
      : `What is ${within} is not known`;
  }
  return complete ? `${listed} ${within}` : `At least ${listed} ${within}`;
}

export const RADAR_PLACES_CUT = 'Farther places are left out';
export const RADAR_NO_COMPASS = 'No compass, so directions are compass points';
