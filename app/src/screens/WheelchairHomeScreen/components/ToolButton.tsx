import Control from '@/components/Control';
import Icon from '@/components/Icon';
import Words from '@/components/Words';

export default function ToolButton({
  title,
  label = title,
  icon,
  onPress,
}: {
  title: string;
  label?: string;
  icon: string;
  onPress: () => void;
}) {
  return (
    <Control
      role="button"
      label={label}
      onPress={onPress}
      className="shrink grow items-center rounded-xl">
      <Icon path={icon} tone="action" />
      <Words variant="caption" className="text-center">
        {title}
      </Words>
    </Control>
  );
}
