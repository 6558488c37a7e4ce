import {colour} from '@/constant/theme';

import {Path} from '../../shapes';
import type {Shape} from './drawing';

export default function ShapeView({path, fill, opacity, rim, place}: Shape) {
  return (
    <Path
      d={path}
      fill={colour[fill]}
      fillOpacity={opacity}
      stroke={rim && colour[rim.tone]}
      strokeWidth={rim?.widthDp}
      strokeLinejoin={rim && 'round'}
      transform={
        place && `translate(${place.x} ${place.y}) scale(${place.scale})`
      }
    />
  );
}
