import type {Access} from '@navmap/core';

import type {CityRecords} from '../../pack/records';
import type {Graph, Point, RecordLink, Way} from '../../pack/network';

/** The access of each door, lift and ramp. A shared door's is its owner's. */
export function accessByRecord({entrances, facilities}: CityRecords) {
  const access = new Map<string, Access>();
  entrances.toReversed().forEach(door => access.set(door.id, door.access));
  facilities
    .filter(({type}) => type === 'lift' || type === 'ramp')
    .forEach(passage => access.set(passage.id, passage.access));
  return access;
}

/** The graph as the team's records now have it. `accessOf` gives undefined for a record that was removed. */
export function corrected<G extends Graph>(
  graph: G,
  accessOf: (record: RecordLink) => Access | undefined,
): G {
  function correct<T extends Way | Point>(item: T, isLift: boolean): T {
    if (item.record === null) {
      return item;
    }
    const access = accessOf(item.record);
    if (access === undefined) {
      return isLift ? {...item, permission: 'closed'} : item;
    }
    return access === 'no' || access !== item.record.access
      ? {...item, wheelchair: access}
      : item;
  }
  return {
    ...graph,
    ways: graph.ways.map(way => correct(way, way.kind === 'lift')),
    points: graph.points.map(point => correct(point, point.lift)),
  };
}
