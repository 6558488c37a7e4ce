import {View} from 'react-native';

import {useTextScale} from '@/hooks/useTextScale';

import Icon from './Icon';

/** Past this, the words need the room. */
const LARGEST_TEXT_SCALE = 1.5;

export default function RowIcon({path}: {path: string}) {
  return useTextScale() > LARGEST_TEXT_SCALE ? null : (
    <View className="self-start rounded-full bg-field p-2">
      <Icon path={path} tone="muted" />
    </View>
  );
}
