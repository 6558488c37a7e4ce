import {type ReactNode, type Ref, useMemo} from 'react';
import {View} from 'react-native';

import {classes} from '@/components/classes';
import Control from '@/components/Control';
import Words from '@/components/Words';

/** The whole row is the switch. A real Switch inside it would be a second focus stop. */
export default function SwitchRow({
  title,
  detail,
  label = title,
  leading,
  on,
  onTurn,
  ref,
}: {
  title: string;
  detail?: string;
  label?: string;
  leading?: ReactNode;
  on: boolean;
  onTurn: (on: boolean) => void;
  ref?: Ref<View>;
}) {
  // All on and All off turn a dozen rows at once.
  const words = useMemo(
    () => (
      <View aria-hidden className="flex-1">
        <Words variant="label">{title}</Words>
        {detail ? (
          <Words variant="small" tone="muted">
            {detail}
          </Words>
        ) : null}
      </View>
    ),
    [title, detail],
  );
  return (
    <Control
      ref={ref}
      role="switch"
      label={label}
      hint={label === title ? detail : undefined}
      checked={on}
      onPress={() => onTurn(!on)}
      className="min-h-16 flex-row items-center gap-3 border-b border-hairline py-2">
      {leading}
      {words}
      <View aria-hidden className="w-12">
        <View
          className={classes(
            'rounded-full border-2 p-0.5',
            on ? 'items-end border-action bg-action' : 'border-outline',
          )}>
          <View
            className={classes(
              'h-5 w-5 rounded-full',
              on ? 'bg-white' : 'bg-outline',
            )}
          />
        </View>
        <Words
          variant="caption"
          tone={on ? 'deep' : 'muted'}
          className="text-center">
          {on ? 'On' : 'Off'}
        </Words>
      </View>
    </Control>
  );
}
