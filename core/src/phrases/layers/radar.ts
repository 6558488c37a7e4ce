import type {RadarEntry} from '../../radar';
import {
  counted,
  directionWords,
  floorWords,
  spokenDistance,
  writtenDistance,
} from '../measures';
import {landmarkFacts, landmarkTitle, untoldKind} from './landmarks';

const otherFloorWords = ({otherFloor}: RadarEntry) =>
  otherFloor === null ? [] : [floorWords(otherFloor)];

/** "40 m, 3 o'clock" */
export function radarBearing(entry: RadarEntry, heading: number | null) {
  return `${writtenDistance(entry.distanceM)}, ${directionWords(entry.bearingDeg, heading)}`;
}

/** ["floor minus 2", "bakery"] */
export function radarFacts(entry: RadarEntry): string[] {
  return [...otherFloorWords(entry), ...landmarkFacts(entry.landmark)];
}

/** "Toilet on Markt, 40 metres, 3 o'clock. Katrins, bar, 60 metres, 12 o'clock." */
export function radarCallout(
  entries: readonly RadarEntry[],
  heading: number | null,
): string {
  return entries
    .map(entry =>
      [
        landmarkTitle(entry.landmark),
        ...untoldKind(entry.landmark),
        ...otherFloorWords(entry),
        spokenDistance(entry.distanceM),
        `${directionWords(entry.bearingDeg, heading)}.`,
      ].join(', '),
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

export const RADAR_NO_COMPASS = 'No compass, so directions are compass points';
