import {distanceM, type LatLng, type NamedFacility} from '@navmap/core';
import {type ReactElement, useCallback, useMemo} from 'react';
import {FlatList} from 'react-native';

import FacilityRow from '@/components/map/FacilityRow';
import {useThroughLayers} from '@/hooks/useThroughLayers';

/** What a tall phone shows. More are drawn after the first frame. */
const FIRST_ROWS = 7;

const idOf = ({id}: NamedFacility) => id;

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
  header: ReactElement;
  footer: ReactElement;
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
  const renderRow = useCallback(
    ({item}: {item: NamedFacility}) => (
      <FacilityRow
        facility={item}
        distanceM={distanceM(from, item)}
        onOpen={onOpen}
      />
    ),
    [from, onOpen],
  );
  // Not FlashList: it reuses rows, so a screen reader would meet them out of order.
  return (
    <FlatList
      data={shown}
      keyExtractor={idOf}
      renderItem={renderRow}
      initialNumToRender={FIRST_ROWS}
      windowSize={2}
      tabIndex={0}
      contentContainerClassName="px-5"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
