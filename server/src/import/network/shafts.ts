import {
  boxCentre,
  BoxIndex,
  boxOf,
  PLAIN_WAY,
  ringsContain,
  type Way,
  type XY,
} from '@navmap/engine';

import type {OsmExtract} from '../osm/extract';
import {isDoor, isLift, isStairwell, levelsOf} from '../osm/vocabulary';
import type {Draft, Joint} from './Draft';
import {readWay} from './readWay';

/** A lift or a stairwell that is drawn as an outline. */
export interface Shaft {
  ring: XY[];
  way: Way;
  /** The joints on its outline by which it is entered. */
  doors: Joint[];
}

export class Shafts {
  readonly all: Shaft[];
  private readonly index: BoxIndex<Shaft>;

  constructor({areas}: OsmExtract, draft: Draft) {
    this.all = areas
      .filter(({tags}) => isLift(tags) || isStairwell(tags))
      .map(({tags, outer: [nodes]}) => {
        const joints = nodes.slice(1).flatMap(node => draft.find(node) ?? []);
        const doors = joints.filter(
          joint =>
            isDoor(joint.tags) ||
            joint.segments.some(({source}) => !source.isSurface),
        );
        const lift = isLift(tags) && readWay(tags, true);
        return {
          ring: nodes.map(node => draft.positionOf(node)),
          way: lift || {
            ...PLAIN_WAY,
            kind: 'stairs',
            indoor: true,
            floors: levelsOf(tags),
          },
          // A lift with no door drawn opens on the hall that it stands in.
          doors: lift && doors.length === 0 ? joints : doors,
        };
      });
    this.index = new BoxIndex(this.all, ({ring}) => boxOf(ring));
  }

  /** The shaft that a joint is in, or is a door of. */
  at(joint: Joint): Shaft | undefined {
    return this.index
      .around(joint, 0.01)
      .find(
        ({ring, doors}) => doors.includes(joint) || ringsContain([ring], joint),
      );
  }
}

export const middleOf = ({ring}: Shaft) => boxCentre(boxOf(ring));
