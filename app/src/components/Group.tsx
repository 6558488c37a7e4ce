import {View, type ViewProps} from 'react-native';

/** Controls under one name. Fabric would flatten a plain view, and the name with it. */
export default function Group({
  label,
  role = 'group',
  ...rest
}: ViewProps & {label: string; role?: 'group' | 'radiogroup'}) {
  return <View {...rest} role={role} aria-label={label} collapsable={false} />;
}
