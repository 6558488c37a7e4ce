import type {RouteStep, WayAhead} from '../../contract';
import {speakingTimeMs} from '../../speech/speakingTime';
import {capitalised, spokenDistance} from '../measures';

/** Smaller changes of direction are "continue straight". */
export const STRAIGHT_UNDER_DEG = 15;
const BEAR_UNDER_DEG = 45;
const SHARP_FROM_DEG = 135;
/** Leaves room for "In 30 metres" within ten seconds. */
const LONGEST_INSTRUCTION_MS = 8500;

export type Turn = Pick<RouteStep, 'turnAngleDeg' | 'shiftM'>;

/** A command to be heard ahead of the spot, and the few words for the spot itself. */
export type Wording = Pick<RouteStep, 'instruction' | 'brief'>;

/** A step between the first and the last, before it has its words. */
export type Action = Omit<RouteStep, keyof Wording> & {onward: WayAhead};

export const sideWord = (rightward: number) =>
  rightward < 0 ? 'left' : 'right';

/** Leaves out the parts that are absent. */
export function joined(
  separator: string,
  parts: (string | false | 0 | null | undefined)[],
): string {
  let text = '';
  for (const part of parts) {
    if (part) {
      text = text ? text + separator + part : part;
    }
  }
  return text;
}

export const isStraight = ({turnAngleDeg, shiftM}: Turn) =>
  Math.abs(turnAngleDeg) < STRAIGHT_UNDER_DEG && !shiftM;

export function briefTurn(turn: Turn): string {
  const size = Math.abs(turn.turnAngleDeg);
  const side = sideWord(turn.turnAngleDeg);
  if (isStraight(turn)) {
    return 'Continue straight';
  }
  if (turn.shiftM) {
    return `Move to the ${sideWord(turn.shiftM)}`;
  }
  if (size < BEAR_UNDER_DEG) {
    return `Bear ${side}`;
  }
  return size < SHARP_FROM_DEG ? `Turn ${side}` : `Turn sharp ${side}`;
}

export function fullTurn(turn: Turn): string {
  const {turnAngleDeg, shiftM} = turn;
  if (shiftM) {
    return `Move about ${spokenDistance(Math.abs(shiftM))} to the ${sideWord(shiftM)}, then continue straight`;
  }
  const degrees = Math.round(Math.abs(turnAngleDeg) / 10) * 10;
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

/** The words, and as many of the further sentences as can be spoken with them in one go. */
export function withinBreath(
  words: string,
  ...further: (string | false | undefined)[]
): string {
  let text = words;
  for (const sentence of further) {
    const longer = sentence && `${text}. ${sentence}`;
    if (longer && speakingTimeMs(longer, 1) <= LONGEST_INSTRUCTION_MS) {
      text = longer;
    }
  }
  return text;
}
