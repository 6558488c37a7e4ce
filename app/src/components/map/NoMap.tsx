import {View} from 'react-native';

import Notice from '../Notice';

export default function NoMap({reason}: {reason: string}) {
  return (
    <View className="flex-1 justify-center px-5">
      <Notice text={reason} />
    </View>
  );
}
