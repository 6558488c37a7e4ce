import {isOnFloor, type Way} from '@navmap/engine';

import type {Draft, Joint} from './Draft';

const floorsAt = ({segments}: Joint, counts: (way: Way) => boolean) =>
  new Set(
    segments
      .filter(({way}) => way.floors.length === 1 && counts(way))
      .map(({way}) => way.floors[0]),
  );

/** Whether ways of different floors meet here. */
export const joinsFloors = (joint: Joint) =>
  floorsAt(joint, way => way.kind !== 'lift').size > 1;

/** A hall's outline often shares nodes with the floors above and below it, and they are no way from floor to floor. */
export function separateFloors(draft: Draft, surfaces: Set<Way>) {
  for (const joint of draft.joints.filter(({point}) => !point.lift)) {
    const tagged = joint.point.floors;
    for (const floor of floorsAt(joint, way => surfaces.has(way))) {
      const isElsewhere = tagged.length > 0 && !tagged.includes(floor);
      if (isElsewhere || joinsFloors(joint)) {
        const own = draft.addJoint(joint, joint.point);
        for (const segment of joint.segments.filter(
          ({way}) =>
            isOnFloor(way, floor) && !(isElsewhere && way.floors.length !== 1),
        )) {
          draft.reattach(segment, joint, own);
        }
      }
    }
  }
}
