import {mdiChevronRight} from '@mdi/js';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {classes} from './classes';
import Control from './Control';
import Icon from './Icon';
import Words from './Words';

const STRUCK = {textDecorationLine: 'line-through'} as const;

/** One line of a list, and one stop for a screen reader. With `onPress` it opens something. */
export default function Row({
  title,
  detail,
  label,
  leading,
  struck,
  className,
  onPress,
  children,
}: {
  title: string;
  detail?: string;
  /** Needed where `children` or `leading` say more than the title and the detail. */
  label?: string;
  leading?: ReactNode;
  /** The title is crossed out. */
  struck?: boolean;
  className?: string;
  onPress?: () => void;
  children?: ReactNode;
}) {
  const frame = classes(
    'min-h-14 flex-row items-center gap-3 border-b border-hairline py-3',
    className,
  );
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-1">
        <Words variant="label" style={struck && STRUCK}>
          {title}
        </Words>
        {detail ? (
          <Words variant="small" tone="muted">
            {detail}
          </Words>
        ) : null}
        {children}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible className={frame}>
        {content}
      </View>
    );
  }
  return (
    <Control
      role="button"
      label={label ?? [title, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      className={frame}>
      {content}
      <Icon path={mdiChevronRight} tone="outline" />
    </Control>
  );
}
