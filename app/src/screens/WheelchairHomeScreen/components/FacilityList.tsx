import {
  capitalised,
  countInView,
  distanceM,
  hiddenWords,
  type NamedFacility,
  undrawnWords,
} from '@navmap/core';
import {useMemo} from 'react';
import {FlatList, View} from 'react-native';

import CityCredit from '@/components/CityCredit';
import Heading from '@/components/Heading';
import type {Camera} from '@/components/map/camera';
import FacilityRow from '@/components/map/FacilityRow';
import MapButtons from '@/components/map/MapButtons';
import {mapProblem} from '@/components/map/mapProblem';
import Notice from '@/components/Notice';
import Words from '@/components/Words';

import type {HomeMap} from '../useHomeMap';
import BusButton from './BusButton';
import ViewNotes from './ViewNotes';

/** The map's facilities, nearest first. It stands alone, because screen readers miss markers. */
export default function FacilityList({
  home,
  camera,
  onOpen,
}: {
  home: HomeMap;
  camera: Camera;
  onOpen: (facility: NamedFacility) => void;
}) {
  const {shown, hidden, undrawn, coverage} = home.view;
  const from = home.traveller ?? camera.centre;
  const rows = useMemo(
    () =>
      shown
        .map(facility => ({facility, distanceM: distanceM(from, facility)}))
        .sort((a, b) => a.distanceM - b.distanceM),
    [shown, from],
  );
  const noMap = mapProblem();
  const remarks = [
    rows.length > 0 &&
      (home.traveller
        ? 'Nearest to you first'
        : 'Distances are from the middle of the map, not from you'),
    rows.length > 0 && hiddenWords(hidden, coverage),
    undrawnWords(undrawn, coverage),
  ].filter(remark => typeof remark === 'string');

  return (
    <>
      {/* Not FlashList: it reuses rows, so a screen reader would meet them out of order. */}
      <FlatList
        data={rows}
        keyExtractor={row => row.facility.id}
        renderItem={({item}) => <FacilityRow {...item} onOpen={onOpen} />}
        windowSize={3}
        tabIndex={0}
        contentContainerClassName="px-5"
        ListHeaderComponent={
          <View className="gap-2 pb-1 pt-3">
            {noMap && <Notice text={noMap} />}
            <ViewNotes home={home} />
            <View>
              {rows.length > 0 && (
                <Heading>
                  {capitalised(countInView(rows.length, coverage))}
                </Heading>
              )}
              {remarks.map(remark => (
                <Words key={remark} variant="small" tone="muted">
                  {remark}
                </Words>
              ))}
            </View>
          </View>
        }
        ListFooterComponent={
          <View className="py-4">
            <CityCredit />
          </View>
        }
      />
      <View className="flex-row items-center gap-2 border-t border-hairline px-3 py-2">
        <BusButton />
        <View className="flex-1" />
        <MapButtons
          zoom={camera.zoom}
          onZoom={home.zoomTo}
          onRest={home.rest}
        />
      </View>
    </>
  );
}
