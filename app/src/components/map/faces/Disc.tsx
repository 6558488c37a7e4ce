import {type Colour, colour} from '@/constant/theme';

import Glyph from './Glyph';
import {Circle} from './shapes';

/** The round marker: a white glyph, a white rim and a soft shadow, centred on `middle`. */
export default function Disc({
  middle,
  radius,
  tone,
  icon,
}: {
  middle: number;
  radius: number;
  tone: Colour;
  icon: string;
}) {
  return (
    <>
      <Circle
        cx={middle}
        cy={middle + 1}
        r={radius + 2}
        fill={colour.ink}
        fillOpacity={0.16}
      />
      <Circle
        cx={middle}
        cy={middle}
        r={radius}
        fill={colour[tone]}
        stroke={colour.white}
        strokeWidth={2}
      />
      <Glyph
        path={icon}
        x={middle}
        y={middle}
        size={radius * 1.2}
        tone="white"
      />
    </>
  );
}
