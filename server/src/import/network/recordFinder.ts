import {boundsOf, type LngLat} from '@navmap/core';
import {
  accessByRecord,
  type CityRecords,
  PointIndex,
  type RecordLink,
} from '@navmap/engine';

import {MISSING_NODE, type OsmNodes, type Tags} from '../osm/extract';
import {isLift} from '../osm/tagValues';

const SAME_LIFT_M = 4;

export type RecordFinder = (
  id: string,
  tags: Tags,
  nodes: number[],
) => RecordLink | null;

/** Finds the door, lift or ramp that an element is. One lift may be drawn as several elements, with one record between them. */
export function recordFinder(
  {lat, lng}: OsmNodes,
  records: CityRecords,
): RecordFinder {
  const accessOf = accessByRecord(records);
  const lifts = new PointIndex(
    records.facilities.filter(({type}) => type === 'lift'),
  );
  return (id, tags, nodes) => {
    const access = accessOf.get(id);
    if (access) {
      return {id, access};
    }
    if (!isLift(tags)) {
      return null;
    }
    const [west, south, east, north] = boundsOf(
      nodes
        .filter(node => node !== MISSING_NODE)
        .map((node): LngLat => [lng[node], lat[node]]),
    );
    const middle = {lat: (south + north) / 2, lng: (west + east) / 2};
    const [lift] = lifts.within(middle, SAME_LIFT_M);
    return lift ? {id: lift.id, access: lift.access} : null;
  };
}
