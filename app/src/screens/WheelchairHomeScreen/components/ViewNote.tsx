import {mdiClose} from '@mdi/js';
import {View} from 'react-native';

import {classes} from '@/components/classes';
import Control from '@/components/Control';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import {FLOATING} from '@/components/map/MapButtons';
import Words from '@/components/Words';
import {useTextScale} from '@/hooks/useTextScale';

export interface NoteAction {
  title: string;
  label?: string;
  onPress: () => void;
}

/** A note with more letters than this, at normal size, has its buttons underneath. */
const ONE_ROW_LETTERS = 60;

/** Something to know about the view, and what to do about it. */
export default function ViewNote({
  icon,
  text,
  action,
  onClose,
}: {
  icon: string;
  text: string;
  action?: NoteAction;
  onClose?: () => void;
}) {
  const letters = text.length + (action?.title.length ?? 0);
  const oneRow = letters * useTextScale() <= ONE_ROW_LETTERS;
  return (
    <View
      className={classes(
        'mb-1 mt-2 max-w-full self-center rounded-xl',
        oneRow && 'flex-row items-center',
        FLOATING,
      )}>
      <View className="shrink flex-row items-center gap-2 px-3 py-2">
        <Icon path={icon} size={20} tone="muted" />
        <Words variant="tag" className="shrink">
          {text}
        </Words>
      </View>
      {action && (
        <View className={classes('flex-row justify-end', !oneRow && '-mt-2')}>
          <Control
            role="button"
            label={action.label ?? action.title}
            onPress={action.onPress}
            className="shrink rounded-xl px-3">
            <Words variant="tag" tone="action">
              {action.title}
            </Words>
          </Control>
          {onClose && (
            <IconButton
              label="Close this note"
              icon={mdiClose}
              onPress={onClose}
            />
          )}
        </View>
      )}
    </View>
  );
}
