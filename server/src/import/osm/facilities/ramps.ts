import type {Tags} from '../extract';
import type {MapElement} from '../indexed/MapElement';
import type {IndexedMap} from '../indexed/IndexedMap';
import {connectedRuns} from '../indexed/groups';
import {LineIndex} from '../indexed/indexes';
import {parseAccess, rampAccess} from '../vocabulary';
import {finding, isOpenToAll, mention, type Finding} from './finding';
import {worstKnown} from './lifts';

/** A longer slope is a hill. */
const LONGEST_UNNAMED_RAMP_M = 60;
const BESIDE_STAIRS_M = 15;

const isSloped = ({incline = 'no'}: Tags) =>
  incline !== 'no' && parseFloat(incline) !== 0;

function isRampWay(way: MapElement): boolean {
  const {tags, shape} = way;
  if (
    shape === 'node' ||
    !/^(footway|path|pedestrian|corridor)$/.test(tags.highway ?? '')
  ) {
    return false;
  }
  const isSlopeForWheelchairs =
    isSloped(tags) &&
    /^(yes|designated|limited)$/.test(tags.wheelchair ?? '') &&
    way.lengthM <= LONGEST_UNNAMED_RAMP_M;
  return (
    tags.conveying === undefined &&
    (tags.footway === 'ramp' ||
      rampAccess(tags) !== undefined ||
      isSlopeForWheelchairs)
  );
}

function slopeWords({incline = ''}: Tags) {
  const [, slope] = /^[-+]?(\d[\d.,]*\s*[%°])$/.exec(incline) ?? [];
  return slope && `Slope ${slope}`;
}

function ownRamp(run: MapElement[]): Finding {
  const access = worstKnown(
    run.map(({tags}) =>
      tags.wheelchair
        ? parseAccess(tags.wheelchair)
        : (rampAccess(tags) ?? 'unknown'),
    ),
  );
  const slopes = run.map(({tags}) => slopeWords(tags));
  return {
    ...finding('ramp', run[0], access, run[0].tags, ...slopes),
    members: run,
  };
}

function rampBesideStairs(run: MapElement[]): Finding {
  const [{tags, parts}] = run;
  const states = run.map(stairs => rampAccess(stairs.tags)!);
  const access = states.includes('unknown') ? 'unknown' : worstKnown(states);
  const doubt = access === 'unknown' && 'It may be meant for prams or bicycles';
  return {
    ...finding('ramp', run[0], access, tags, 'Beside stairs', doubt),
    members: run,
    // At the foot: a wheelchair cannot be sent to the middle of a staircase.
    point: parts.flat().at(tags.incline === 'down' ? -1 : 0)!,
  };
}

export function mappedRamps(map: IndexedMap): Finding[] {
  const ways = map.tagged(
    'footway incline ramp ramp:wheelchair',
    tags => tags.highway && isOpenToAll(tags),
  );
  const rampWays = ways.filter(isRampWay);
  const index = new LineIndex(rampWays);
  const stairs = ways.filter(
    ({shape, tags}) =>
      shape !== 'node' && tags.highway === 'steps' && rampAccess(tags),
  );
  return [
    ...connectedRuns(rampWays).map(ownRamp),
    ...connectedRuns(stairs)
      .filter(
        run => !run.some(({point}) => index.nearest(point, BESIDE_STAIRS_M)),
      )
      .map(rampBesideStairs),
  ];
}

/** A ramp that a place or a door speaks of. */
export function mentionedRamp(element: MapElement, tags: Tags) {
  const access = rampAccess(tags);
  return access && mention('ramp', element, access, {}, 'At the entrance');
}
