import {distanceM, type LatLng, type NamedFacility} from '@navmap/core';
import {useAtomValue} from 'jotai';
import {type ReactNode, useMemo} from 'react';

import {layersOnAtom} from '@/atoms/settings';
import GrowingList from '@/components/GrowingList';
import FacilityRow from '@/components/map/FacilityRow';
import {useThroughLayers} from '@/hooks/useThroughLayers';

/** A row for each of `facilities` that the layers show. They are sorted before they are filtered, so a switch sorts nothing. */
export default function NearestFirst({
  facilities,
  from,
  header,
  footer,
  onOpen,
}: {
  facilities: NamedFacility[];
  from: LatLng;
  header: ReactNode;
  footer: ReactNode;
  onOpen: (facility: NamedFacility) => void;
}) {
  const sorted = useMemo(
    () =>
      facilities
        .map(facility => ({facility, awayM: distanceM(from, facility)}))
        .sort((a, b) => a.awayM - b.awayM)
        .map(({facility}) => facility),
    [facilities, from],
  );
  const {shown} = useThroughLayers(sorted);
  const layersOn = useAtomValue(layersOnAtom);
  return (
    <GrowingList
      items={shown}
      restartOn={layersOn}
      header={header}
      footer={footer}
      renderRow={facility => (
        <FacilityRow
          key={facility.id}
          facility={facility}
          distanceM={distanceM(from, facility)}
          onOpen={onOpen}
        />
      )}
    />
  );
}
