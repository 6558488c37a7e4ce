import {mdiCheck} from '@mdi/js';

import {classes} from '@/components/classes';
import Control from '@/components/Control';
import Group from '@/components/Group';
import Icon from '@/components/Icon';
import Words from '@/components/Words';

import type {Floor} from '../floorContents';

export default function FloorPicker({
  floors,
  chosen,
  onChoose,
}: {
  floors: Floor[];
  chosen: Floor;
  onChoose: (level: number) => void;
}) {
  return (
    <Group
      role="radiogroup"
      label="Floor"
      className="flex-row flex-wrap gap-2 px-5 pt-3">
      {floors.map(({level, name}) => {
        const checked = level === chosen.level;
        return (
          <Control
            key={level}
            role="radio"
            label={name}
            checked={checked}
            onPress={() => onChoose(level)}
            className={classes(
              'max-w-full flex-row items-center gap-1 rounded-full border px-4',
              checked ? 'border-brand bg-tint' : 'border-hairline',
            )}>
            {checked && <Icon path={mdiCheck} size={18} tone="deep" />}
            <Words
              variant="tag"
              tone={checked ? 'deep' : 'ink'}
              className="shrink">
              {name}
            </Words>
          </Control>
        );
      })}
    </Group>
  );
}
