import type {Way} from '@navmap/engine';

import type {Tags} from '../osm/extract';
import {isSet, oneOf} from '../osm/vocabulary';

const isSoft = oneOf(
  'unpaved ground dirt earth soil grass grass_paver mud sand gravel pebblestone woodchips mulch snow ice rock stepping_stones',
);
const isCobbled = oneOf(
  'cobblestone sett unhewn_cobblestone cobblestone:flattened',
);
const isFirm = oneOf(
  'paved asphalt tar chipseal concrete concrete:plates concrete:lanes paving_stones paving_slabs bricks brick tiles stone granite marble compacted fine_gravel wood metal metal_grid rubber tartan plastic linoleum carpet',
);
const isImpassable = oneOf('very_bad horrible very_horrible impassable');
const isSoftTrack = oneOf('grade3 grade4 grade5');
const isFaint = oneOf('bad horrible no');

/** `surface` and `smoothness` are those of the part that is walked on, where the way gives them apart. */
export function surfaceOf(
  tags: Tags,
  surface = tags.surface,
  smoothness = tags.smoothness,
): Way['surface'] {
  if (
    isSoft(surface) ||
    isImpassable(smoothness) ||
    (!surface &&
      (isSoftTrack(tags.tracktype) ||
        isSet(tags.sac_scale) ||
        isFaint(tags.trail_visibility)))
  ) {
    return 'soft';
  }
  if (isCobbled(surface)) {
    return 'cobbles';
  }
  const mayBeUnmade = surface
    ? !isFirm(surface)
    : tags.highway === 'track' ||
      tags.highway === 'trail' ||
      tags.informal === 'yes';
  return smoothness === 'bad' || mayBeUnmade ? 'rough' : 'firm';
}
