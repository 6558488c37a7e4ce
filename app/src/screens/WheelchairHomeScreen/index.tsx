import type {NamedFacility} from '@navmap/core';
import {useCallback, useState} from 'react';
import {View} from 'react-native';

import Failure from '@/components/Failure';
import ResumeTrip from '@/components/guidance/ResumeTrip';
import Loading from '@/components/Loading';
import {mapProblem} from '@/components/map/mapProblem';
import Page from '@/components/Page';
import WatchedBuses from '@/components/WatchedBuses';
import type {ScreenProps} from '@/navigation/screens';

import FacilityList from './components/FacilityList';
import FacilityMap from './components/FacilityMap';
import LayerChips from './components/LayerChips';
import SearchBar from './components/SearchBar';
import Toolbar from './components/Toolbar';
import {useHomeMap} from './useHomeMap';

export default function WheelchairHomeScreen({
  navigation,
}: ScreenProps<'Home'>) {
  const home = useHomeMap();
  const {camera, city} = home;
  const hasMap = mapProblem() === null;
  const [asList, setAsList] = useState(!hasMap);
  const switchView = useCallback(() => setAsList(was => !was), []);
  const open = useCallback(
    ({placeId, id, fromPlace}: NamedFacility) =>
      navigation.navigate(
        'PlaceDetail',
        fromPlace ? {placeId} : {placeId, facilityId: id},
      ),
    [navigation],
  );
  const Facilities = asList ? FacilityList : FacilityMap;

  return (
    <Page
      title="Home"
      scroll={false}
      header={
        <View className="gap-2 border-b border-hairline py-2">
          <SearchBar
            asList={asList}
            onSwitch={hasMap ? switchView : undefined}
          />
          <LayerChips view={asList ? home.around : home.view} />
        </View>
      }>
      <ResumeTrip className="py-2 pl-3 pr-1" />
      <WatchedBuses className="py-2 pl-3 pr-1" />
      <View className="flex-1" onLayout={home.onLayout}>
        {camera ? (
          <Facilities home={home} camera={camera} onOpen={open} />
        ) : city.error ? (
          <Failure error={city.error} onRetry={city.refetch} />
        ) : (
          <Loading label="Loading the map" />
        )}
      </View>
      <Toolbar zoom={camera?.zoom} onZoom={home.zoomTo} onRest={home.rest} />
    </Page>
  );
}
