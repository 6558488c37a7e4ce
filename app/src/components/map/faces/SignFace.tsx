import type {Colour} from '@/constant/theme';

import Disc from './Disc';
import {Svg} from './shapes';

/** A marker that belongs to no layer: a destination, stairs, a crossing. */
export default function SignFace({
  icon,
  tone,
  radius,
}: {
  icon: string;
  tone: Colour;
  radius: number;
}) {
  const middle = radius + 3;
  return (
    <Svg aria-hidden width={middle * 2} height={middle * 2}>
      <Disc middle={middle} radius={radius} tone={tone} icon={icon} />
    </Svg>
  );
}
