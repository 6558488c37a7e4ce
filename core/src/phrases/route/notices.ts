import {
  LIMITS,
  type Entrance,
  type Profile,
  type RouteRefusal,
} from '../../contract';
import {counted, writtenDistance} from '../measures';

export const NO_STAIRS_NOTICE = 'No stairs on the map';

/** What a route holds. Counts are of things passed, and `...M` of metres walked. */
export interface RouteFacts {
  startGapM: number;
  stairs: number;
  escalators: number;
  lifts: number;
  crossings: number;
  /** Crossed or not, by the traveller's side of the street. */
  possibleCrossings: number;
  crossingsWithSound: number;
  unaidedCrossings: number;
  unknownKerbCrossings: number;
  otherUnknownKerbs: number;
  railCrossings: number;
  gates: number;
  cobblesM: number;
  roughM: number;
  tiringSlopeM: number;
  steepestPercent: number;
  unknownSlopeM: number;
  limitedM: number;
  noSidewalkM: number;
  unknownSidewalkM: number;
  platformM: number;
  indoorM: number;
  privateM: number;
  unmappedM: number;
}

/** Shorter than this, a start is at the path and a stretch is not worth a notice. */
const FAR_START_M = 15;
const NOTABLE_M = 0.5;

const count = (n: number, one: string, rest = '', many?: string) =>
  n > 0 && `${counted(n, one, many)}${rest}`;
const stretch = (metres: number, rest: string) =>
  metres >= NOTABLE_M && `${writtenDistance(metres)} ${rest}`;

const DOOR_NOTICES = {
  yes: false,
  limited: 'Wheelchair access at the door is limited',
  no: 'The door is not wheelchair accessible',
  unknown: 'Wheelchair access at the door is unknown',
} as const;

const wheelchairNotices = (facts: RouteFacts, door: Entrance) => [
  count(
    facts.unknownKerbCrossings,
    'crossing',
    ' with kerbs of unknown height',
  ),
  count(facts.otherUnknownKerbs, 'kerb', ' of unknown height'),
  stretch(
    facts.tiringSlopeM,
    `of slope, up to ${Math.round(facts.steepestPercent)}%`,
  ),
  stretch(facts.unknownSlopeM, 'of slope of unknown steepness'),
  stretch(facts.limitedM, 'marked as limited for wheelchairs'),
  DOOR_NOTICES[door.access],
];

const blindNotices = (facts: RouteFacts) => [
  count(
    facts.crossings,
    'road crossing',
    `, ${facts.crossingsWithSound || 'none'} known to have sound`,
  ),
  count(
    facts.unaidedCrossings,
    'crossing',
    ' with no known signals or markings',
  ),
  count(
    facts.possibleCrossings,
    'possible crossing',
    ', where your side of the street is not known',
  ),
  stretch(facts.platformM, 'along a platform'),
];

/** What to expect, with the weightiest first. It says no more than the map does. */
export function routeNotices(
  facts: RouteFacts,
  profile: Profile,
  door: Entrance,
): string[] {
  return [
    count(facts.stairs, 'flight', ' of stairs') || NO_STAIRS_NOTICE,
    count(
      facts.escalators,
      'escalator or moving walkway',
      '',
      'escalators or moving walkways',
    ),
    count(facts.lifts, 'lift'),
    ...(profile === 'wheelchair'
      ? wheelchairNotices(facts, door)
      : blindNotices(facts)),
    count(facts.railCrossings, 'crossing', ' of tram or railway tracks'),
    stretch(facts.cobblesM, 'of cobbles'),
    stretch(facts.roughM, 'of ground that may be rough or soft'),
    stretch(facts.noSidewalkM, 'of road with no sidewalk'),
    stretch(facts.unknownSidewalkM, 'of road with no sidewalk on the map'),
    count(facts.gates, 'gate or barrier', '', 'gates or barriers'),
    stretch(facts.indoorM, 'indoors, which may be shut at times'),
    stretch(facts.privateM, 'of private path'),
    facts.startGapM >= FAR_START_M &&
      `The first mapped path is ${writtenDistance(facts.startGapM)} from the start`,
    facts.unmappedM > 0 &&
      `The last ${writtenDistance(Math.max(1, facts.unmappedM))} to the door is unmapped`,
    door.approximate &&
      'The door is not mapped, so its position is approximate',
  ].filter(notice => notice !== false);
}

export const REFUSAL_WORDS: Record<RouteRefusal['code'], string> = {
  no_step_free_route: 'No step-free route',
  no_mapped_path: 'No mapped path to this door',
  none_nearby: 'No toilet that you can use can be reached nearby',
  outside_city: 'You are outside the mapped city',
  far_from_path: 'No mapped path can be reached from where you are',
  route_too_long: `This door is more than ${writtenDistance(LIMITS.routeLengthM)} away, too far for a route`,
};
