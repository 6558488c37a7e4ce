import type {NamedFacility} from '@navmap/core';
import {memo} from 'react';
import {View} from 'react-native';

import FacilityRow from '@/components/map/FacilityRow';

import type {Ranked} from '../useNearestFirst';

/** A browser that knows `content-visibility` also keeps the row's layout. */
const HIDDEN =
  'hidden web:[content-visibility:hidden] web:supports-[content-visibility:hidden]:flex';

/** A row that can wait out of sight and out of reach, as showing it is much quicker than building it. */
export default memo(function StandbyRow({
  facility,
  hidden,
  onOpen,
}: {
  facility: Ranked;
  hidden: boolean;
  onOpen: (facility: NamedFacility) => void;
}) {
  return (
    <View aria-hidden={hidden} className={hidden ? HIDDEN : 'flex'}>
      <FacilityRow
        facility={facility}
        distanceM={facility.awayM}
        onOpen={onOpen}
      />
    </View>
  );
});
