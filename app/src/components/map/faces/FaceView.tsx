import type {ViewStyle} from 'react-native';

import {colour} from '@/constant/theme';

import {Svg, Text} from '../../shapes';
import {COUNT_FONT, type Face} from './drawing';
import ShapeView from './ShapeView';

export default function FaceView({
  face: {sideDp, scale = 1, shapes, count},
  style,
}: {
  face: Face;
  style?: ViewStyle;
}) {
  const side = sideDp / scale;
  return (
    <Svg
      aria-hidden
      style={style}
      width={sideDp}
      height={sideDp}
      viewBox={`${-side / 2} ${-side / 2} ${side} ${side}`}>
      {shapes.map((shape, index) => (
        <ShapeView key={index} {...shape} />
      ))}
      {count && (
        <Text
          y={count.baseline}
          textAnchor="middle"
          fontFamily={COUNT_FONT}
          fontSize={count.sizeDp}
          fill={colour[count.tone]}>
          {count.value}
        </Text>
      )}
    </Svg>
  );
}
