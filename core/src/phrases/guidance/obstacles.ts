import type {Place, Route, RouteRequest, RouteStep} from '../../contract';
import {NEEDS_CONNECTION} from '../connection';
import {capitalised, spokenDistance} from '../measures';
import {accessWarning, flightWords, goalName} from '../route';
import {crossingName} from './onTheWay';
import type {RouteFailure} from './trouble';

export type ObstacleKind =
  'lift' | 'crossing' | 'stairs' | 'escalator' | 'door' | 'facility' | 'path';

interface NamedObstacle {
  kind: ObstacleKind;
  name: string;
}

/** "the lift", "the crossing of Markt", "the path ahead" */
export function obstacleName(
  kind: ObstacleKind,
  step: RouteStep | null,
  route: Route,
): string {
  switch (kind) {
    case 'crossing':
      return crossingName(step!);
    case 'facility':
      return goalName(route);
    case 'path':
      return 'the path ahead';
    default:
      return `the ${kind}`;
  }
}

/** What is kept of it reads well on another day too. */
export const keptObstacleName = ({kind, name}: NamedObstacle) =>
  kind === 'path' ? 'a path' : name;

export const goRoundLabel = ({kind, name}: NamedObstacle) =>
  kind === 'door' ? 'Use another door' : `Avoid ${name}`;

export const goingRoundWords = ({kind, name}: NamedObstacle) =>
  kind === 'door' ? 'Finding another door' : `Finding a way round ${name}`;

/** She has seen no preview of it, and it may be far longer than what was left. */
export function wayRoundWords(route: Route, lengthM: number): string {
  const {doorAccess} = route.destination;
  const facts = [spokenDistance(lengthM), flightWords(route)].filter(Boolean);
  const door = doorAccess ? ` ${accessWarning(doorAccess, route)}.` : '';
  return `The new route is ${facts.join(', ')}.${door}`;
}

export const avoidingWords = (obstacle: NamedObstacle) =>
  `Avoiding ${keptObstacleName(obstacle)} for 24 hours`;

export const undoneWords = ({name}: NamedObstacle) =>
  `${capitalised(name)} is back on the route.`;

interface Choice {
  label: string;
  goal: Pick<RouteRequest, 'entranceId' | 'placeId' | 'facilityId' | 'anyway'>;
}

/** The other doors and the alternative that a refusal holds. */
const offersOf = (failure: RouteFailure) =>
  'otherEntrances' in failure
    ? failure
    : {otherEntrances: [], alternative: null};

/** What can still be reached when there is no way round. */
export function deadEndChoices(
  failure: RouteFailure,
  nearStart: Pick<Place, 'id' | 'name'> | undefined,
): Choice[] {
  const {otherEntrances, alternative} = offersOf(failure);
  const choices: Choice[] = otherEntrances.map(({id, placeId, name}) => ({
    label: `Go to ${name}`,
    goal: {entranceId: id, placeId},
  }));
  if (alternative) {
    const {place, entrance, facility} = alternative;
    choices.push({
      label: `Go to ${place.name} instead`,
      goal: facility
        ? {facilityId: facility.id}
        : {entranceId: entrance.id, placeId: place.id},
    });
  }
  if (nearStart) {
    choices.push({
      label: `Way back, to ${nearStart.name}`,
      goal: {placeId: nearStart.id, anyway: true},
    });
  }
  return choices;
}

export function noWayRoundWords(
  failure: RouteFailure,
  obstacle: NamedObstacle | null,
) {
  const name = obstacle?.name ?? 'what is in the way';
  if (failure.code === 'offline' || failure.code === 'failed') {
    return {
      title: failure.code === 'offline' ? NEEDS_CONNECTION : 'No answer yet',
      detail: `Still trying to find a way round ${name}.`,
    };
  }
  const {otherEntrances, alternative} = offersOf(failure);
  const hasOffer = otherEntrances.length > 0 || alternative;
  return {
    title:
      obstacle?.kind === 'door'
        ? 'No other way in on the map'
        : `No way round ${name} on the map`,
    detail: hasOffer
      ? 'Choose another door, or the way back.'
      : 'You can take the way back.',
  };
}
