import {type Beacon, beaconsAnswerSchema} from '@navmap/core';
import {useAtomValue, useStore} from 'jotai';
import {useEffect} from 'react';

import {useApi} from '@/api/useApi';
import {useSavedQuery} from '@/api/useSavedQuery';
import {
  lastPositionAtom,
  positioningAtom,
  positionWatchersAtom,
  remembersBeaconAtom,
} from '@/atoms/position';
import {repeated} from '@/device/clock';
import {useDevice} from '@/device/useDevice';

import {useCity} from './useCity';

/** Beacons are loaded for the nearest point of this grid, at most 400 m away, so that answers can be saved. */
const GRID_POINTS_PER_DEGREE = 200;
const FORGET_CHECK_MS = 1000;

const onGrid = (degrees: number) =>
  Math.round(degrees * GRID_POINTS_PER_DEGREE) / GRID_POINTS_PER_DEGREE;

function useBeaconsAround(enabled: boolean): Beacon[] | undefined {
  const api = useApi();
  const {data: city} = useCity();
  const around = useAtomValue(lastPositionAtom) ?? city?.centre;
  const lat = onGrid(around?.lat ?? 0);
  const lng = onGrid(around?.lng ?? 0);
  return useSavedQuery({
    key: `beacons/${lat},${lng}`,
    schema: beaconsAnswerSchema,
    fetch: () => api.beacons({lat, lng}),
    enabled: enabled && around !== undefined,
  }).data?.beacons;
}

/** Feeds known beacons to the position while a screen follows it, or while `alsoWanted`. Mounted once. */
export function useBeaconScanning(alsoWanted: boolean): void {
  const device = useDevice();
  const store = useStore();
  const wanted = useAtomValue(positionWatchersAtom) > 0 || alsoWanted;
  const beacons = useBeaconsAround(wanted);

  useEffect(() => {
    if (!wanted || !beacons?.length) {
      return;
    }
    const known = new Map(beacons.map(beacon => [beacon.id, beacon]));
    const uuids = new Set(beacons.map(({id}) => id.split(':')[0]));
    return device.beacons.scan([...uuids], ({id, distanceM, at}) => {
      const beacon = known.get(id);
      if (beacon) {
        store.set(positioningAtom, {type: 'beacon', beacon, distanceM, at});
      }
    });
  }, [device, store, wanted, beacons]);

  const remembering = useAtomValue(remembersBeaconAtom);
  useEffect(() => {
    if (remembering) {
      return repeated(FORGET_CHECK_MS, () =>
        store.set(positioningAtom, {type: 'tick', at: Date.now()}),
      );
    }
  }, [store, remembering]);
}
