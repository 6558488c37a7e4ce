import type {CrossingKind} from '../../contract';
import {capitalised} from '../measures';
import {leadingTo, type Onward, wayWords} from './onward';
import {
  briefTurn,
  fullTurn,
  isStraight,
  sideWord,
  type Turn,
  type Wording,
} from './turns';

/** A gentler change of direction leads on along a street, and not to one of its sides. */
export const TURNING_DEG = 45;

export interface Crossing {
  names: string[];
  /** Just one of the names is crossed, as where a street changes its name at the junction. */
  isOneOf: boolean;
  noun: 'road' | 'service road' | 'driveway' | 'cycle path' | null;
  rails: 'tram' | 'train' | null;
  kind: CrossingKind | 'junction';
  /** Carriageways with an island between them. */
  parts: number;
  /** Where the street that is being followed is crossed: -1 to its left side, 1 to its right. Else 0. */
  toSide: number;
  /** Where the traveller's side of the street is not known, the side from which they have to cross. Else 0. */
  ifOnSide: number;
  /** It lies straight ahead, and the turn is made on its far side. */
  isBeforeTurn: boolean;
}

const CROSSING_WORDS: Record<Crossing['kind'], string> = {
  sound: ' at signals with sound',
  signals: ' at signals',
  zebra: ' at a zebra crossing',
  marked: ' at a marked crossing',
  unknown: ' at a crossing of unknown kind',
  unmarked: ' at an unmarked crossing',
  unmapped: ', with no mapped crossing',
  junction: ' at the junction',
};
const RAIL_WORDS = {tram: 'tram tracks', train: 'railway tracks'};

/** What is crossed, and with what help. */
function crossedWords({names, isOneOf, noun, rails, kind, parts}: Crossing) {
  const road =
    names.join(isOneOf ? ' or ' : ' and ') || (noun && `the ${noun}`);
  const tracks = rails && `${road ? '' : 'the '}${RAIL_WORDS[rails]}`;
  const where =
    kind !== 'unmapped' || noun === 'road' ? CROSSING_WORDS[kind] : '';
  return {
    what:
      [road, tracks].filter(Boolean).join(' and ') +
      (parts > 1 ? ` in ${parts} parts` : ''),
    where,
    // For a sentence about the road's sides, which the tracks do not share.
    road,
    how: `${tracks ? ` over ${tracks}` : ''}${where}`,
    // At the kerb, "Cross" would sound like a signal to go.
    spot: road ? 'Crossing' : capitalised(RAIL_WORDS[rails ?? 'train']),
  };
}

/** Says what is there, and never that it is safe. */
export function crossingWording(
  turn: Turn,
  crossing: Crossing,
  onward: Onward,
): Wording {
  const {names, kind, toSide, ifOnSide, isBeforeTurn} = crossing;
  const {what, where, road, how, spot} = crossedWords(crossing);
  const onSide =
    ifOnSide === 0 ? '' : `you are on the ${sideWord(ifOnSide)} side`;
  const briefIf = onSide && `, if ${onSide}`;
  const leadsElsewhere =
    !onward.staying && onward.name !== '' && !names.includes(onward.name);
  const towards = names.length > 0 ? '' : leadingTo(onward);
  const onto = leadsElsewhere ? `onto ${onward.name}` : towards;
  const turning = fullTurn(turn);
  const leading = onto && ` ${onto}`;

  if (toSide !== 0 && turn.angleDeg * toSide < TURNING_DEG) {
    const side = sideWord(toSide);
    return {
      instruction: onSide
        ? `If ${onSide} of ${road}, cross to its ${side} side${how}. Either way, ${turning.toLowerCase()}${leading}`
        : `Cross to the ${side} side of ${road}${how}, then ${turning.toLowerCase()}${leading}`,
      brief: `${spot} on your ${side}${briefIf}`,
    };
  }
  if (isBeforeTurn && Math.abs(turn.angleDeg) >= TURNING_DEG) {
    return {
      instruction: `Cross ${what}${where}, then ${turning.toLowerCase()}${leading}`,
      brief: `${spot} ahead. Beyond it, ${briefTurn(turn).toLowerCase()}`,
    };
  }
  const brief = `${isStraight(turn) ? '' : `${briefTurn(turn)}. `}${spot} ahead${briefIf}`;
  if (onSide) {
    return {
      instruction: `${turning}${leading}. If ${onSide}${toSide === 0 ? `, you cross ${what}${where}` : ` of ${road}, you cross it${how}`}`,
      brief,
    };
  }
  const goal = kind === 'junction' || toSide !== 0 ? onto : towards;
  return {
    instruction: `${turning} and cross ${what}${where}${goal && `, ${goal}`}`,
    brief,
  };
}

/** For a start in the middle of a street that the route leaves at once. */
export function unknownSideWording(names: string[], onward: Onward): Wording {
  const street = names.join(' or ') || 'the road';
  return {
    instruction: `Your side of ${street} is not known. You may have to cross it first${names.length > 0 ? '' : `, ${leadingTo(onward)}`}`,
    brief: `You may have to cross ${street}`,
  };
}

/** The traveller's position may be off, so they may be over the tracks already. */
export const tracksAtStartWording = (onward: Onward): Wording => ({
  instruction: `You may have to cross tram tracks to reach ${wayWords(onward)}`,
  brief: 'You may have to cross tram tracks',
});
