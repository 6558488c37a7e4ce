import {mdiInformationOutline} from '@mdi/js';
import {
  accessWords,
  facilityLayersOf,
  WAY_IN_NOT_ACCESSIBLE,
} from '@navmap/core';
import {memo, useState} from 'react';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import {
  clusterFace,
  entrancesFace,
  facilityFace,
  markerFace,
} from '@/components/map/faces/faces';
import FaceView from '@/components/map/faces/FaceView';
import Row from '@/components/Row';
import Sheet from '@/components/Sheet';
import Words from '@/components/Words';
import {FACILITY_ICONS} from '@/constant/facilityIcons';

import {useLargeText} from '../useLargeText';
import ToolButton from './ToolButton';

const BADGES = [
  {access: 'yes', meaning: 'A tick. Mapped as usable in a wheelchair.'},
  {access: 'limited', meaning: 'A warning sign. You may need help.'},
  {access: 'unknown', meaning: 'A question mark. It may or may not be usable.'},
] as const;

const ENTRANCE = {
  type: 'entrance',
  access: 'yes',
  placeCategory: 'cafe',
} as const;

const OTHER_FACES = [
  {
    title: WAY_IN_NOT_ACCESSIBLE,
    meaning:
      'A cross. Every known way into its place is marked not accessible.',
    face: facilityFace('toilet', 'no'),
  },
  {
    title: 'A door',
    meaning: 'This very door is mapped as usable.',
    face: markerFace(ENTRANCE),
  },
  {
    title: 'A place',
    meaning:
      'Its kind, such as a cup. The place is marked usable, but the map may not say by which door.',
    face: markerFace({...ENTRANCE, fromPlace: true}),
  },
  {
    title: 'A group',
    meaning:
      'Toilets, lifts, ramps or parking close together. Press it to see each.',
    face: clusterFace(4, ['toilet', 'lift']),
  },
  {
    title: 'A group of entrances',
    meaning: 'Doors and places close together.',
    face: entrancesFace(12),
  },
];

export default memo(function Legend() {
  const [open, setOpen] = useState(false);
  const iconOnly = useLargeText();
  const button = {icon: mdiInformationOutline, onPress: () => setOpen(true)};
  return (
    <>
      {iconOnly ? (
        <IconButton label="Legend" tone="action" {...button} />
      ) : (
        <ToolButton title="Legend" {...button} />
      )}
      {open && (
        <Sheet title="Legend" onClose={() => setOpen(false)}>
          <View className="flex-row flex-wrap gap-x-4 gap-y-2">
            {facilityLayersOf('wheelchair').map(({id, type, name}) => (
              <View key={id} className="flex-row items-center gap-1.5">
                <Icon path={FACILITY_ICONS[type]} size={20} />
                <Words variant="tag">{name}</Words>
              </View>
            ))}
          </View>
          <View>
            {BADGES.map(({access, meaning}) => (
              <Row
                key={access}
                title={accessWords(access, 'wheelchair')}
                detail={meaning}
                leading={<FaceView face={facilityFace('toilet', access)} />}
              />
            ))}
            {OTHER_FACES.map(({title, meaning, face}) => (
              <Row
                key={title}
                title={title}
                detail={meaning}
                leading={<FaceView face={face} />}
              />
            ))}
          </View>
          <Words variant="small" tone="muted">
            What is itself not accessible has no marker, nor has an entrance of
            unknown access. Each place lists its own.
          </Words>
        </Sheet>
      )}
    </>
  );
});
