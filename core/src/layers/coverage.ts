import type {Filtered} from './filter';

/** Whether every facility of a view is at hand, and if not, why. Only a `complete` count can be 0. */
export type Coverage =
  | 'complete'
  | 'loading'
  | 'offline'
  | 'too_wide'
  | 'outside_city'
  | 'no_position';

export type EmptyReason =
  Exclude<Coverage, 'complete'> | 'layers_off' | 'none_in_view';

/** Why a view shows no facility, or null when it shows some. */
export function emptyReason(
  {total, allOff}: Filtered<unknown>,
  coverage: Coverage,
): EmptyReason | null {
  if (total > 0) {
    return null;
  }
  if (coverage === 'outside_city') {
    return coverage;
  }
  if (allOff) {
    return 'layers_off';
  }
  return coverage === 'complete' ? 'none_in_view' : coverage;
}
