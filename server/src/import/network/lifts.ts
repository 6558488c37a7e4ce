import {type Way, type XY} from '@navmap/engine';

import {amend, type Draft} from './Draft';
import {joinsFloors} from './floors';

export interface LiftOutline {
  nodes: number[];
  way: Way;
}

/** Joins the ways that meet a lift's outline through its middle. */
export function addLiftOutlines(draft: Draft, outlines: LiftOutline[]) {
  for (const {nodes, way} of outlines) {
    const corners = nodes.slice(1).map(node => draft.positionOf(node));
    const mean = (axis: keyof XY) =>
      corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
    const doors = nodes.slice(1).flatMap(node => draft.find(node) ?? []);
    // A lift's one door may be drawn once for every floor.
    for (const door of doors.filter(joinsFloors)) {
      amend(door, {
        lift: true,
        floors: way.floors,
        record: way.record,
        permission:
          way.permission === 'public' ? door.point.permission : way.permission,
        wheelchair: way.wheelchair === 'no' ? 'no' : door.point.wheelchair,
      });
    }
    if (doors.length > 1) {
      const middle = draft.addJoint({x: mean('x'), y: mean('y')});
      doors.forEach(door => draft.connect(door, middle, way));
    }
  }
}
