import {
  LIMITS,
  type Notice,
  type NoticeKind,
  type RouteRefusal,
} from '../../contract';
import {counted, writtenDistance} from '../measures';
import {
  accessWarning,
  remainderWords,
  roughMetres,
  type Ending,
} from './arrival';
import {FLOOR_CHANGE_WORDS} from './climbs';

type Words = string | ((notice: Notice, ending: Ending) => string);

const count =
  (one: string, rest = '', many?: string) =>
  (notice: Notice) =>
    `${counted(notice.count ?? 1, one, many)}${rest}`;
const length = ({metres = 0}: Notice) => writtenDistance(Math.max(1, metres));
const stretch = (rest: string) => (notice: Notice) =>
  `${length(notice)} ${rest}`;

/** Each says no more than the map does. */
const NOTICE_WORDS: Record<NoticeKind, Words> = {
  no_stairs: 'No stairs on the map',
  stairs: count('flight', ' of stairs'),
  escalators: count(
    'escalator or moving walkway',
    '',
    'escalators or moving walkways',
  ),
  lifts: count('lift'),
  floor_change: FLOOR_CHANGE_WORDS,
  crossings: notice =>
    `${count('road crossing')(notice)}, ${notice.withSound || 'none'} known to have sound`,
  unaided_crossings: count('crossing', ' with no known signals or markings'),
  possible_crossings: count('possible crossing', ' before the route begins'),
  rail_crossings: count('crossing', ' of tram or railway tracks'),
  unknown_kerb_crossings: count('crossing', ' with kerbs of unknown height'),
  unknown_kerbs: count('kerb', ' of unknown height'),
  raised_kerbs: count('raised kerb'),
  slope: notice =>
    `${length(notice)} of slope, up to ${Math.round(notice.percent ?? 0)}%`,
  unknown_slope: stretch('of slope of unknown steepness'),
  slopes_not_mapped: 'Slopes are not mapped',
  cobbles: stretch('of cobbles'),
  rough: stretch('of ground that may be rough or soft'),
  narrow: notice => `${length(notice)} of narrow path, down to ${notice.cm} cm`,
  limited: stretch('marked as limited for wheelchairs'),
  no_sidewalk: stretch('of road with no sidewalk'),
  unknown_sidewalk: stretch('of road that may have no sidewalk'),
  platform: stretch('along a platform'),
  barriers: count('gate or barrier', '', 'gates or barriers'),
  unknown_barriers: count('barrier', ' of unknown kind'),
  ford: count('ford', ', where water crosses the path'),
  stepping_stones: 'Stepping stones over water',
  tide: 'The tide can cover part of the route',
  ladder: count('ladder'),
  climbing: 'Part of the route is a steep mountain path',
  hazard: 'The map marks a hazard on the way',
  key: 'A key is needed on the way',
  fee: 'There is a fee on the way',
  customers: 'Part of the route is for customers only',
  hours: 'Part of the route may be shut at times',
  indoors: stretch('indoors, which may be shut at times'),
  private: notice =>
    notice.metres === undefined
      ? 'A private gate or door, which may be locked'
      : stretch('of private path')(notice),
  start_door: "The route starts from the building's door",
  start_building: 'The route starts on the path outside the building',
  start_floor:
    'The route starts above or below the street, and the map shows no way there',
  start_gap: notice =>
    `The first mapped path is ${length(notice)} from the start`,
  unmapped_end: ({metres = 0}, {entrance, destination}) =>
    `The last ${writtenDistance(entrance.approximate ? roughMetres(metres) : Math.max(1, metres))}${destination.noDoor ? '' : ' to the door'} is unmapped`,
  guessed_door: 'The door is not mapped, so its position is approximate',
  door_limited: (_, ending) => accessWarning('limited', ending),
  door_no: (_, ending) => accessWarning('no', ending),
  door_unknown: (_, ending) => accessWarning('unknown', ending),
  remainder: (_, ending) => remainderWords(ending) ?? '',
};

export function noticeWords(notice: Notice, ending: Ending): string {
  const words = NOTICE_WORDS[notice.kind];
  return typeof words === 'string' ? words : words(notice, ending);
}

export const REFUSAL_WORDS: Record<RouteRefusal['code'], string> = {
  no_step_free_route: 'No step-free route',
  no_mapped_path: 'No mapped path to this door',
  none_nearby: 'No toilet that you can use can be reached nearby',
  outside_city: 'You are outside the mapped city',
  far_from_path: 'No mapped path can be reached from where you are',
  route_too_long: `This door is more than ${writtenDistance(LIMITS.routeLengthM)} away, too far for a route`,
};
