import type {RouteStart, RouteStep} from '../../contract';
import {compassPoint, spokenDistance} from '../measures';
import {type Direction, towardsWords} from './bearings';

/** Under this, the distance between two steps is not worth its words. */
const SHORTEST_SPOKEN_GAP_M = 4;

export const FACING_RIGHT_WAY = 'You are facing the right way.';
export const GUIDANCE_ENDED = 'Guidance ended';

export const continued = (command: string) =>
  command.charAt(0).toLowerCase() + command.slice(1);

export const metres = (distance: number) =>
  spokenDistance(Math.max(1, distance));

/** "In 50 metres, bear left about 30 degrees onto Markt." */
export const aheadWords = (distance: number, command: string) =>
  `In ${metres(distance)}, ${continued(command)}.`;

export function thenWords(gap: number, command: string): string {
  return gap < SHORTEST_SPOKEN_GAP_M
    ? `Then ${continued(command)}.`
    : `Then after ${metres(gap)}, ${continued(command)}.`;
}

/** Too late to be given as a command. */
export const passedWords = (command: string) =>
  `You seem to be past this step: ${continued(command)}.`;

/** "Once across, turn left", "After the stairs, turn left" */
export const beyondWords = ({climb}: RouteStep, command: string) =>
  `${climb ? `After the ${climb.by}` : 'Once across'}, ${continued(command)}`;

/** "Head towards 2 o'clock. Follow Markt.", or "Head north-east." with no compass. */
export function setOffWords(way: Direction, more?: string): string {
  return `Head ${towardsWords(way)}.${more ? ` ${more}.` : ''}`;
}

/** By the compass, since the traveller may turn round in the lift. */
export function leavingLiftWords(bearing: number): string {
  return `When you leave it, head ${compassPoint(bearing)}.`;
}

/** For a start that is some way from the first mapped path, or from the building's door. */
export function approachSteps(
  bearing: number,
  depart: RouteStep,
  {from}: RouteStart,
) {
  const unmapped = `The way to the ${from === 'door' ? 'door' : 'first path'} is not mapped`;
  const join =
    from === 'door'
      ? depart.instruction
      : `Join the path and ${continued(depart.instruction)}`;
  return {
    approach: {
      instruction: `Head ${compassPoint(bearing)}. ${unmapped}`,
      brief: unmapped,
    },
    join: {instruction: join, brief: join},
  };
}
