import type {LatLng, NamedFacility} from '@navmap/core';
import {useAtomValue} from 'jotai';
import type {ReactNode} from 'react';

import {layersOnAtom} from '@/atoms/settings';
import GrowingList from '@/components/GrowingList';

import {useNearestFirst, withStandby} from '../useNearestFirst';
import StandbyRow from './StandbyRow';

/** A row for each of `facilities` that the layers show. */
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
  const {shown, standby} = useNearestFirst(facilities, from);
  const layersOn = useAtomValue(layersOnAtom);
  return (
    <GrowingList
      items={shown}
      restartOn={layersOn}
      header={header}
      footer={footer}
      renderRows={drawn =>
        withStandby(drawn, standby).map(row => (
          <StandbyRow key={row.facility.id} {...row} onOpen={onOpen} />
        ))
      }
    />
  );
}
