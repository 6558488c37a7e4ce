import {
  capitalised,
  compassPoint,
  counted,
  floorWords,
  spokenDistance,
} from './measures';
import {
  briefTurn,
  fullTurn,
  isStraight,
  sideWord,
  turnAnd,
  type Turn,
  type Wording,
} from './turns';

/** From most help to least. `unknown` is a mapped crossing of no stated kind; at `unmapped` there is none. */
export const crossingKinds = [
  'sound',
  'signals',
  'zebra',
  'marked',
  'unknown',
  'unmarked',
  'unmapped',
] as const;
export type CrossingKind = (typeof crossingKinds)[number];

/** The way that lies ahead. */
export interface Onward {
  noun:
    | 'path'
    | 'sidewalk'
    | 'road'
    | 'square'
    | 'corridor'
    | 'tunnel'
    | 'bridge'
    | 'ramp'
    | 'platform';
  /** Empty where it has none. */
  name: string;
  /** The name is that of the street alongside a mere path. */
  alongside: boolean;
  /** The traveller is on a way of this name already. */
  staying: boolean;
  /** The next thing on the route that has a name. */
  towards: string;
}

export interface Crossing {
  /** Two where a street changes its name at the junction. */
  names: string[];
  noun: 'road' | 'service road' | 'driveway' | 'cycle path' | null;
  rails: 'tram' | 'train' | null;
  kind: CrossingKind | 'junction';
  /** Carriageways with an island between them. */
  parts: number;
  /** Where the street that is being followed is crossed: -1 to its left side, 1 to its right. Else 0. */
  toSide: number;
}

export interface Flight {
  noun: 'stairs' | 'step' | 'escalator' | 'moving walkway';
  /** 1 up, -1 down, 0 unknown. */
  rise: number;
  stepCount: number | null;
  floor: number | null;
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
const RISE_WORDS = [' down', '', ' up'];

function wayWords({noun, name, alongside, towards}: Onward): string {
  if (name === '') {
    return `the ${noun} towards ${towards}`;
  }
  return alongside ? `the ${noun} along ${name}` : name;
}

/** A named one is not gone "across", as many are streets and that would sound like a crossing. */
const isOpenSquare = ({noun, name}: Onward) => noun === 'square' && name === '';

/** Where an instruction would otherwise name nothing. */
const leadingTo = ({name, towards}: Onward) => `towards ${name || towards}`;

export function departWording(bearing: number, onward: Onward): Wording {
  const isSquare = isOpenSquare(onward);
  return {
    instruction: `Head ${compassPoint(bearing)} ${isSquare ? 'across' : 'on'} ${wayWords(onward)}`,
    brief: `${isSquare ? 'Go across' : 'Follow'} ${wayWords(onward)}`,
  };
}

export function turnWording(turn: Turn, onward: Onward): Wording {
  let rest = `onto ${wayWords(onward)}`;
  if (isOpenSquare(onward)) {
    rest = `across ${wayWords(onward)}`;
  } else if (onward.noun === 'corridor' || onward.noun === 'tunnel') {
    rest = `${onward.staying ? 'in' : 'into'} ${wayWords(onward)}`;
  } else if (onward.staying) {
    rest = onward.name
      ? `${onward.alongside || turn.shiftM !== 0 ? 'along' : 'to stay on'} ${onward.name}`
      : leadingTo(onward);
  }
  return {
    instruction: `${fullTurn(turn)} ${rest}`,
    brief: briefTurn(turn),
  };
}

/** Says what is there, and never that it is safe. */
export function crossingWording(
  turn: Turn,
  {names, noun, rails, kind, parts, toSide}: Crossing,
  onward: Onward,
): Wording {
  const road = names.join(' or ') || (noun && `the ${noun}`);
  const tracks = rails && `${road ? '' : 'the '}${RAIL_WORDS[rails]}`;
  const what =
    [road, tracks].filter(Boolean).join(' and ') +
    (parts > 1 ? ` in ${parts} parts` : '') +
    (kind !== 'unmapped' || noun === 'road' ? CROSSING_WORDS[kind] : '');
  // At the kerb, "Cross" would sound like a signal to go.
  const spot = road ? 'Crossing' : capitalised(RAIL_WORDS[rails ?? 'train']);
  if (toSide !== 0) {
    const side = sideWord(toSide);
    return {
      instruction: `Cross to the ${side} side of ${what}, then ${fullTurn(turn).toLowerCase()}${names.length > 0 ? '' : ` ${leadingTo(onward)}`}`,
      brief: `${spot} on your ${side}`,
    };
  }
  let goal = names.length > 0 ? '' : `, ${leadingTo(onward)}`;
  if (
    kind === 'junction' &&
    !onward.staying &&
    onward.name &&
    !names.includes(onward.name)
  ) {
    goal = `, onto ${onward.name}`;
  }
  return {
    instruction: `${fullTurn(turn)} and cross ${what}${goal}`,
    brief: isStraight(turn)
      ? `${spot} ahead`
      : `${briefTurn(turn)}. ${spot} ahead`,
  };
}

export function flightWording(
  turn: Turn,
  {noun, rise, stepCount, floor}: Flight,
  onward: Onward,
): Wording {
  const way = `take the ${noun}${RISE_WORDS[rise + 1]}`;
  const count = stepCount === null ? '' : `, ${counted(stepCount, 'step')},`;
  const goal = floor === null ? leadingTo(onward) : `to ${floorName(floor)}`;
  return turnAnd(turn, `${way}${count} ${goal}`, way);
}

const floorName = (floor: number) =>
  `${floor === 0 ? 'the ' : ''}${floorWords(floor)}`;

export function liftWording(
  to: number | 'street' | null,
  rise: number,
  onward: Onward,
): Wording {
  const lift = `Take the lift${RISE_WORDS[rise + 1]}`;
  const level = typeof to === 'number' ? floorName(to) : 'street level';
  const brief = to === null ? lift : `${lift} to ${level}`;
  return {
    instruction:
      typeof to === 'number' ? brief : `${brief}, ${leadingTo(onward)}`,
    brief,
  };
}

export function noSidewalkWording(turn: Turn, onward: Onward): Wording {
  const {instruction, brief} = turnWording(turn, onward);
  return {
    instruction: `${instruction}, with no sidewalk`,
    brief: `${brief}. No sidewalk`,
  };
}

export function platformWording(turn: Turn, onward: Onward): Wording {
  return {
    instruction: `${fullTurn(turn)} onto the platform ${leadingTo(onward)}, and mind its edge`,
    brief: `${briefTurn(turn)}. Platform edge`,
  };
}

export function barrierWording(
  turn: Turn,
  barrier: string,
  onward: Onward,
): Wording {
  const action = `pass the ${barrier}`;
  return turnAnd(turn, `${action} ${leadingTo(onward)}`, action);
}

/** The map does not say which sidewalk the traveller is on, so they may or may not have to cross this street. */
export function sideStreetWording(
  turn: Turn,
  name: string,
  streetAngleDeg: number,
  onward: Onward,
): Wording {
  const side = `on the ${sideWord(streetAngleDeg)}`;
  return {
    instruction:
      name && name !== onward.name
        ? `${fullTurn(turn)} past ${name} ${side}`
        : `${fullTurn(turn)} past a side street ${side}, ${onward.name ? `on ${onward.name}` : leadingTo(onward)}`,
    brief: `Side street ${side}`,
  };
}

/** From a street's middle, the side tells a traveller on either sidewalk whether they have to cross. */
export function unmappedWording(
  turn: Turn,
  metres: number,
  placeName: string,
  isFromStreet: boolean,
): Wording {
  const length = metres < 1.5 ? 'metre' : spokenDistance(metres);
  const side =
    isFromStreet && !isStraight(turn)
      ? `, on the ${sideWord(turn.angleDeg)} side of the street`
      : '';
  return {
    instruction: `${fullTurn(turn)} for the last ${length} to ${placeName}${side}. This stretch is unmapped`,
    brief: `${briefTurn(turn)}. Unmapped from here`,
  };
}

export function arriveWording(
  door: {name: string; approximate: boolean},
  placeName: string,
  isUnmapped: boolean,
): Wording {
  const brief = `Arrive at ${placeName}`;
  return {
    instruction:
      (door.name === placeName ? brief : `${brief}, ${door.name}`) +
      (isUnmapped ? ', at the end of the unmapped stretch' : '') +
      (door.approximate
        ? '. The door is not mapped, so this spot is approximate'
        : ''),
    brief,
  };
}
