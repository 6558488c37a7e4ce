import {compassPoint, counted, floorWords, spokenDistance} from '../measures';
import {leadingTo, type Onward, wayWords} from './onward';
import {
  briefTurn,
  fullTurn,
  isStraight,
  sideWord,
  turnAnd,
  type Turn,
  type Wording,
} from './turns';

export interface Flight {
  noun: 'stairs' | 'step' | 'escalator' | 'moving walkway';
  /** 1 up, -1 down, 0 unknown. */
  rise: number;
  stepCount: number | null;
  floor: number | null;
}

const RISE_WORDS = [' down', '', ' up'];

/** A named one is not gone "across", as many are streets and that would sound like a crossing. */
const isOpenSquare = ({noun, name}: Onward) => noun === 'square' && name === '';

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
