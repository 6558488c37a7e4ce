import {distanceM, type LatLng, type NamedFacility} from '@navmap/core';
import {useAtomValue} from 'jotai';
import {
  type ReactElement,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import {FlatList} from 'react-native';

import {layersOnAtom} from '@/atoms/settings';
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

  // A switch starts the list afresh at its top, so its first frame needs only the first rows.
  const list = useRef<FlatList<NamedFacility>>(null);
  const layersOn = useAtomValue(layersOnAtom);
  const justSwitched = useDeferredValue(layersOn) !== layersOn;
  useEffect(() => {
    if (!justSwitched) {
      list.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [justSwitched]);

  // Not FlashList: it reuses rows, so a screen reader would meet them out of order.
  return (
    <FlatList
      ref={list}
      data={justSwitched ? shown.slice(0, FIRST_ROWS) : shown}
      keyExtractor={idOf}
      renderItem={({item, index}) => (
        <>
          <FacilityRow
            facility={item}
            distanceM={distanceM(from, item)}
            onOpen={onOpen}
          />
          {/* FlatList's own footer follows the rows drawn so far, where it would pass for the end. */}
          {index === shown.length - 1 && footer}
        </>
      )}
      initialNumToRender={FIRST_ROWS}
      windowSize={2}
      tabIndex={0}
      contentContainerClassName="px-5"
      ListHeaderComponent={header}
    />
  );
}
