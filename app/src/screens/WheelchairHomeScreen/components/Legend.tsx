import {mdiInformationOutline} from '@mdi/js';
import {accessWords, layersOf} from '@navmap/core';
import {memo, useState} from 'react';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import {clusterFace, facilityFace} from '@/components/map/faces/faces';
import FaceView from '@/components/map/faces/FaceView';
import Row from '@/components/Row';
import Sheet from '@/components/Sheet';
import Words from '@/components/Words';
import {FACILITY_ICONS} from '@/constant/facilityIcons';

import PillButton from './PillButton';

const BADGES = [
  {access: 'yes', meaning: 'A tick. Mapped as usable in a wheelchair.'},
  {access: 'limited', meaning: 'A warning sign. You may need help.'},
  {access: 'unknown', meaning: 'A question mark. It may or may not be usable.'},
] as const;

export default memo(function Legend() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PillButton
        title="Legend"
        icon={mdiInformationOutline}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Legend" onClose={() => setOpen(false)}>
          <View className="flex-row flex-wrap gap-x-4 gap-y-2">
            {layersOf('wheelchair').map(({id, type, name}) => (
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
            <Row
              title="A group"
              detail="Several close together. Press it to see each."
              leading={
                <FaceView face={clusterFace(4, ['entrance', 'toilet'])} />
              }
            />
          </View>
          <Words variant="small" tone="muted">
            What is known not to be accessible has no marker, nor has an
            entrance of unknown access. Each place lists its own.
          </Words>
        </Sheet>
      )}
    </>
  );
});
