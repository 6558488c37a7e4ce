import type {ReactNode} from 'react';
import {View} from 'react-native';

import Heading from './Heading';
import Icon from './Icon';
import Words from './Words';

/** Says why there is nothing to show. Its children are what to do next. */
export default function EmptyState({
  icon,
  title,
  text,
  children,
}: {
  icon: string;
  title: string;
  text?: string;
  children?: ReactNode;
}) {
  return (
    <View className="gap-3 px-5 py-10">
      <View className="self-center rounded-full bg-field p-4">
        <Icon path={icon} size={32} tone="muted" />
      </View>
      <Heading className="text-center">{title}</Heading>
      {text ? (
        <Words tone="muted" className="text-center">
          {text}
        </Words>
      ) : null}
      {children}
    </View>
  );
}
