import {View} from 'react-native';

import {useTextScale} from '@/hooks/useTextScale';

import {classes} from '../classes';
import Icon from '../Icon';
import Words from '../Words';

const SURFACES = {go: 'bg-action', wait: 'bg-caution', done: 'bg-good'};
/** Large text fills the screen by itself, so from this size it takes a smaller style. */
const LARGE_TEXT_SCALE = 1.5;

/** What to do now: one stop for a screen reader. Not a live region, since guidance speaks it. */
export default function InstructionCard({
  icon,
  lead,
  text,
  look = 'go',
}: {
  icon: string;
  lead: string;
  text?: string;
  look?: keyof typeof SURFACES;
}) {
  const large = useTextScale() >= LARGE_TEXT_SCALE;
  return (
    <View
      accessible
      className={classes('gap-2 rounded-xl p-4', SURFACES[look])}>
      <View className="flex-row items-center gap-3">
        <Icon path={icon} tone="white" size={48} />
        <Words
          variant={large ? 'label' : 'display'}
          tone="white"
          className="flex-1">
          {lead}
        </Words>
      </View>
      {text !== undefined && (
        <Words variant={large ? 'heading' : 'title'} tone="white">
          {text}
        </Words>
      )}
    </View>
  );
}
