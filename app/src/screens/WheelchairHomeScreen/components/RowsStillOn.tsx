import type {NamedFacility} from '@navmap/core';

import FacilityRow from '@/components/map/FacilityRow';
import {useThroughLayers} from '@/hooks/useThroughLayers';

/** Takes a row away in the very frame that its layer goes off. */
export default function RowsStillOn({
  rows,
  onOpen,
}: {
  rows: (NamedFacility & {awayM: number})[];
  onOpen: (facility: NamedFacility) => void;
}) {
  return useThroughLayers(rows).shown.map(row => (
    <FacilityRow
      key={`${row.type} ${row.id}`}
      facility={row}
      distanceM={row.awayM}
      onOpen={onOpen}
    />
  ));
}
