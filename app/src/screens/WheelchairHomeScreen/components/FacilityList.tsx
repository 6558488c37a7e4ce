import type {NamedFacility} from '@navmap/core';
import {View} from 'react-native';

import type {Camera} from '@/components/map/camera';
import {mapProblem} from '@/components/map/mapProblem';
import Notice from '@/components/Notice';
import Words from '@/components/Words';

import {useLargeText} from '../useLargeText';
import type {HomeMap} from '../useHomeMap';
import ListHeading from './ListHeading';
import ListRemarks from './ListRemarks';
import NearestFirst from './NearestFirst';
import ViewNotes from './ViewNotes';

/** The map's facilities and those just beside it, nearest first. It stands alone, because screen readers miss markers. */
export default function FacilityList({
  home,
  camera,
  onOpen,
}: {
  home: HomeMap;
  camera: Camera;
  onOpen: (facility: NamedFacility) => void;
}) {
  const {around} = home;
  const noMap = mapProblem();
  // In large text these would push every row off the first screen.
  const asideLast = useLargeText();
  const aside = (
    <>
      <ListRemarks around={around} />
      {noMap && <Notice text={noMap} />}
    </>
  );
  return (
    <NearestFirst
      facilities={around.facilities}
      from={around.origin ?? camera.centre}
      heightDp={home.size.height}
      onOpen={onOpen}
      header={
        <View className="gap-1 pb-1 pt-2">
          <ViewNotes home={home} view={around} />
          <ListHeading around={around} />
          {!asideLast && aside}
        </View>
      }
      footer={
        <View className="gap-1 pt-4">
          {asideLast && aside}
          {/* Not CityCredit: a switch can mount the footer, which would then ask the server again. */}
          <Words variant="small" tone="muted">
            {home.city.data?.attribution}
          </Words>
        </View>
      }
    />
  );
}
