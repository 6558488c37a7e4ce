import type {PathEvent} from './events';

/** One thing that the traveller does: a turn, an event, or both at one spot. */
export interface Move {
  /** The spots at which it begins, and at which its turning is done. */
  from: number;
  turned: number;
  event: PathEvent | null;
  angleDeg: number;
  /** How far right the path steps where it carries on as before, if that is to be told. */
  shiftM: number;
}

export const moveAt = (
  index: number,
  event: PathEvent | null = null,
  angleDeg = 0,
): Move => ({from: index, turned: index, event, angleDeg, shiftM: 0});

export const isLift = (event?: PathEvent | null) => event?.climb?.by === 'lift';

/** It is dropped where there is something else to say at the same spot. */
export const isWeak = ({type}: PathEvent) => type === 'sideStreet';
