import {type LatLng, layerFilter, type NamedFacility} from '@navmap/core';
import {useAtomValue} from 'jotai';
import {type ReactNode, useDeferredValue, useMemo} from 'react';

import {layersOnAtom} from '@/atoms/settings';
import GrowingList from '@/components/GrowingList';

import {nearestFirst} from '../useAround';
import RowsStillOn from './RowsStillOn';

/** A row for each of `facilities` that the layers show. A switch takes rows away at once, and adds rows a frame later. */
export default function NearestFirst({
  facilities,
  from,
  heightDp,
  header,
  footer,
  onOpen,
}: {
  facilities: NamedFacility[];
  from: LatLng;
  heightDp: number;
  header: ReactNode;
  footer: ReactNode;
  onOpen: (facility: NamedFacility) => void;
}) {
  const layersBefore = useDeferredValue(useAtomValue(layersOnAtom));
  // Sorted before it is filtered, so that a switch sorts nothing.
  const filter = useMemo(
    () =>
      layerFilter(
        nearestFirst(facilities, from).map(({facility, awayM}) => ({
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
  // The same element, so that the list is not drawn again until its rows are ready.
  return useMemo(
    () => (
      <GrowingList
        items={rows}
        heightDp={heightDp}
        restartOn={layersBefore}
        header={header}
        footer={footer}
        renderRows={drawn => <RowsStillOn rows={drawn} onOpen={onOpen} />}
      />
    ),
    [rows, heightDp, layersBefore, header, footer, onOpen],
  );
}
