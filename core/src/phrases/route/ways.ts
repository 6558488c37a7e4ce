import type {Side, WayAhead} from '../../contract';
import {sideWord} from './turns';

/** "Markt", "the path along Markt", "the corridor" */
export function wayName({noun, name, alongside}: WayAhead): string {
  if (!name) {
    return `the ${noun}`;
  }
  return alongside ? `the ${noun} along ${name}` : name;
}

/** The same, with where it leads if it has no name: "the corridor towards Migros". */
export const wayWords = (way: WayAhead) =>
  `${wayName(way)}${way.towards ? ` towards ${way.towards}` : ''}`;

/** For an instruction that would otherwise name nothing. */
export const leadingTo = ({name, towards}: WayAhead) =>
  `towards ${name ?? towards}`;

/** The side of the street, in terms that can be checked by ear. */
export const keepTrafficWords = (side: Side) =>
  `Keep the traffic on your ${sideWord(-side)}`;
