import type {ReactNode} from 'react';
import {View} from 'react-native';

/** Buttons side by side, which wrap where large text leaves no room. Give each `grow`. */
export default function ButtonRow({children}: {children: ReactNode}) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
