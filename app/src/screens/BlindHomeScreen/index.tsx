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
import type {ScreenProps} from '@/navigation/screens';

const FUNCTIONS = [
  {
    screen: 'WhereAmI',
    name: 'Where am I',
    summary: 'Your address and the way you face',
    icon: mdiCrosshairsGps,
  },
  {
    screen: 'Radar',
    name: 'Radar',
    summary: 'What is around you',
    icon: mdiRadar,
  },
  {
    screen: 'Search',
    name: 'Search',
    summary: 'Find a place and go to its door',
    icon: mdiMagnify,
  },
  {
    screen: 'BusStops',
    name: 'Bus',
    summary: 'Stops nearby and their arrivals',
    icon: mdiBus,
  },
  {
    screen: 'Favourites',
    name: 'Favourites',
    summary: 'Places you have saved',
    icon: mdiStarOutline,
  },
  {
    screen: 'Settings',
    name: 'Settings',
    summary: 'Layers, speech and help',
    icon: mdiCogOutline,
  },
] as const;

export default function BlindHomeScreen({navigation}: ScreenProps<'Home'>) {
  return (
    <Page title="Home">
      <View className="grow gap-3 px-5">
        {FUNCTIONS.map(({screen, name, summary, icon}) => (
          <Control
            key={screen}
            role="button"
            label={name}
            hint={summary}
            onPress={() => navigation.navigate(screen)}
            className="min-h-20 grow flex-row items-center gap-4 rounded-xl bg-tint px-4 py-3">
            <View className="rounded-full bg-action p-3">
              <Icon path={icon} size={28} tone="white" />
            </View>
            <View className="flex-1">
              <Words variant="title">{name}</Words>
              <Words variant="small" tone="muted">
                {summary}
              </Words>
            </View>
          </Control>
        ))}
        <CityCredit />
      </View>
    </Page>
  );
}
