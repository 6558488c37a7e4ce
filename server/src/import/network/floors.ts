import {isFlight, PLAIN_WAY, type Way} from '@navmap/engine';

import type {OsmExtract} from '../osm/extract';
import {hasSteps, levelsOf} from '../osm/vocabulary';
import type {Draft, Joint, Segment} from './Draft';
import {inferFloors} from './floorHints';
import {addStops, findLifts, joinShafts} from './lifts';
import {Shafts, type Shaft} from './shafts';
import {hasLines, isDrawnLine, settle, storeysAt, type Storey} from './storeys';

/** What joins two floors that meet at a node with no lift or flight. Null where the node is only drawn on both. */
function stepBetween(
  joint: Joint,
  lower: Storey,
  upper: Storey,
  shaft: Shaft | undefined,
): Way | null {
  const floors = [lower.floor, upper.floor];
  const arms = [...lower.segments, ...upper.segments];
  const lines = arms.filter(isDrawnLine);
  const tagged = levelsOf(joint.tags);
  const isOnlyAnOutline = (storey: Storey, other: Storey) =>
    !hasLines(storey) &&
    (other.segments.length > 1 ||
      upper.floor - lower.floor > 1 ||
      (tagged.length > 0 && !tagged.includes(storey.floor)));
  if (
    arms.some(({way}) => isFlight(way)) ||
    isOnlyAnOutline(lower, upper) ||
    isOnlyAnOutline(upper, lower)
  ) {
    return null;
  }
  const rising = {
    ...PLAIN_WAY,
    floors,
    rise: 1,
    indoor: arms.some(({way}) => way.indoor),
  };
  if (shaft || hasSteps(joint.tags)) {
    return {...rising, kind: 'stairs'};
  }
  const isRepeated = lower.segments.some(a =>
    upper.segments.some(b => a.source.osmId === b.source.osmId),
  );
  if (tagged.length > 1 || isRepeated) {
    return null;
  }
  const isDriven = [lower, upper].every(({segments}) =>
    segments.some(({way}) => way.kind === 'road'),
  );
  return isDriven || lines.some(({way}) => way.slopes)
    ? {...rising, slopes: true}
    : {...rising, rise: 0, hidesFloorChange: true};
}

/** A way of several floors that is no lift, flight or slope: a road can only be a slope, and a path may be anything. */
function explainFloors(segment: Segment, shafts: Shafts) {
  const {way, from, to, street} = segment;
  const isRoad = way.kind === 'road';
  if (
    !isRoad &&
    [from, to].some(end => shafts.at(end)?.way.kind === 'stairs')
  ) {
    segment.way = {...way, kind: 'stairs'};
    return;
  }
  for (const side of [way, ...(street?.sides ?? [])]) {
    side[isRoad ? 'slopes' : 'hidesFloorChange'] = true;
  }
}

/** Gives every joint one floor. From here on, a floor changes only along a segment. */
export function separateFloors(draft: Draft, extract: OsmExtract) {
  const shafts = new Shafts(extract, draft);
  const lifts = findLifts(draft);
  draft.segments
    .filter(
      ({way}) =>
        way.floors.length > 1 &&
        way.kind !== 'lift' &&
        !isFlight(way) &&
        !way.slopes,
    )
    .forEach(segment => explainFloors(segment, shafts));
  const liftDoors = shafts.all.flatMap(({way, doors}) =>
    way.kind === 'lift' ? doors.map(door => [door, way] as const) : [],
  );
  const floorOf = inferFloors(draft, new Map([...liftDoors, ...lifts]));
  const hubs: Joint[] = [];

  for (const joint of draft.joints.slice()) {
    const storeys = storeysAt(joint, floorOf);
    const shaft = storeys.length > 1 ? shafts.at(joint) : undefined;
    const lift = lifts.get(joint) ?? (shaft?.way.kind === 'lift' && shaft.way);
    if (lift) {
      addStops(draft, joint, lift, storeys);
      hubs.push(joint);
      continue;
    }
    const joints = settle(
      draft,
      joint,
      storeys.sort((a, b) => a.floor - b.floor),
      true,
    );
    for (let i = 1; i < storeys.length; i++) {
      const way = stepBetween(joint, storeys[i - 1], storeys[i], shaft);
      if (way) {
        draft.connect(joints[i - 1], joints[i], way);
      }
    }
  }
  joinShafts(draft, shafts, hubs);
}
