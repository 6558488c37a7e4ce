import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

import Heading from './Heading';

export default function Section({
  title,
  onLayout,
  children,
}: Pick<ViewProps, 'onLayout'> & {title: string; children: ReactNode}) {
  return (
    <View className="px-5 pt-6" onLayout={onLayout}>
      <Heading className="pb-2">{title}</Heading>
      {children}
    </View>
  );
}
