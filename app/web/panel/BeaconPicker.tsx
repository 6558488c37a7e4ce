import type {Beacon} from '@navmap/core';
import {useAtom, useAtomValue} from 'jotai';
import {useEffect, useState} from 'react';

import type {Api} from '@/api/Api';
import {
  nearBeaconAtom,
  placeTraveller,
  spotAtom,
} from '@/device/browser/traveller';

export default function BeaconPicker({api}: {api: Api}) {
  const spot = useAtomValue(spotAtom);
  const [near, setNear] = useAtom(nearBeaconAtom);
  const [beacons, setBeacons] = useState<Beacon[]>([]);
  // Rounded, so that the list is asked for once in a few hundred metres.
  const [lat, lng] = [spot?.lat, spot?.lng].map(
    degrees => degrees && Math.round(degrees * 200) / 200,
  );
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) {
      api.beacons({lat, lng}).then(
        answer => setBeacons(answer.beacons),
        () => setBeacons([]),
      );
    }
  }, [api, lat, lng]);
  const standNear = (id: string) => {
    const beacon = beacons.find(known => known.id === id);
    return beacon ? placeTraveller(beacon, beacon) : setNear(null);
  };
  return (
    <select
      aria-label="Stand near a beacon"
      value={near?.id ?? ''}
      onChange={event => standNear(event.target.value)}>
      <option value="">
        {beacons.length > 0 ? 'Stand near a beacon…' : 'No beacons around here'}
      </option>
      {beacons.map(({id, announceText}) => (
        <option key={id} value={id}>
          {announceText}
        </option>
      ))}
    </select>
  );
}
