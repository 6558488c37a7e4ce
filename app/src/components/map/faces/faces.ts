import {mdiDotsHorizontal} from '@mdi/js';
import {
  type Access,
  type FacilityType,
  type NamedFacility,
  usableAccess,
} from '@navmap/core';

import {FACILITY_ICONS} from '@/constant/facilityIcons';
import {placeIcon} from '@/constant/layerIcons';
import {type Colour, TARGET_DP} from '@/constant/theme';

import {ACCESS_LOOKS} from '../../AccessBadge';
import {circle, type Face, glyph, roundedBox, type Shape} from './drawing';

const WHITE_RIM = {tone: 'white', widthDp: 2} as const;
const DISC_TONES = {
  yes: 'good-mark',
  limited: 'caution-mark',
  no: 'bad',
  unknown: 'outline',
} as const;
const CLUSTER_ICONS = {...FACILITY_ICONS, more: mdiDotsHorizontal};
const CLUSTER_GLYPHS = 3;
const CLUSTER_GLYPH_DP = 12;
const CLUSTER_BOXES = {
  narrow: roundedBox(40, 40, 14),
  wide: roundedBox(46, 40, 14),
};

/** The round marker: a soft shadow, a white rim and a white glyph. */
const disc = (icon: string, tone: Colour, radius: number): Shape[] => [
  {path: circle(radius + 2, 0, 1), fill: 'ink', opacity: 0.16},
  {path: circle(radius), fill: tone, rim: WHITE_RIM},
  glyph(icon, 'white', radius * 1.2),
];

/** The glyph tells what it is. The badge tells access, so that colour is never the only sign. */
function accessFace(icon: string, access: Access): Face {
  const badge = ACCESS_LOOKS[access];
  const tone = DISC_TONES[access];
  return {
    look: `${access} ${icon}`,
    sideDp: TARGET_DP,
    shapes: [
      ...disc(icon, tone, 17),
      {path: circle(8, 14, -14), fill: 'white', rim: {tone, widthDp: 1}},
      glyph(badge.icon, badge.tone, 11, 14, -14.25),
    ],
  };
}

export const facilityFace = (type: FacilityType, access: Access) =>
  accessFace(FACILITY_ICONS[type], access);

/** The door's glyph is kept for a door that is itself mapped as usable. Entrances are smaller, as they are so many. */
export function markerFace(
  facility: Pick<
    NamedFacility,
    'type' | 'access' | 'fromPlace' | 'placeCategory' | 'wayInNotAccessible'
  >,
): Face {
  const {type, fromPlace, placeCategory} = facility;
  const face = accessFace(
    fromPlace ? placeIcon(placeCategory) : FACILITY_ICONS[type],
    usableAccess(facility),
  );
  return type === 'entrance' ? {...face, scale: 0.8} : face;
}

/** For where a full-sized face would cover a route or a room. */
export const shrunk = (face: Face): Face => ({...face, scale: 0.7});

/** The count over the glyphs of what it holds. It is neutral, because it makes no claim about access. */
export function clusterFace(value: number, types: FacilityType[]): Face {
  const row: (keyof typeof CLUSTER_ICONS)[] =
    types.length > CLUSTER_GLYPHS
      ? [...types.slice(0, CLUSTER_GLYPHS - 1), 'more']
      : types;
  const width = row.length < CLUSTER_GLYPHS && value < 1000 ? 'narrow' : 'wide';
  return {
    look: `cluster ${width} ${row.join()}`,
    sideDp: TARGET_DP,
    shapes: [
      {path: CLUSTER_BOXES[width], fill: 'action', rim: WHITE_RIM},
      ...row.map((name, index) => {
        const x = (index - (row.length - 1) / 2) * CLUSTER_GLYPH_DP;
        return glyph(CLUSTER_ICONS[name], 'white', CLUSTER_GLYPH_DP, x, 8);
      }),
    ],
    count: {value, baseline: -2.5, sizeDp: 14, tone: 'white'},
  };
}

/** Paler and smaller than a group of toilets or lifts, which must stand out among them. */
export function entrancesFace(value: number): Face {
  const radius = value < 100 ? 12.5 : 16;
  return {
    look: `entrances ${radius}`,
    sideDp: TARGET_DP,
    shapes: [
      {
        path: circle(radius),
        fill: 'tint',
        rim: {tone: 'action', widthDp: 1.25},
      },
    ],
    count: {value, baseline: 4.5, sizeDp: 13, tone: 'deep'},
  };
}

/** A cluster as a count alone, small and pale enough to leave a route in sight. */
export function countFace(value: number): Face {
  const radius = value < 100 ? 11 : 16;
  return {
    look: `count ${radius}`,
    sideDp: TARGET_DP,
    shapes: [
      {
        path: circle(radius),
        fill: 'white',
        rim: {tone: 'outline', widthDp: 1.5},
      },
    ],
    count: {value, baseline: 4.25, sizeDp: 12, tone: 'muted'},
  };
}

/** A marker that belongs to no layer: a destination, stairs, a crossing. */
export const signFace = (icon: string, tone: Colour, radius: number): Face => ({
  look: `sign ${tone} ${radius} ${icon}`,
  sideDp: 2 * (radius + 3),
  shapes: disc(icon, tone, radius),
});

export const TURN_FACE: Face = {
  look: 'turn',
  sideDp: 14,
  shapes: [{path: circle(5), fill: 'white', rim: {tone: 'deep', widthDp: 2.5}}],
};

/** An arrow only where the heading is known. */
export const travellerFace = (hasHeading: boolean): Face => ({
  look: hasHeading ? 'arrow' : 'dot',
  sideDp: 40,
  shapes: [
    {path: circle(18), fill: 'brand', opacity: 0.16},
    {
      path: hasHeading ? 'M0 -14L10 11L0 6L-10 11Z' : circle(8),
      fill: 'brand',
      rim: {tone: 'white', widthDp: 2.5},
    },
  ],
});
