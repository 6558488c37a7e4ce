import type {ComponentProps} from 'react';

import {classes} from '@/components/classes';
import Control from '@/components/Control';
import Icon from '@/components/Icon';
import Words from '@/components/Words';

const LOOKS = {
  plain: {surface: 'border-hairline', iconTone: 'ink', tone: 'ink'},
  chosen: {surface: 'border-brand bg-tint', iconTone: 'deep', tone: 'deep'},
  suggested: {
    surface: 'border-field bg-field',
    iconTone: 'action',
    tone: 'ink',
  },
} as const;

/** Not Paper's Chip, which gives every role the state `selected`, and cuts large text to one line. */
export default function Chip({
  title,
  icon,
  look,
  ...control
}: ComponentProps<typeof Control> & {
  title: string;
  icon: string;
  look: keyof typeof LOOKS;
}) {
  const {surface, iconTone, tone} = LOOKS[look];
  return (
    <Control
      {...control}
      className={classes(
        'max-w-full flex-row items-center gap-1 rounded-full border px-2.5',
        surface,
      )}>
      <Icon path={icon} size={18} tone={iconTone} />
      <Words variant="tag" tone={tone} className="shrink">
        {title}
      </Words>
    </Control>
  );
}
