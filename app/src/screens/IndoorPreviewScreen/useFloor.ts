import {boundsOf, type PlaceDetail} from '@navmap/core';
import {useMemo, useState} from 'react';

import {useFacilities} from '@/hooks/useFacilities';
import {useThroughLayers} from '@/hooks/useThroughLayers';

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
  const all = useMemo(
    () => facilitiesIndoors(floors, place.facilities, around),
    [floors, place, around],
  );
  return {
    floor,
    setLevel,
    coverage,
    here: useThroughLayers(all.filter(facility => isOnFloor(facility, floor))),
    onNoPlan: useThroughLayers(
      all.filter(facility => !floors.some(one => isOnFloor(facility, one))),
    ),
  };
}
