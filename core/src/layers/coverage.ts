import type {Filtered, LayerChoice} from './filter';
import {layersOf} from './table';

/** Whether every facility of a view is at hand, and if not, why. Only a `complete` count can be 0. */
export type Coverage =
  | 'complete'
  | 'loading'
  | 'offline'
  | 'too_wide'
  | 'outside_city'
  | 'no_position';

export type EmptyReason =
  Exclude<Coverage, 'complete'> | 'layers_off' | 'none_mapped';

/** Why a view shows no facility, or null when it shows some. */
export function emptyReason(
  {shown, hidden}: Filtered<unknown>,
  coverage: Coverage,
  {edition, layersOn}: LayerChoice,
): EmptyReason | null {
  if (shown.length > 0) {
    return null;
  }
  if (coverage === 'outside_city') {
    return coverage;
  }
  if (hidden > 0 || !layersOf(edition).some(({id}) => layersOn.includes(id))) {
    return 'layers_off';
  }
  return coverage === 'complete' ? 'none_mapped' : coverage;
}
