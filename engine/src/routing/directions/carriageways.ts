import {turnDeg} from '@navmap/core';

import {
  isStreet,
  PLAIN_CROSSING,
  PLAIN_NODE,
  Traffic,
  type Crossing,
  type Passage,
} from '../../pack/facts';
import {TURNING_BACK_DEG} from './corners';
import {sideAt, type Trace} from './Trace';

/** A crossing's heading is read from this much of the path, where the network gives none. */
const HEADING_SPAN_M = 3;
/** A line that is further off square than this does not lead over the street. */
export const STEEPEST_SLANT_DEG = 80;

/** One road, or one line of rails, that the route passes over. */
export interface Carriageway {
  /** The spot in its middle. */
  index: number;
  facts: Crossing;
  /** What holds its kerb and its tactile paving. */
  holder: Passage;
  heading: number;
  /** Straight over it, where the network gives that. Else `heading`. */
  squareHeading: number;
  /** The hand from which one-way traffic comes, or 0. */
  trafficFrom: number;
  /** It lies somewhere on the unmapped link that begins at `index`. */
  isOnLink: boolean;
}

const unmapped = (traffic: number, name: string): Crossing => ({
  ...PLAIN_CROSSING,
  traffic,
  name,
});

/** The network crosses a street squarely. A drawn path, and someone who keeps her side past a slanting street, hold their own line. */
function headingOver(trace: Trace, index: number, square: number): number {
  const {spots, lastMapped} = trace;
  if (index === 0 || index === lastMapped) {
    return square;
  }
  const before = spots[index - 1];
  const spot = spots[index];
  const holdsLine = isStreet(before.way)
    ? isStreet(spot.way) &&
      spot.across.length === 1 &&
      sideAt(before) === sideAt(spot)
    : !isStreet(spot.way);
  if (!holdsLine) {
    return square;
  }
  const slant = (heading: number) => Math.abs(turnDeg(square, heading));
  const into = trace.headingInto(index, HEADING_SPAN_M);
  const onward = trace.headingFrom(index, HEADING_SPAN_M);
  const own = slant(into) <= slant(onward) ? into : onward;
  const turnsBack = Math.abs(turnDeg(into, onward)) >= TURNING_BACK_DEG;
  return slant(own) < STEEPEST_SLANT_DEG && !turnsBack ? own : square;
}

/** A road with no sides of its own: a mapped crossing of it, or, for a blind traveller, a service road that runs over her path. */
function minorRoadAt(trace: Trace, index: number, isBlind: boolean) {
  const {spots} = trace;
  const {node, way, roadArms} = spots[index];
  if (!node.crossing && roadArms < 2) {
    return null;
  }
  const ownTraffic = Math.min(way.traffic, spots[index - 1].way.traffic);
  if (node.crossing) {
    const isFollowed = ownTraffic > 0 && ownTraffic >= node.crossing.traffic;
    return isFollowed && !node.crossing.rails ? null : node.crossing;
  }
  if (!isBlind || ownTraffic >= Traffic.service) {
    return null;
  }
  const roads = trace
    .otherArms(index)
    .filter(arm => arm.way.traffic === Traffic.service);
  return roads.some(arm => arm.angleDeg < 0) &&
    roads.some(arm => arm.angleDeg > 0)
    ? unmapped(Traffic.service, roads[0].way.name)
    : null;
}

/** In the order in which they are crossed, those before the door included. */
export function findCarriageways(trace: Trace, isBlind: boolean) {
  const {spots, lastMapped, journey} = trace;
  const all: Carriageway[] = [];
  function addAhead(index: number, facts: Crossing, holder: Passage) {
    const heading = trace.headingFrom(index, HEADING_SPAN_M);
    all.push({
      index,
      facts,
      holder,
      heading,
      squareHeading: heading,
      trafficFrom: 0,
      isOnLink: index === lastMapped,
    });
  }

  for (let index = 0; index <= lastMapped; index++) {
    const {across, node, vertex} = spots[index];
    for (let leg = 0; leg < across.length; leg++) {
      const {way, acrossHeading, direction} = across[leg];
      all.push({
        index,
        facts: way.crossing!,
        holder: way,
        heading: headingOver(trace, index, acrossHeading),
        squareHeading: acrossHeading,
        trafficFrom: way.crossing!.trafficFrom * direction,
        isOnLink: false,
      });
    }
    if (across.length === 0 && vertex >= 0 && index > 0) {
      const facts = index < lastMapped && minorRoadAt(trace, index, isBlind);
      if (facts) {
        addAhead(index, facts, node);
      }
    }
  }
  const {streets, tramTracks} = journey.end.link;
  for (const {traffic, name} of streets) {
    addAhead(lastMapped, unmapped(traffic, name), PLAIN_NODE);
  }
  if (tramTracks) {
    addAhead(lastMapped, {...PLAIN_CROSSING, rails: 'tram'}, PLAIN_NODE);
  }
  return all;
}
