import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import Words from './Words';

export default function Loading({label}: {label: string}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="items-center gap-3 px-5 py-10">
      <View aria-hidden>
        <ActivityIndicator size={32} />
      </View>
      <Words tone="muted" className="text-center">
        {label}
      </Words>
    </View>
  );
}
