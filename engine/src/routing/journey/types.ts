import type {
  Entrance,
  Facility,
  RouteRequest,
  LocalPlane,
  Place,
  Profile,
} from '@navmap/core';

import type {XY} from '../../geometry/plane';
import type {NodeFacts, Way} from '../../pack/facts';

/**
 * One vertex of the way ahead, and the leg that leads on from it. A leg may have no length, so that several waypoints
 * stand on one spot: a crossing (`across`), a lift (two legs, in and out, with no floor between), a change of floor.
 */
export interface Waypoint extends XY {
  atM: number;
  /** Null where it is not known, as in a lift or on the stairs. The street is floor 0. */
  floor: number | null;
  /** False where the floor only follows from the street. */
  floorIsTagged: boolean;
  /** What is passed here. It is plain at a mere bend, and at the door itself. */
  node: NodeFacts;
  /** Of the graph, or -1. */
  vertex: number;
  /** How many arms of street or service road meet here. */
  roadArms: number;
  /** The last waypoint repeats the leg before it. */
  way: Way;
  /** The drawn line that the leg follows, or `NO_LINE`. */
  line: number;
  /** 1 where the leg is walked in its way's direction, else -1. Multiply `side`, `rise` and `trafficFrom` by it. */
  direction: number;
  /** For a leg of kind `across`, the heading on which it is crossed. Else -1. */
  acrossHeading: number;
  /** The legs of that kind on this spot, in order. The trace gathers them. */
  across: readonly Pick<Waypoint, 'way' | 'direction' | 'acrossHeading'>[];
}

/** A drawn way that leaves a waypoint's spot on its floor, the route's own included. A street is one arm, with its left side's facts. */
export interface Arm {
  way: Way;
  line: number;
  osmId: number;
  heading: number;
}

/** What a straight, unmapped link passes over. */
export interface LinkCrossings {
  /** Streets that are closed to walkers or cut off, or the link would end on them. */
  streets: Way[];
  /** Other than those in the street that it joins. */
  tramTracks: boolean;
}

/** A path that the search has found, with its two ends. */
export interface Journey {
  profile: Profile;
  origin: RouteRequest['origin'];
  plane: LocalPlane;
  /** From where the traveller joins the network to where she leaves it. There is at least one. */
  waypoints: Waypoint[];
  armsAt(vertex: number): Arm[];
  /** The junction of three or more arms of street at a vertex, or a few metres along its street. */
  junctionNear(vertex: number): {arms: Arm[]; signals: boolean} | null;
  start: {
    /** The origin; or, where she is in a building or its yard, the door that she leaves by. */
    from: XY;
    isDoor: boolean;
    /** Or in its yard. Without `isDoor`, the map has no door of it, and the route begins on the path outside. */
    isInBuilding: boolean;
    /** From the origin to the first waypoint, by way of the door. */
    gapM: number;
    /** Her position, or her word, puts her on this side of the street. Else the route has chosen it. */
    isSideKnown: boolean;
    /** She stands so near the middle of these streets that she may have to cross them, and the route does not begin along them. */
    doubtfulStreets: Way[];
    link: LinkCrossings;
  };
  end: {
    /** Of `entrance`. Anything between the last waypoint and this is unmapped. */
    at: XY;
    /** It is drawn in a street's middle, so the map does not show its side. */
    isInStreet: boolean;
    link: LinkCrossings;
    place: Place;
    /** Where the path reaches a facility itself, this stands for it, with its position, floor and access. */
    entrance: Entrance;
    facility: Facility | null;
    reachesFacility: boolean;
  };
  /** The doors around the end, nearest first. */
  doorsNear(radiusM: number): Entrance[];
  placeOf(door: Entrance): Place;
}
