import {
  capitalised,
  compassPoint,
  counted,
  floorWords,
  spokenDistance,
} from './measures';

/** Smaller changes of direction are "continue straight". */
export const STRAIGHT_UNDER_DEG = 15;
const BEAR_UNDER_DEG = 45;
const SHARP_FROM_DEG = 135;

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

/** A command to be heard ahead of the spot, and the few words for the spot itself. */
export interface Wording {
  instruction: string;
  brief: string;
}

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

const sideWord = (angleDeg: number) => (angleDeg < 0 ? 'left' : 'right');
const isStraight = (angleDeg: number) =>
  Math.abs(angleDeg) < STRAIGHT_UNDER_DEG;

function briefTurn(angleDeg: number): string {
  const size = Math.abs(angleDeg);
  if (isStraight(angleDeg)) {
    return 'Continue straight';
  }
  if (size < BEAR_UNDER_DEG) {
    return `Bear ${sideWord(angleDeg)}`;
  }
  return `Turn ${size < SHARP_FROM_DEG ? '' : 'sharp '}${sideWord(angleDeg)}`;
}

function fullTurn(angleDeg: number): string {
  const degrees = Math.round(Math.abs(angleDeg) / 10) * 10;
  return isStraight(angleDeg)
    ? briefTurn(angleDeg)
    : `${briefTurn(angleDeg)} about ${degrees} degrees`;
}

/** "Turn left about 90 degrees and cross Markt", then "Turn left and cross". */
function turnAnd(
  angleDeg: number,
  action: string,
  briefAction: string,
): Wording {
  return {
    instruction: `${fullTurn(angleDeg)} and ${action}`,
    brief: isStraight(angleDeg)
      ? capitalised(briefAction)
      : `${briefTurn(angleDeg)} and ${briefAction}`,
  };
}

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

export function turnWording(angleDeg: number, onward: Onward): Wording {
  let rest = `onto ${wayWords(onward)}`;
  if (isOpenSquare(onward)) {
    rest = `across ${wayWords(onward)}`;
  } else if (onward.noun === 'corridor' || onward.noun === 'tunnel') {
    rest = `${onward.staying ? 'in' : 'into'} ${wayWords(onward)}`;
  } else if (onward.staying) {
    rest = onward.name
      ? `${onward.alongside ? 'along' : 'to stay on'} ${onward.name}`
      : leadingTo(onward);
  }
  return {
    instruction: `${fullTurn(angleDeg)} ${rest}`,
    brief: briefTurn(angleDeg),
  };
}

/** For a path that steps sideways and carries on as before. */
export function shiftWording(rightwardM: number, onward: Onward): Wording {
  const side = sideWord(rightwardM);
  return {
    instruction: `Move about ${spokenDistance(Math.abs(rightwardM))} to the ${side} and continue straight ${leadingTo(onward)}`,
    brief: `Move to the ${side}`,
  };
}

/** Says what is there, and never that it is safe. */
export function crossingWording(
  angleDeg: number,
  {names, noun, rails, kind, parts}: Crossing,
  onward: Onward,
): Wording {
  const road = names.join(' or ') || (noun && `the ${noun}`);
  const tracks = rails && `${road ? '' : 'the '}${RAIL_WORDS[rails]}`;
  const what = [road, tracks].filter(Boolean).join(' and ');
  const isTold = kind !== 'unmapped' || noun === 'road';
  const spot = road ? 'Crossing' : capitalised(RAIL_WORDS[rails ?? 'train']);
  return {
    instruction:
      `${fullTurn(angleDeg)} and cross ${what}` +
      (parts > 1 ? ` in ${parts} parts` : '') +
      (isTold ? CROSSING_WORDS[kind] : '') +
      (names.length > 0 ? '' : `, ${leadingTo(onward)}`),
    // At the kerb, "Cross" would sound like a signal to go.
    brief: isStraight(angleDeg)
      ? `${spot} ahead`
      : `${briefTurn(angleDeg)}. ${spot} ahead`,
  };
}

export function flightWording(
  angleDeg: number,
  {noun, rise, stepCount, floor}: Flight,
  onward: Onward,
): Wording {
  const way = `take the ${noun}${RISE_WORDS[rise + 1]}`;
  const count = stepCount === null ? '' : `, ${counted(stepCount, 'step')},`;
  const goal = floor === null ? leadingTo(onward) : `to ${floorName(floor)}`;
  return turnAnd(angleDeg, `${way}${count} ${goal}`, way);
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

export function noSidewalkWording(angleDeg: number, onward: Onward): Wording {
  const {instruction, brief} = turnWording(angleDeg, onward);
  return {
    instruction: `${instruction}, with no sidewalk`,
    brief: `${brief}. No sidewalk`,
  };
}

export function platformWording(angleDeg: number, onward: Onward): Wording {
  return {
    instruction: `${fullTurn(angleDeg)} onto the platform ${leadingTo(onward)}, and mind its edge`,
    brief: `${briefTurn(angleDeg)}. Platform edge`,
  };
}

export function barrierWording(
  angleDeg: number,
  barrier: string,
  onward: Onward,
): Wording {
  const action = `pass the ${barrier}`;
  return turnAnd(angleDeg, `${action} ${leadingTo(onward)}`, action);
}

/** The map does not say which sidewalk the traveller is on, so they may or may not have to cross this street. */
export function sideStreetWording(
  angleDeg: number,
  name: string,
  streetAngleDeg: number,
  onward: Onward,
): Wording {
  const side = `on the ${sideWord(streetAngleDeg)}`;
  return {
    instruction:
      name && name !== onward.name
        ? `${fullTurn(angleDeg)} past ${name} ${side}`
        : `${fullTurn(angleDeg)} past a side street ${side}, ${onward.name ? `on ${onward.name}` : leadingTo(onward)}`,
    brief: `Side street ${side}`,
  };
}

export function unmappedWording(
  angleDeg: number,
  metres: number,
  placeName: string,
): Wording {
  return {
    instruction: `${fullTurn(angleDeg)} for the last ${metres < 1.5 ? 'metre' : spokenDistance(metres)} to ${placeName}. This stretch is unmapped`,
    brief: `${briefTurn(angleDeg)}. Unmapped from here`,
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
