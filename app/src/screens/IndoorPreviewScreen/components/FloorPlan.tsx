import type {Facility} from '@navmap/core';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {facilityFace, shrunk} from '@/components/map/faces/faces';
import FaceView from '@/components/map/faces/FaceView';
import Words from '@/components/Words';
import {TARGET_DP} from '@/constant/theme';

import type {Floor} from '../floorContents';
import {layOutPlan} from '../planLayout';
import PlanShapes from './PlanShapes';

/** Until the screen has been measured. */
const USUAL_WIDTH_DP = 350;

export default function FloorPlan({
  floors,
  floor,
  facilities,
}: {
  floors: Floor[];
  floor: Floor;
  facilities: Facility[];
}) {
  const [width, setWidth] = useState(USUAL_WIDTH_DP);
  const layout = useMemo(() => layOutPlan(floors, width), [floors, width]);
  // A guessed door has no spot on a plan, and a station's would bury it.
  const drawn = facilities.filter(
    ({type, approximate}) => !(approximate && type === 'entrance'),
  );
  return (
    <View className="gap-2 px-5 pt-4">
      <View
        accessible
        role="img"
        aria-label={`Plan of ${floor.name.toLowerCase()}`}
        className="overflow-hidden rounded-xl bg-field"
        // A screen under another one measures 0 in the browser.
        onLayout={({nativeEvent}) =>
          setWidth(nativeEvent.layout.width || width)
        }>
        <Svg width={width} height={layout.heightDp}>
          <PlanShapes floor={floor} layout={layout} />
        </Svg>
        {drawn.map(({id, type, access, lng, lat}) => {
          const [x, y] = layout.spotOf([lng, lat]);
          return (
            <View
              key={id}
              testID={`plan-marker-${id}`}
              className="absolute"
              style={{
                left: x - TARGET_DP / 2,
                top: y - TARGET_DP / 2,
              }}>
              <FaceView face={shrunk(facilityFace(type, access))} />
            </View>
          );
        })}
      </View>
      <Words variant="small" tone="muted">
        North is up. Rooms are blue, corridors white and stairs amber. Dots are
        doors. Grey is not mapped.
      </Words>
    </View>
  );
}
