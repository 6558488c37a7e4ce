import type {
  Entrance,
  LatLng,
  RefusalCause,
  RouteRefusal,
} from '../../contract';
import {bearingDeg} from '../../geometry';
import {compassPoint, counted, floorWords, writtenDistance} from '../measures';
import {FACILITY_NOUNS} from '../places';
import {centimetreWords, slopeWords} from './needs';

type Limit = Extract<RefusalCause, {limit: number}>;

function limitWords({kind, found, limit}: Limit): string {
  if (kind === 'slope') {
    const slope =
      found === null ? 'a steep slope' : `a slope of ${slopeWords(found)}`;
    return `${slope}; your limit is ${slopeWords(limit)}`;
  }
  const size = found === null ? null : centimetreWords(found);
  const article = /^(8|11\b|18\b)/.test(size ?? '') ? 'an' : 'a';
  return kind === 'kerb'
    ? `${article} ${size ?? 'raised'} kerb; your limit is ${centimetreWords(limit)}`
    : `${size ? `a gap of ${size}` : 'a narrow gap'}; you need ${centimetreWords(limit)}`;
}

function cutOffWords(
  {nearestPath: path, limit}: Extract<RefusalCause, {kind: 'start'}>,
  origin: LatLng,
): string {
  const cutOff = `The start is cut off ${limit ? `by ${limitWords(limit)}` : 'from the paths that you can use'}.`;
  if (!path) {
    return cutOff;
  }
  const where = [
    `${writtenDistance(path.distanceM)} to the ${compassPoint(bearingDeg(origin, path))}`,
    path.name && `at ${path.name}`,
    path.floor && `on ${floorWords(path.floor)}`,
  ];
  return `${cutOff} The nearest usable path is ${where.filter(Boolean).join(', ')}.`;
}

function causeWords(cause: RefusalCause, origin: LatLng): string {
  switch (cause.kind) {
    case 'door':
      return 'The way in is marked not accessible.';
    case 'start':
      return cutOffWords(cause, origin);
    case 'stairs':
      return 'Stairs or an escalator are in the way.';
    case 'avoided':
      return 'The only way passes a spot where you could not get through.';
    case 'closed':
      return 'The only way is closed for now.';
    case 'shut':
      return 'The only way is shut at this hour.';
    default:
      return `In the way is ${limitWords(cause)}.`;
  }
}

/** Whether a change in My needs could open a way. */
export const isOwnLimit = (cause: RefusalCause | undefined, isBlind: boolean) =>
  cause !== undefined &&
  ('limit' in cause || (isBlind && cause.kind === 'stairs'));

const otherBuildingWords = ({accessible, approximate}: Entrance) =>
  accessible && !approximate
    ? 'Another building has an accessible entrance.'
    : 'Another place nearby is marked accessible.';

function offerWords(
  refusal: Extract<RouteRefusal, {otherEntrances: unknown}>,
): string[] {
  const {otherEntrances: others, alternative, cause} = refusal;
  if (others.length > 0) {
    return [
      `${counted(others.length, 'other entrance')} of this place can be reached.`,
    ];
  }
  if (alternative?.facility) {
    return [
      `Another ${FACILITY_NOUNS[alternative.facility.type]} can be reached.`,
    ];
  }
  return [
    // With a cut-off start, the place may have any number of good doors.
    cause?.kind === 'start' ? '' : 'The map shows no other way in.',
    alternative ? otherBuildingWords(alternative.entrance) : '',
  ];
}

/** What follows the title of a refusal: what is in the way, and whether to look further down. */
export function refusalAdvice(refusal: RouteRefusal, origin: LatLng): string {
  if (!('otherEntrances' in refusal)) {
    return '';
  }
  return [
    refusal.cause && causeWords(refusal.cause, origin),
    ...offerWords(refusal),
  ]
    .filter(Boolean)
    .join(' ');
}
