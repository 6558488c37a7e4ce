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

/** A gentler change of direction leads on along a street, and not to one of its sides. */
export const TURNING_DEG = 45;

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

/** `side` is that of the street which the start lies on. Someone whose position is off can hear that it is. */
export function departWording(
  bearing: number,
  onward: Onward,
  side: number,
): Wording {
  const isSquare = isOpenSquare(onward);
  const way = `${side === 0 ? '' : `the ${sideWord(side)} side of `}${wayWords(onward)}`;
  return {
    instruction: `Head ${compassPoint(bearing)} ${isSquare ? 'across' : 'on'} ${way}`,
    brief: `${isSquare ? 'Go across' : 'Follow'} ${way}`,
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

/** A street that opens on the other side, and need not be crossed. */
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

const ARRIVAL_WORDS = {
  link: ', at the end of the unmapped stretch',
  path: '',
  street: '. The map does not show which side of the street it is on',
};

export function arriveWording(
  door: {name: string; approximate: boolean},
  placeName: string,
  /** By an unmapped link, along a path, or along a street in whose middle the door is drawn. */
  reached: 'link' | 'path' | 'street',
): Wording {
  const brief = `Arrive at ${placeName}`;
  return {
    instruction:
      (door.name === placeName ? brief : `${brief}, ${door.name}`) +
      ARRIVAL_WORDS[reached] +
      (door.approximate
        ? '. The door is not mapped, so this spot is approximate'
        : ''),
    brief,
  };
}
