import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {type Colour, colour} from '@/constant/theme';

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
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={colour[tone]} />
      </Svg>
    </View>
  );
});
