import type {Caution, Climb, Junction, RouteCrossing} from '@navmap/core';

import type {Span} from './Trace';

/** Roads and tracks that are crossed in one go, from kerb to kerb. */
export interface PathCrossing extends Span {
  told: RouteCrossing;
  junction: Junction | undefined;
  /** The spot in the middle of its first carriageway. `from` is at the kerb, where the path has a vertex there. */
  middle: number;
  heading: number;
  squareHeading: number;
  /** The path leads straight on from it, so a corner just before it can be told with it. */
  isStraightOver: boolean;
}

/** Something on the path that gets a step of its own. */
export interface PathEvent extends Span {
  type:
    | 'crossing'
    | 'climb'
    | 'caution'
    | 'startCaution'
    | 'sideStreet'
    | 'unmapped';
  crossing: PathCrossing | undefined;
  junction: Junction | undefined;
  climb: Climb | undefined;
  cautions: Caution[] | undefined;
}

/** Events of every type have the same fields, which keeps the code that reads them fast. */
export const eventOver = (
  type: PathEvent['type'],
  from: number,
  to = from,
): PathEvent => ({
  type,
  from,
  to,
  crossing: undefined,
  junction: undefined,
  climb: undefined,
  cautions: undefined,
});
