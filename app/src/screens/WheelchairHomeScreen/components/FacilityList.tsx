import type {NamedFacility} from '@navmap/core';
import {View} from 'react-native';

import type {Camera} from '@/components/map/camera';
import MapButtons from '@/components/map/MapButtons';
import {mapProblem} from '@/components/map/mapProblem';
import Notice from '@/components/Notice';
import Words from '@/components/Words';

import type {HomeMap} from '../useHomeMap';
import BusButton from './BusButton';
import ListSummary from './ListSummary';
import NearestFirst from './NearestFirst';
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
  const noMap = mapProblem();
  return (
    <>
      <NearestFirst
        facilities={home.view.facilities}
        from={home.traveller ?? camera.centre}
        onOpen={onOpen}
        header={
          <View className="gap-2 pb-1 pt-3">
            {noMap && <Notice text={noMap} />}
            <ViewNotes home={home} />
            <ListSummary home={home} />
          </View>
        }
        footer={
          // Not CityCredit: a switch can mount the footer, which would then ask the server again.
          <Words variant="small" tone="muted" className="pt-4">
            {home.city.data?.attribution}
          </Words>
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
