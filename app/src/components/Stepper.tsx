import {mdiMinus, mdiPlus} from '@mdi/js';
import {View} from 'react-native';

import type {SettingRange} from '@/atoms/settings';
import {useDevice} from '@/device/useDevice';
import {useEdition} from '@/hooks/useEdition';

import IconButton from './IconButton';
import Words from './Words';

export const percent = (value: number) => `${Math.round(value * 100)}%`;

/** Two buttons rather than a slider, which is hard to drag with a tremor or without sight. */
export default function Stepper({
  name,
  value: stored,
  range: {min, max, step},
  words,
  alwaysSpoken = false,
  onChange,
}: {
  name: string;
  value: number;
  range: Omit<SettingRange, 'initial'>;
  words: (value: number) => string;
  alwaysSpoken?: boolean;
  onChange: (value: number) => void;
}) {
  const {speaker} = useDevice();
  const spoken = useEdition() === 'blind' || alwaysSpoken;
  const value = Math.max(min, stored);
  const change = (steps: number) => {
    // From between two marks, as 8.3 is, to the next mark that way.
    const mark = (steps > 0 ? Math.floor : Math.ceil)(value / step) + steps;
    const next = Math.max(min, Math.min(max, mark * step));
    onChange(next);
    if (spoken) {
      speaker.cancel('setting');
      speaker.say({
        text: `${name} ${words(next)}`,
        priority: 'info',
        topic: 'setting',
      });
    }
  };
  // At a limit the button stays enabled, since disabling it would throw the focus off.
  const button = (
    verb: string,
    icon: string,
    steps: number,
    atLimit: boolean,
  ) => (
    <IconButton
      label={`${verb} ${name.toLowerCase()}${atLimit ? ', at its limit' : ''}`}
      icon={icon}
      tone={atLimit ? 'outline' : 'deep'}
      className={atLimit ? 'bg-field' : 'bg-tint'}
      onPress={() => change(steps)}
    />
  );
  return (
    <View className="flex-row flex-wrap items-start justify-between gap-2 border-b border-hairline py-3">
      <View accessible className="shrink">
        <Words variant="label">{name}</Words>
        <Words tone="muted">{words(value)}</Words>
      </View>
      <View className="ml-auto flex-row gap-2">
        {button('Decrease', mdiMinus, -1, value <= min)}
        {button('Increase', mdiPlus, 1, value >= max)}
      </View>
    </View>
  );
}
