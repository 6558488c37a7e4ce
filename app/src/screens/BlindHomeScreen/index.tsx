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
import ResumeTrip from '@/components/guidance/ResumeTrip';
import Icon from '@/components/Icon';
import Page from '@/components/Page';
import WatchedBuses from '@/components/WatchedBuses';
import Words from '@/components/Words';
import {FACILITY_ICONS} from '@/constant/facilityIcons';
import {useCity} from '@/hooks/useCity';
import type {ScreenProps} from '@/navigation/screens';

type Navigation = ScreenProps<'Home'>['navigation'];

// prettier-ignore
const FUNCTIONS: {name: string; icon: string; open(to: Navigation): void}[] = [
  {name: 'Where am I', icon: mdiCrosshairsGps, open: to => to.navigate('WhereAmI')},
  {name: 'Radar', icon: mdiRadar, open: to => to.navigate('Radar')},
  {name: 'Search', icon: mdiMagnify, open: to => to.navigate('Search')},
  {name: 'Bus', icon: mdiBus, open: to => to.navigate('BusStops')},
  {name: 'Nearest toilet', icon: FACILITY_ICONS.toilet, open: to => to.navigate('RoutePreview', {nearest: 'toilet'})},
  {name: 'Favourites', icon: mdiStarOutline, open: to => to.navigate('Favourites')},
  {name: 'Settings', icon: mdiCogOutline, open: to => to.navigate('Settings')},
];

export default function BlindHomeScreen({navigation}: ScreenProps<'Home'>) {
  const {data: city} = useCity();
  return (
    <Page title={city?.name ?? 'Home'}>
      <ResumeTrip className="pb-2 pl-5 pr-2" />
      <WatchedBuses className="pb-2 pl-5 pr-2" />
      <View className="grow gap-2 px-5">
        {FUNCTIONS.map(({name, icon, open}) => (
          <Control
            key={name}
            role="button"
            label={name}
            onPress={() => open(navigation)}
            className="min-h-16 grow flex-row items-center gap-4 rounded-xl bg-tint px-4 py-2">
            <View className="rounded-full bg-action p-2.5">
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
