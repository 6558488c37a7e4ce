import type {Draft, Joint} from './Draft';
import {isOnFloor} from './readTags';
import type {Way} from './types';

const floorsAt = ({segments}: Joint, counts: (way: Way) => boolean) =>
  new Set(
    segments
      .filter(({way}) => way.floors.length === 1 && counts(way))
      .map(({way}) => way.floors[0]),
  );

/** Whether ways of different floors meet here. */
export const joinsFloors = (joint: Joint) =>
  floorsAt(joint, way => way.kind !== 'lift').size > 1;

/** Halls above one another are often drawn with the same corner nodes, which are no way from floor to floor. */
export function separateFloors(draft: Draft, surfaces: Set<Way>) {
  const shared = draft.joints.filter(
    joint =>
      joint.segments.length > 2 &&
      !joint.point.lift &&
      joint.segments.some(({way}) => surfaces.has(way)) &&
      joinsFloors(joint),
  );
  for (const joint of shared) {
    for (const floor of floorsAt(joint, way => surfaces.has(way))) {
      const own = draft.addJoint(joint, joint.point);
      for (const segment of joint.segments.filter(({way}) =>
        isOnFloor(way, floor),
      )) {
        draft.reattach(segment, joint, own);
      }
    }
  }
}
