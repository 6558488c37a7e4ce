import {mdiDotsHorizontal} from '@mdi/js';
import type {FacilityType} from '@navmap/core';

import {FACILITY_ICONS} from '@/constant/facilityIcons';
import {colour, TARGET_DP} from '@/constant/theme';
import tokens from '@/constant/tokens.json';

import Glyph from './Glyph';
import {Rect, Text, Svg} from './shapes';

const GLYPHS = 3;
const GLYPH_DP = 12;

/** The count over the glyphs of what it holds. It is neutral, because it makes no claim about access. */
export default function ClusterFace({
  count,
  types,
}: {
  count: number;
  types: FacilityType[];
}) {
  const icons = types.map(type => FACILITY_ICONS[type]);
  const glyphs =
    icons.length > GLYPHS
      ? [...icons.slice(0, GLYPHS - 1), mdiDotsHorizontal]
      : icons;
  const width = glyphs.length < GLYPHS && count < 1000 ? 40 : 46;
  return (
    <Svg aria-hidden width={TARGET_DP} height={TARGET_DP}>
      <Rect
        x={(TARGET_DP - width) / 2}
        y={4}
        width={width}
        height={40}
        rx={14}
        fill={colour.action}
        stroke={colour.white}
        strokeWidth={2}
      />
      <Text
        x={24}
        y={21.5}
        textAnchor="middle"
        fontFamily={tokens.font.bold}
        fontSize={14}
        fill={colour.white}>
        {count}
      </Text>
      {glyphs.map((path, index) => (
        <Glyph
          key={index}
          path={path}
          x={24 + (index - (glyphs.length - 1) / 2) * GLYPH_DP}
          y={32}
          size={GLYPH_DP}
          tone="white"
        />
      ))}
    </Svg>
  );
}
