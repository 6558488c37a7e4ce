import {type Colour, colour} from '@/constant/theme';
import {memo} from 'react';

import {Path} from './shapes';

/** An icon inside a drawing, centred on `x`, `y`. */
export default memo(function Glyph({
  path,
  x,
  y,
  size,
  tone,
}: {
  path: string;
  x: number;
  y: number;
  size: number;
  tone: Colour;
}) {
  return (
    <Path
      d={path}
      fill={colour[tone]}
      transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / 24})`}
    />
  );
});
