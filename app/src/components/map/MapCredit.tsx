import {memo} from 'react';
import {Text, View} from 'react-native';

import {colour, textStyle} from '@/constant/theme';
import {useCity} from '@/hooks/useCity';

/** Small at any text size, as it lies on the map. Settings has the same credit at full size. */
const CREDIT_SCALE = 0.8;

/** On the right, which leaves Google's logo clear. */
export default memo(function MapCredit() {
  const {data: city} = useCity();
  return city ? (
    <View className="pointer-events-none absolute bottom-0 right-0 max-w-[78%] rounded-tl-lg bg-white px-1.5">
      <Text
        allowFontScaling={false}
        style={[textStyle('small', CREDIT_SCALE), {color: colour.muted}]}>
        {city.attribution}
      </Text>
    </View>
  ) : null;
});
