import type {Access, FacilityType} from '@navmap/core';
import {memo} from 'react';

import {FACILITY_ICONS} from '@/constant/facilityIcons';
import {colour, TARGET_DP} from '@/constant/theme';

import {ACCESS_LOOKS} from '../../AccessBadge';
import Disc from './Disc';
import Glyph from './Glyph';
import {Circle, Svg} from './shapes';

const DISC_TONES = {
  yes: 'good-mark',
  limited: 'caution-mark',
  no: 'bad',
  unknown: 'outline',
} as const;

/** The glyph tells the layer. The badge tells access, so that colour is never the only sign. */
export default memo(function FacilityFace({
  type,
  access,
  small = false,
}: {
  type: FacilityType;
  access: Access;
  /** Drawn smaller, in a target of the same size. */
  small?: boolean;
}) {
  const {icon, tone} = ACCESS_LOOKS[access];
  return (
    <Svg
      aria-hidden
      width={TARGET_DP}
      height={TARGET_DP}
      viewBox={small ? '-10 -10 68 68' : undefined}>
      <Disc
        middle={24}
        radius={17}
        tone={DISC_TONES[access]}
        icon={FACILITY_ICONS[type]}
      />
      <Circle
        cx={38}
        cy={10}
        r={8}
        fill={colour.white}
        stroke={colour[DISC_TONES[access]]}
      />
      <Glyph path={icon} x={38} y={9.75} size={11} tone={tone} />
    </Svg>
  );
});
