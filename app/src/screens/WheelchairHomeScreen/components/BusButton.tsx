import {mdiBus} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import PillButton from './PillButton';

export default memo(function BusButton() {
  const navigation = useNavigation();
  return (
    <PillButton
      title="Bus"
      icon={mdiBus}
      onPress={() => navigation.navigate('BusStops')}
    />
  );
});
