import {
  mdiBus,
  mdiCogOutline,
  mdiCrosshairsGps,
  mdiMagnify,
  mdiRadar,
  mdiStarOutline,
} from '@mdi/js';
import {View} from 'react-native';

import CityCredit from '@/components/CityCredit';
import Control from '@/components/Control';
import Icon from '@/components/Icon';
import Page from '@/components/Page';
import Words from '@/components/Words';
import {useCity} from '@/hooks/useCity';
import type {ScreenProps} from '@/navigation/screens';

const FUNCTIONS = [
  {screen: 'WhereAmI', name: 'Where am I', icon: mdiCrosshairsGps},
  {screen: 'Radar', name: 'Radar', icon: mdiRadar},
  {screen: 'Search', name: 'Search', icon: mdiMagnify},
  {screen: 'BusStops', name: 'Bus', icon: mdiBus},
  {screen: 'Favourites', name: 'Favourites', icon: mdiStarOutline},
  {screen: 'Settings', name: 'Settings', icon: mdiCogOutline},
] as const;

export default function BlindHomeScreen({navigation}: ScreenProps<'Home'>) {
  const {data: city} = useCity();
  return (
    <Page title={city?.name ?? 'Home'}>
      <View className="grow gap-3 px-5">
        {FUNCTIONS.map(({screen, name, icon}) => (
          <Control
            key={screen}
            role="button"
            label={name}
            onPress={() => navigation.navigate(screen)}
            className="min-h-20 grow flex-row items-center gap-4 rounded-xl bg-tint px-4 py-3">
            <View className="rounded-full bg-action p-3">
              <Icon path={icon} size={28} tone="white" />
            </View>
            <Words variant="title" className="flex-1">
              {name}
            </Words>
          </Control>
        ))}
        <CityCredit />
      </View>
    </Page>
  );
}
