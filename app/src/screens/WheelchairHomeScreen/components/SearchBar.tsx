import {mdiFormatListBulleted, mdiMagnify, mdiMapOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';

import Control from '@/components/Control';
import Icon from '@/components/Icon';
import Words from '@/components/Words';

import Menu from './Menu';

/** With no `onSwitch` there is no map to switch to. */
export default memo(function SearchBar({
  asList,
  onSwitch,
}: {
  asList: boolean;
  onSwitch?: () => void;
}) {
  const navigation = useNavigation();
  const other = asList ? 'Map' : 'List';
  return (
    <View className="flex-row items-center gap-1 px-1">
      {onSwitch ? (
        <Control
          role="button"
          label={`${other} view`}
          onPress={onSwitch}
          className="min-w-14 items-center rounded-lg px-1">
          <Icon path={asList ? mdiMapOutline : mdiFormatListBulleted} />
          <Words variant="tag">{other}</Words>
        </Control>
      ) : (
        <View className="w-1" />
      )}
      <Control
        role="button"
        label="Search"
        onPress={() => navigation.navigate('Search')}
        className="flex-1 flex-row items-center justify-start gap-2 rounded-lg bg-field px-3">
        <Icon path={mdiMagnify} tone="muted" />
        <Words tone="muted">Search</Words>
      </Control>
      <Menu />
    </View>
  );
});
