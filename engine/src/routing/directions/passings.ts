import {TURNING_DEG} from '@navmap/core';

import type {Way} from '../../pack/network';
import {streetsOn, type Meeting} from './meetings';

/** One way for the traveller to get past a meeting. */
export interface Passing {
  /** The side of the street ahead that it leads to. 0 where that is not known, or no street lies ahead. */
  side: number;
  crossed: Way[];
  /**
   * `ahead` crosses streets that lie in the traveller's way, and `either` one of them, whichever side they are on.
   * `over` crosses the street that is being followed, to the side `toSide`.
   */
  how: 'ahead' | 'either' | 'beforeTurn' | 'over';
  toSide: number;
  /** Where not 0, only a traveller who is on this side crosses. */
  ifOnSide: number;
}

const SIDES = [-1, 1];

const passing = (
  side: number,
  crossed: Way[] = [],
  how: Passing['how'] = 'ahead',
  toSide = 0,
  ifOnSide = 0,
): Passing => ({side, crossed, how, toSide, ifOnSide});

export const turnsTo = ({turnDeg}: Meeting, side: number) =>
  turnDeg * side >= TURNING_DEG;

export const goesStraightOn = ({behind, ahead, turnDeg}: Meeting) =>
  behind !== null && ahead !== null && Math.abs(turnDeg) < TURNING_DEG;

/** The side with no other street, where just one has none. */
export const openSide = ({left, right}: Meeting) =>
  Number(left.length > 0) - Number(right.length > 0);

/** Where both sides are alike, the traveller's own does not matter, and is not learnt. */
const onEitherSide = ({left, right}: Meeting) =>
  passing(
    0,
    left.length > 0 && right.length > 0 ? [...left, ...right] : [],
    'either',
  );

/** From a path, or from a start that lies to one side. */
function joining(meeting: Meeting): Passing[] {
  const near = openSide(meeting);
  const {ahead, index} = meeting;
  if (near === 0 || !ahead) {
    return [onEitherSide(meeting)];
  }
  // At the start the traveller faces along the street already.
  const toFarSide =
    index === 0 || !turnsTo(meeting, near)
      ? passing(-near, [ahead], 'over', -near)
      : passing(-near, [ahead], 'beforeTurn');
  return [passing(near), toFarSide];
}

/** The far side of one half of a divided road is its middle strip, which is no place to walk along. */
const mayCrossOver = (meeting: Meeting, street: Way, toSide: number) =>
  streetsOn(meeting, toSide).length === 0 &&
  (!street.mayBeDivided || turnsTo(meeting, toSide));

function fromKnownSide(meeting: Meeting, behind: Way, side: number) {
  const {ahead} = meeting;
  const inTheWay = streetsOn(meeting, side);
  const isThrough = meeting.throughSide === side;
  const how = turnsTo(meeting, -side) && !isThrough ? 'beforeTurn' : 'ahead';
  const mayCross = mayCrossOver(meeting, behind, -side);
  const passings = mayCross
    ? [passing(ahead ? -side : 0, [behind], 'over', -side)]
    : [];
  // Told to turn and cross a street that runs on, the traveller does so before the side street, and not beyond it.
  if (!(mayCross && isThrough && turnsTo(meeting, -side))) {
    passings.push(passing(ahead ? side : 0, inTheWay, how));
  }
  if (ahead && openSide(meeting) === side && turnsTo(meeting, side)) {
    passings.push(passing(-side, [ahead], 'beforeTurn'));
  }
  return passings;
}

function fromUnknownSide(meeting: Meeting, behind: Way, isBlind: boolean) {
  const {ahead} = meeting;
  const open = openSide(meeting);
  const over = (side: number) =>
    passing(ahead ? side : 0, [behind], 'over', side, -side);
  if (open === 0) {
    const sides = SIDES.filter(
      side => isBlind && mayCrossOver(meeting, behind, side),
    );
    return [onEitherSide(meeting), ...sides.map(over)];
  }
  return goesStraightOn(meeting)
    ? [passing(0, streetsOn(meeting, -open), 'ahead', 0, -open)]
    : [over(open)];
}

/** What a traveller on this side can do at a meeting. Each has one crossing to tell at most, and there is always one. */
export function passingsAt(
  meeting: Meeting,
  side: number,
  isBlind: boolean,
): Passing[] {
  const {behind} = meeting;
  if (!behind) {
    return joining(meeting);
  }
  return side === 0
    ? fromUnknownSide(meeting, behind, isBlind)
    : fromKnownSide(meeting, behind, side);
}

/** A start in the street is on no known side, whatever way it leaves by. */
export const fromTheMiddle = (meeting: Meeting) => [
  meeting.index === 0 ? passing(0) : onEitherSide(meeting),
];
