import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import {View} from 'react-native';

import {classes} from './classes';
import Icon from './Icon';
import Words from './Words';

const KINDS = {
  info: {icon: mdiInformationOutline, tone: 'deep', surface: 'bg-tint'},
  done: {icon: mdiCheckCircleOutline, tone: 'good', surface: 'bg-good-tint'},
  caution: {icon: mdiAlertOutline, tone: 'caution', surface: 'bg-caution-tint'},
  error: {icon: mdiAlertCircleOutline, tone: 'bad', surface: 'bg-bad-tint'},
} as const;

/** It is not a live region: what must be heard goes through `useSpoken`, so that only one voice says it. */
export default function Notice({
  text,
  kind = 'info',
  className,
}: {
  text: string;
  kind?: keyof typeof KINDS;
  className?: string;
}) {
  const {icon, tone, surface} = KINDS[kind];
  return (
    <View
      accessible
      className={classes(
        'flex-row items-center gap-2 rounded-lg px-3 py-2',
        surface,
        className,
      )}>
      <Icon path={icon} tone={tone} size={20} />
      <Words variant="tag" tone={tone} className="flex-1">
        {text}
      </Words>
    </View>
  );
}
