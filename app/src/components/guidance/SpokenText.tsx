import {mdiVolumeHigh} from '@mdi/js';
import {View} from 'react-native';

import Icon from '../Icon';
import Words from '../Words';

/** Speech as text, for those who cannot hear it over the street. */
export default function SpokenText({text}: {text: string}) {
  return (
    <View
      accessible
      className="flex-row items-start gap-2 rounded-lg bg-field px-3 py-2">
      <View className="pt-0.5">
        <Icon path={mdiVolumeHigh} tone="muted" size={20} />
      </View>
      <Words tone="muted" className="flex-1">{`“${text}”`}</Words>
    </View>
  );
}
