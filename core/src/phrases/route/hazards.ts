import type {Hazard} from '../../contract';
import {counted, spokenDistance} from '../measures';

/** A shorter stretch is over before its length has been said. */
const SHORTEST_TOLD_M = 10;

export function kerbWords({cm, raised}: Pick<Hazard, 'cm' | 'raised'>) {
  if (cm !== undefined) {
    return `A kerb of ${counted(cm, 'centimetre')}`;
  }
  return raised ? 'A raised kerb' : "The kerb's height is not known";
}

function slopeWords({rise, percent}: Hazard): string {
  const slope = rise ? (rise > 0 ? 'Uphill' : 'Downhill') : 'A slope';
  return `${slope}, ${percent === undefined ? 'steepness not known' : `${Math.round(percent)} percent`}`;
}

/** "Cobbles for 120 metres", "Uphill, 7 percent", "The kerb's height is not known" */
export function hazardWords(hazard: Hazard): string {
  const {kind, lengthM, cm} = hazard;
  const length =
    lengthM < SHORTEST_TOLD_M ? '' : ` for ${spokenDistance(lengthM)}`;
  switch (kind) {
    case 'cobbles':
      return `Cobbles${length}`;
    case 'rough':
      return `Rough or soft ground${length}`;
    case 'slope':
      return `${slopeWords(hazard)}${length && `,${length}`}`;
    case 'kerb':
      return kerbWords(hazard);
    case 'narrow':
      return `Narrow${length}${cm ? `, ${counted(cm, 'centimetre')} wide` : ''}`;
    case 'limited':
      return `Limited wheelchair access${length}`;
    case 'no_sidewalk':
      return `No sidewalk${length}`;
    case 'platform':
      return `Platform edge${length}`;
  }
}
