import {turnDeg, type Side} from '@navmap/core';

import {
  bearingBetween,
  between,
  metresBetween,
  type XY,
} from '../../geometry/plane';
import {isFlight, PLAIN_NODE} from '../../pack/facts';
import type {Arm, Journey, Waypoint} from '../journey/types';
import {bendAt} from '../journey/waypoints';

/** Where a path runs this far up to a road's middle with no vertex, one is put in, so that the crossing is told at the kerb. */
const LONG_APPROACH_M = 15;
const KERB_TO_MIDDLE_M = 5;
const SAME_SPOT_M = 0.05;
/** A shorter link is no more than the door's own step back from the path. */
const SHORTEST_LINK_M = 0.5;

/** One vertex of a route's path, and the leg that leads on from it. */
export type Spot = Waypoint;

type OtherArm = Pick<Arm, 'way'> & {angleDeg: number};

export interface Span {
  from: number;
  to: number;
}

const NOTHING: readonly never[] = [];

export const signOf = (value: number) =>
  value === 0 ? undefined : ((value < 0 ? -1 : 1) satisfies Side);

/** The side of the street on which a leg is walked. */
export const sideAt = ({way, direction}: Spot) => signOf(way.side * direction);

export const toDecimetre = (metres: number) => Math.round(metres * 10) / 10;

/** Whether the leg from a spot is there to be told, though it has no length. */
const changesLevel = ({way, floor}: Spot, next: Waypoint) =>
  way.kind === 'lift' ||
  way.hidesFloorChange ||
  isFlight(way) ||
  (floor !== next.floor && floor !== null && next.floor !== null);

/** A journey laid out by the vertices of its path. Waypoints on one spot are merged into the first, unless the floor changes between them. */
export class Trace {
  readonly spots: Spot[] = [];
  /** The last spot on the network. Any beyond it is the door, at the end of an unmapped link. */
  readonly lastMapped: number;
  private readonly arms: (readonly OtherArm[] | undefined)[];

  constructor(readonly journey: Journey) {
    const {waypoints, end} = journey;
    waypoints.forEach((waypoint, index) => this.add(waypoint, index));
    const {spots} = this;
    this.lastMapped = spots.length - 1;
    const last = this.end;
    if (this.lastMapped > 0) {
      ({way: last.way, direction: last.direction} = spots[spots.length - 2]);
    }
    const linkM = metresBetween(last, end.at);
    if (this.lastMapped === 0 || linkM > SAME_SPOT_M) {
      spots.push(bendAt(end.at, last.atM + linkM, last));
    }
    this.arms = new Array(spots.length);
  }

  private add(waypoint: Waypoint, index: number) {
    const {way, node, atM} = waypoint;
    const before = this.spots.at(-1);
    const gapM = before ? atM - before.atM : Infinity;
    const isInLift = before?.way.kind === 'lift' && way.kind === 'lift';
    if (isInLift && waypoint.floor === null && gapM <= SAME_SPOT_M) {
      return;
    }
    const isSameSpot =
      before && gapM <= SAME_SPOT_M && !changesLevel(before, waypoint);
    const spot = isSameSpot ? before : waypoint;
    if (!isSameSpot) {
      if (
        before &&
        gapM > LONG_APPROACH_M &&
        (way.kind === 'across' || node.crossing) &&
        !['road', 'crossing', 'stairs', 'escalator'].includes(before.way.kind)
      ) {
        const kerb = between(spot, before, KERB_TO_MIDDLE_M / gapM);
        this.spots.push(bendAt(kerb, atM - KERB_TO_MIDDLE_M, before));
      }
      this.spots.push(spot);
    }
    spot.way = way;
    spot.line = waypoint.line;
    spot.direction = waypoint.direction;
    if (waypoint.vertex >= 0) {
      spot.vertex = waypoint.vertex;
      spot.roadArms = waypoint.roadArms;
    }
    if (spot.node === PLAIN_NODE) {
      spot.node = node;
    }
    if (way.kind === 'across' && index < this.journey.waypoints.length - 1) {
      const {direction, acrossHeading} = waypoint;
      spot.across = [...spot.across, {way, direction, acrossHeading}];
    }
  }

  get end(): Spot {
    return this.spots[this.spots.length - 1];
  }

  get unmappedM(): number {
    const linkM = this.metres(this.lastMapped, this.spots.length - 1);
    return linkM >= SHORTEST_LINK_M ? linkM : 0;
  }

  metres(from: number, to: number): number {
    return this.spots[to].atM - this.spots[from].atM;
  }

  /** The stretches over whose legs the test holds, joined across gaps up to this long. */
  runs(holds: (leg: Spot) => boolean, gapM = 0): Span[] {
    const runs: Span[] = [];
    let last: Span | undefined;
    for (let i = 0; i < this.lastMapped; i++) {
      if (!holds(this.spots[i])) {
        continue;
      }
      if (last && this.metres(last.to, i) <= gapM) {
        last.to = i + 1;
      } else {
        last = {from: i, to: i + 1};
        runs.push(last);
      }
    }
    return runs;
  }

  /** The position this many metres on from a spot, or back where negative. */
  private positionFrom(index: number, metres: number): XY {
    const {spots} = this;
    const atM = spots[index].atM + metres;
    let i = Math.min(index, spots.length - 2);
    while (i > 0 && spots[i].atM > atM) {
      i--;
    }
    while (i < spots.length - 2 && spots[i + 1].atM < atM) {
      i++;
    }
    const fraction = (atM - spots[i].atM) / this.metres(i, i + 1);
    return between(
      spots[i],
      spots[i + 1],
      Math.max(0, Math.min(1, fraction || 0)),
    );
  }

  headingInto(index: number, overM: number): number {
    return bearingBetween(this.positionFrom(index, -overM), this.spots[index]);
  }

  headingFrom(index: number, overM: number): number {
    return bearingBetween(this.spots[index], this.positionFrom(index, overM));
  }

  /** The ways that the route does not take at a spot between its ends, each with its angle from the one that it takes: left is negative. */
  otherArms(index: number): readonly OtherArm[] {
    return (this.arms[index] ??= this.findOtherArms(index));
  }

  private findOtherArms(index: number): readonly OtherArm[] {
    const {spots} = this;
    const spot = spots[index];
    const isBetweenEnds = index > 0 && index < this.lastMapped;
    const arms =
      spot.vertex >= 0 && isBetweenEnds
        ? this.journey.armsAt(spot.vertex)
        : NOTHING;
    if (arms.length <= 2) {
      return NOTHING;
    }
    const ahead = bearingBetween(spots[index - 1], spot);
    const taken = turnDeg(ahead, bearingBetween(spot, spots[index + 1]));
    const others = [];
    for (const {way, line, heading} of arms) {
      if (line !== spot.line && line !== spots[index - 1].line) {
        others.push({way, angleDeg: turnDeg(ahead, heading) - taken});
      }
    }
    return others;
  }
}
