import {classes} from '@/components/classes';
import Control from '@/components/Control';
import Icon from '@/components/Icon';
import {FLOATING} from '@/components/map/MapButtons';
import Words from '@/components/Words';

export default function PillButton({
  title,
  icon,
  onPress,
}: {
  title: string;
  icon: string;
  onPress: () => void;
}) {
  return (
    <Control
      role="button"
      label={title}
      onPress={onPress}
      className={classes(
        'flex-row items-center gap-1.5 rounded-full pl-3 pr-4',
        FLOATING,
      )}>
      <Icon path={icon} tone="action" size={22} />
      <Words variant="tag">{title}</Words>
    </Control>
  );
}
