import type {Crossing} from '@navmap/core';

import {SIDE_KNOWN_FROM_M} from '../ends/links';
import {Traffic} from '../../pack/network';
import {crossingKind} from '../rules/shared';
import {crossingOf, helpRank} from './crossingAt';
import {findMeetings, type Meeting} from './meetings';
import {
  fromTheMiddle,
  goesStraightOn,
  openSide,
  passingsAt,
  turnsTo,
  type Passing,
} from './passings';
import type {Trace} from './Trace';

/** A route that meets a street and leaves it again within this distance goes straight over. */
const STAGGER_M = 12;

/** What a crossing weighs. Side streets weigh little, so that nobody is sent over a road and back to miss them. */
const WEIGHT = {
  sideStreet: 1,
  aided: 5,
  junction: 20,
  unaided: 30,
  bigRoadTimes: 2.5,
  ontoMiddleStrip: 40,
  barredToWheels: 1000,
  perMetreWithoutSidewalk: 0.5,
  /** Turning and crossing is one move, and going straight over is none. */
  withTheTurn: -1,
  straightOver: -2,
  /** Of equal crossings the latest is taken, so that the traveller hears why. */
  perMetreEarly: 0.0001,
};

const passesSideStreet = (meeting: Meeting, {how}: Passing) =>
  how !== 'over' && goesStraightOn(meeting);

function kindOf(meeting: Meeting, passing: Passing): Crossing['kind'] {
  const {point, crossingWay} = meeting;
  // A crossing mapped at the mouth of a side street may be that of the street that is being followed.
  if (passesSideStreet(meeting, passing) && openSide(meeting) !== 0) {
    return 'junction';
  }
  const kind = crossingWay
    ? crossingKind(point, crossingWay)
    : (point.crossing ?? 'unmapped');
  return kind === 'unmapped' && point.junction ? 'junction' : kind;
}

function weigh(meeting: Meeting, passing: Passing, isBlind: boolean): number {
  const {crossed, how, toSide, ifOnSide} = passing;
  if (crossed.length === 0) {
    return 0;
  }
  const {point, ahead} = meeting;
  const kind = kindOf(meeting, passing);
  const help = helpRank(kind);
  const isAided = help < helpRank('unknown');
  const unaided = kind === 'unmapped' ? WEIGHT.unaided : WEIGHT.junction;
  const isSideStreet = passesSideStreet(meeting, passing);
  const each = isSideStreet
    ? WEIGHT.sideStreet
    : isAided
      ? WEIGHT.aided + help
      : unaided;
  let weight = 0;
  for (const {traffic} of crossed) {
    weight +=
      traffic === Traffic.big && !isAided ? each * WEIGHT.bigRoadTimes : each;
  }
  if (how === 'beforeTurn' && ahead?.mayBeDivided) {
    weight += WEIGHT.ontoMiddleStrip;
  }
  if (!isBlind && (point.kerb === 'raised' || point.wheelchair === 'no')) {
    weight += WEIGHT.barredToWheels;
  }
  if (how === 'over' && turnsTo(meeting, toSide)) {
    weight += WEIGHT.withTheTurn;
  }
  return ifOnSide === 0 ? weight : weight / 2;
}

function describe(meeting: Meeting, passing: Passing): Crossing {
  const {crossed, how, toSide, ifOnSide} = passing;
  const crossing = crossingOf(
    Math.max(...crossed.map(({traffic}) => traffic)),
    crossed.map(({name}) => name),
    meeting.point,
    kindOf(meeting, passing),
  );
  crossing.parts = how === 'either' ? 1 : crossed.length;
  crossing.isOneOf = how === 'either';
  crossing.isBeforeTurn = how === 'beforeTurn';
  crossing.toSide = toSide;
  crossing.ifOnSide = ifOnSide;
  // Tracks at the spot are crossed on either side, and are told apart.
  crossing.rails = ifOnSide === 0 ? crossing.rails : null;
  crossing.rails ??= crossed.some(way => way.hasTramTracks) ? 'tram' : null;
  return crossing;
}

/** The lightest way found to one side of the street, back to the start. */
interface Course {
  weight: number;
  meeting: Meeting;
  passing: Passing;
  before: Course | null;
}

function lightestCourse(trace: Trace, meetings: Meeting[], isBlind: boolean) {
  const totalM = trace.end.atM;
  let courses: (Course | null)[] = [null];
  meetings.forEach((meeting, i) => {
    const next = meetings.at(i + 1);
    const legM = (next?.atM ?? totalM) - meeting.atM;
    const isInTheMiddle =
      !meeting.behind &&
      meeting.atM < SIDE_KNOWN_FROM_M &&
      trace.start.streets.length > 0;
    const isStagger =
      i > 0 && !meeting.behind && !next?.ahead && legM <= STAGGER_M;
    const timing = isStagger
      ? WEIGHT.straightOver
      : (totalM - meeting.atM) * WEIGHT.perMetreEarly;
    const bySide: (Course | null)[] = [null, null, null];
    for (const before of courses) {
      const passings = isInTheMiddle
        ? fromTheMiddle(meeting)
        : passingsAt(meeting, before?.passing.side ?? 0, isBlind);
      for (const passing of passings) {
        const {side, crossed} = passing;
        const weight =
          (before?.weight ?? 0) +
          weigh(meeting, passing, isBlind) +
          (crossed.length > 0 ? timing : 0) +
          (side * meeting.sidewalkSide < 0
            ? legM * WEIGHT.perMetreWithoutSidewalk
            : 0);
        if (weight < (bySide[side + 1]?.weight ?? Infinity)) {
          bySide[side + 1] = {weight, meeting, passing, before};
        }
      }
    }
    courses = bySide.filter(course => course !== null);
  });
  return courses.reduce((best, course) =>
    best && course && course.weight < best.weight ? course : best,
  );
}

export interface Sides {
  /** For each spot at which the route is on a street or meets one from either end, what is crossed there. */
  crossings: Map<number, Crossing | null>;
  /** The side of its first street that the start lies on, or 0. */
  startSide: number;
}

/**
 * Where sidewalks are not drawn the path runs down a street's middle, and the traveller along one of its sides.
 * Follows that side from wherever the map tells it, and chooses the crossings that lead to the door's.
 */
export function planSides(trace: Trace, isBlind: boolean): Sides {
  const sides: Sides = {crossings: new Map(), startSide: 0};
  let course = lightestCourse(trace, findMeetings(trace), isBlind);
  for (; course; course = course.before) {
    const {meeting, passing} = course;
    const isTold =
      passing.crossed.length > 0 && (isBlind || passing.ifOnSide === 0);
    sides.crossings.set(
      meeting.index,
      isTold ? describe(meeting, passing) : null,
    );
    if (meeting.index === 0 && passing.side !== 0) {
      sides.startSide = openSide(meeting);
    }
  }
  return sides;
}
