import {View} from 'react-native';

import Icon from '@/components/Icon';
import Words from '@/components/Words';

export default function Finding({icon, text}: {icon: string; text: string}) {
  return (
    <View accessible className="gap-3 border-b border-hairline py-5">
      <View className="self-start rounded-full bg-tint p-2">
        <Icon path={icon} tone="deep" />
      </View>
      <Words variant="display">{text}</Words>
    </View>
  );
}
