import type {Draft, Joint, Segment} from './Draft';
import {
  farEndOf,
  floorAtEnd,
  joinsFloors,
  taggedFloorOf,
  taggedFloorsAt,
} from './floorHints';

/** The segments that meet at a node on one floor. */
export interface Storey {
  floor: number;
  segments: Segment[];
}

export const isDrawnLine = ({source}: Segment) => !source.isSurface;
export const hasLines = ({segments}: Storey) => segments.some(isDrawnLine);

/** Puts a flight or a slope on the floor that it ends on. */
function storeyFor(segment: Segment, joint: Joint, storeys: Storey[]): Storey {
  const wanted = floorAtEnd(segment, joint);
  const {floors} = segment.way;
  const serves = ({floor}: Storey) =>
    floors.length < 2 || floors.includes(floor) || Number.isNaN(floor);
  const tagged = taggedFloorOf(joint);
  const taken = () => taggedFloorsAt(farEndOf(segment, joint));
  const halls = storeys.filter(
    storey => serves(storey) && (Number.isNaN(tagged) || storeys.length === 0),
  );
  const lines = storeys.filter(hasLines);
  const found =
    storeys.find(({floor}) => floor === wanted) ??
    lines.find(serves) ??
    lines.at(0) ??
    (halls.length > 1
      ? halls.find(({floor}) => !taken().includes(floor))
      : undefined) ??
    halls.at(0);
  if (found) {
    return found;
  }
  // Between two flights, a floor that only their direction gives may be a half landing.
  const storey = {
    floor: joint.segments.length > 1 ? tagged : wanted,
    segments: [],
  };
  storeys.push(storey);
  return storey;
}

/** Sorts all that meets at a joint, lifts apart, by floor. */
export function storeysAt(
  joint: Joint,
  floorOf: (segment: Segment) => number,
): Storey[] {
  const storeys: Storey[] = [];
  for (const segment of joint.segments) {
    if (!joinsFloors(segment.way)) {
      const floor = floorOf(segment);
      const own = storeys.find(storey => Object.is(storey.floor, floor));
      if (!own?.segments.push(segment)) {
        storeys.push({floor, segments: [segment]});
      }
    }
  }
  for (const segment of joint.segments) {
    if (joinsFloors(segment.way) && segment.way.kind !== 'lift') {
      storeyFor(segment, joint, storeys).segments.push(segment);
    }
  }
  return storeys;
}

/** Gives each storey a joint of its own. With `keepsJoint`, the first stays where it is. */
export function settle(
  draft: Draft,
  joint: Joint,
  storeys: Storey[],
  keepsJoint: boolean,
) {
  return storeys.map(({floor, segments}, i) => {
    const own = i === 0 && keepsJoint ? joint : draft.splitOff(joint, segments);
    own.floor = floor;
    own.floorIsTagged =
      !Number.isNaN(floor) &&
      (taggedFloorOf(joint) === floor ||
        segments.some(({way}) => way.floors.includes(floor)));
    return own;
  });
}
