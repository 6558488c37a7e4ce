import type {Caution, Climb, Junction, RouteCrossing} from '@navmap/core';

import type {Span} from './Trace';

export interface CrossingEvent extends Span {
  type: 'crossing';
  crossing: RouteCrossing;
  junction: Junction | undefined;
  /** The spot in the middle of its first carriageway. `from` is at the kerb, where the path has a vertex there. */
  middle: number;
  heading: number;
  /** The path leads straight on from it, so a corner just before it can be told with it. */
  isStraightOver: boolean;
}

/** Something on the path that gets a step of its own. */
export type PathEvent =
  | CrossingEvent
  | (Span &
      (
        | {type: 'climb'; climb: Climb; cautions?: Caution[]}
        | {type: 'caution' | 'startCaution'; cautions: Caution[]}
        | {type: 'sideStreet'; junction: Junction}
        | {type: 'unmapped'}
      ));
