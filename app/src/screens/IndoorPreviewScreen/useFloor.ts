import {
  boundsOf,
  type Facility,
  filterByLayers,
  type PlaceDetail,
} from '@navmap/core';
import {useMemo, useState} from 'react';

import {useFacilities} from '@/hooks/useFacilities';
import {useLayers} from '@/hooks/useLayers';

import {
  cornersOf,
  facilitiesIndoors,
  type Floor,
  isOnFloor,
  shapesOf,
  startingFloor,
} from './floorContents';

/** The chosen floor, and the building's facilities through the layers. */
export function useFloor(place: PlaceDetail, floors: Floor[]) {
  const [level, setLevel] = useState<number>();
  const floor =
    floors.find(one => one.level === level) ?? startingFloor(floors);
  const bounds = useMemo(
    () => boundsOf(shapesOf(floors).flatMap(cornersOf)),
    [floors],
  );
  const {facilities: around, coverage} = useFacilities(bounds);
  const {choice} = useLayers();
  const all = useMemo(
    () => facilitiesIndoors(floors, place.facilities, around),
    [floors, place, around],
  );
  const where = (test: (facility: Facility) => boolean) =>
    filterByLayers(all.filter(test), choice);
  return {
    floor,
    setLevel,
    coverage,
    here: where(facility => isOnFloor(facility, floor)),
    onNoPlan: where(facility => !floors.some(one => isOnFloor(facility, one))),
  };
}
