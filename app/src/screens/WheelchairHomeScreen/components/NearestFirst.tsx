import {type LatLng, layerFilter, type NamedFacility} from '@navmap/core';
import {useAtomValue} from 'jotai';
import {type ReactNode, useDeferredValue, useMemo} from 'react';

import {layersOnAtom} from '@/atoms/settings';
import GrowingList from '@/components/GrowingList';
import FacilityRow from '@/components/map/FacilityRow';

import {nearestFirst} from '../useAround';

/** A row for each of `facilities` that the layers show. A switch takes rows away at once, and adds rows a frame later. */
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
  const layersOn = useAtomValue(layersOnAtom);
  const layersBefore = useDeferredValue(layersOn);
  // Sorted before it is filtered, so that a switch sorts nothing.
  const filter = useMemo(
    () =>
      layerFilter(
        nearestFirst(facilities, from).map(({facility, awayM}) => ({
          facility,
          awayM,
          ...facility,
        })),
        'wheelchair',
      ),
    [facilities, from],
  );
  const rows = useMemo(
    () => filter(layersBefore).shown,
    [filter, layersBefore],
  );
  return (
    <GrowingList
      items={rows}
      restartOn={layersBefore}
      header={header}
      footer={footer}
      renderRows={drawn =>
        layerFilter(
          drawn,
          'wheelchair',
        )(layersOn).shown.map(({facility, awayM}) => (
          <FacilityRow
            key={`${facility.type} ${facility.id}`}
            facility={facility}
            distanceM={awayM}
            onOpen={onOpen}
          />
        ))
      }
    />
  );
}
