import {memo} from 'react';

import {type Colour, colour} from '@/constant/theme';

import {Path, Svg} from './shapes';

const RIGID = {flexShrink: 0};

/** Decoration only: whatever it means is also in words. `path` comes from `@mdi/js`. */
export default memo(function Icon({
  path,
  size = 24,
  tone = 'ink',
}: {
  path: string;
  size?: number;
  tone?: Colour;
}) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={RIGID}>
      <Path d={path} fill={colour[tone]} />
    </Svg>
  );
});
