import type {Climb, Route, StepKind} from '../../contract';
import {compassPoint, counted, floorWords} from '../measures';
import {fullTurn, turnAnd, type Action, type Wording} from './turns';
import {leadingTo} from './ways';

export const FLOOR_CHANGE_WORDS = 'The map does not show how the floor changes';

export const floorName = (floor: number) =>
  `${floor === 0 ? 'the ' : ''}${floorWords(floor)}`;

/** "with stairs and an escalator". Null where the route has neither. */
export function flightWords({steps}: Route): string | null {
  const has = (kind: StepKind) => steps.some(step => step.kind === kind);
  const flights = [
    has('stairs') && 'stairs',
    has('escalator') && 'an escalator',
  ].filter(Boolean);
  return flights.length > 0 ? `with ${flights.join(' and ')}` : null;
}

function levelWords({toFloor, toStreet}: Climb): string | null {
  if (toFloor === undefined) {
    return toStreet ? 'to street level' : null;
  }
  return Number.isInteger(toFloor)
    ? `to ${floorName(toFloor)}`
    : `to the level above ${floorName(Math.floor(toFloor))}`;
}

export function climbWording(
  step: Action,
  climb: Climb,
  bearing: number,
): Wording {
  const {by, rise, stepCount} = climb;
  const upOrDown = rise ? (rise > 0 ? ' up' : ' down') : '';
  const level = levelWords(climb);
  const goal = level ?? leadingTo(step.onward);
  if (by === 'lift') {
    const {brief} = turnAnd(
      step,
      '',
      `take the lift${upOrDown}${level ? ` ${level}` : ''}`,
    );
    return {
      instruction: `${brief}, then head ${compassPoint(bearing)} ${leadingTo(step.onward)}`,
      brief,
    };
  }
  if (by === 'unknown') {
    return {
      instruction: `${fullTurn(step)} and go${upOrDown || ' on'} ${goal}. ${FLOOR_CHANGE_WORDS}`,
      brief: `${turnAnd(step, '', `go${upOrDown || ' on'} ${goal}`).brief}. There may be steps`,
    };
  }
  const action = `take the ${by}${upOrDown}`;
  const count = stepCount ? `, ${counted(stepCount, 'step')},` : '';
  const isInDoubt = !rise && (by === 'stairs' || by === 'step');
  return turnAnd(
    step,
    `${action}${count} ${goal}`,
    isInDoubt ? `${action}, which may go up or down` : action,
  );
}
