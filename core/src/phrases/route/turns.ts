import {capitalised, spokenDistance} from '../measures';

/** Smaller changes of direction are "continue straight". */
export const STRAIGHT_UNDER_DEG = 15;
const BEAR_UNDER_DEG = 45;
const SHARP_FROM_DEG = 135;

/** Right is positive. */
export interface Turn {
  angleDeg: number;
  /** For a path that steps sideways and carries on as before; else 0. */
  shiftM: number;
}

/** A command to be heard ahead of the spot, and the few words for the spot itself. */
export interface Wording {
  instruction: string;
  brief: string;
}

export const sideWord = (rightward: number) =>
  rightward < 0 ? 'left' : 'right';

export const isStraight = ({angleDeg, shiftM}: Turn) =>
  Math.abs(angleDeg) < STRAIGHT_UNDER_DEG && shiftM === 0;

export function briefTurn(turn: Turn): string {
  const size = Math.abs(turn.angleDeg);
  const side = sideWord(turn.angleDeg);
  if (isStraight(turn)) {
    return 'Continue straight';
  }
  if (turn.shiftM !== 0) {
    return `Move to the ${sideWord(turn.shiftM)}`;
  }
  if (size < BEAR_UNDER_DEG) {
    return `Bear ${side}`;
  }
  return size < SHARP_FROM_DEG ? `Turn ${side}` : `Turn sharp ${side}`;
}

export function fullTurn(turn: Turn): string {
  const {angleDeg, shiftM} = turn;
  if (shiftM !== 0) {
    return `Move about ${spokenDistance(Math.abs(shiftM))} to the ${sideWord(shiftM)}, then continue straight`;
  }
  const degrees = Math.round(Math.abs(angleDeg) / 10) * 10;
  return isStraight(turn)
    ? briefTurn(turn)
    : `${briefTurn(turn)} about ${degrees} degrees`;
}

/** "Turn left about 90 degrees and take the stairs up to floor 1", then "Turn left and take the stairs up". */
export function turnAnd(
  turn: Turn,
  action: string,
  briefAction: string,
): Wording {
  return {
    instruction: `${fullTurn(turn)} and ${action}`,
    brief: isStraight(turn)
      ? capitalised(briefAction)
      : `${briefTurn(turn)} and ${briefAction}`,
  };
}
