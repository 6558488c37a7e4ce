import {colour, TARGET_DP} from '@/constant/theme';
import tokens from '@/constant/tokens.json';

import {Circle, Svg, Text} from './shapes';

/** A cluster as a count alone, small and pale enough to leave a route in sight. */
export default function CountFace({count}: {count: number}) {
  return (
    <Svg aria-hidden width={TARGET_DP} height={TARGET_DP}>
      <Circle
        cx={24}
        cy={24}
        r={count < 100 ? 11 : 16}
        fill={colour.white}
        stroke={colour.outline}
        strokeWidth={1.5}
      />
      <Text
        x={24}
        y={28.25}
        textAnchor="middle"
        fontFamily={tokens.font.bold}
        fontSize={12}
        fill={colour.muted}>
        {count}
      </Text>
    </Svg>
  );
}
