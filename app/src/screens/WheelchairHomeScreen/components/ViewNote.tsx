import {mdiClose} from '@mdi/js';
import {View} from 'react-native';

import {classes} from '@/components/classes';
import Control from '@/components/Control';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import {FLOATING} from '@/components/map/MapButtons';
import Words from '@/components/Words';

export interface NoteAction {
  title: string;
  label?: string;
  onPress: () => void;
}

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
  return (
    <View
      className={classes(
        'mb-1 mt-2 max-w-full flex-row flex-wrap items-center justify-end self-center rounded-xl',
        FLOATING,
      )}>
      <View className="shrink grow flex-row items-center gap-2 px-3 py-2">
        <Icon path={icon} size={20} tone="muted" />
        <Words variant="tag" className="shrink">
          {text}
        </Words>
      </View>
      {action && (
        <Control
          role="button"
          label={action.label ?? action.title}
          onPress={action.onPress}
          className="max-w-full rounded-xl px-3">
          <Words variant="tag" tone="action">
            {action.title}
          </Words>
        </Control>
      )}
      {onClose && (
        <IconButton label="Close this note" icon={mdiClose} onPress={onClose} />
      )}
    </View>
  );
}
