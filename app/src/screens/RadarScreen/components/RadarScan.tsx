import type {LatLng} from '@navmap/core';
import {useState} from 'react';

import Loading from '@/components/Loading';

import {useRadar} from '../useRadar';
import {useRadarCallouts} from '../useRadarCallouts';
import RadarList from './RadarList';

export default function RadarScan({
  position,
  heading,
  round,
}: {
  position: LatLng;
  heading: number | null;
  round: number;
}) {
  const radar = useRadar(position);
  useRadarCallouts(radar, heading, round);
  // A list appears whole, or half an answer would fix its order. After that it stays up while more loads.
  const scan = `${round} ${radar.request}`;
  const [listedScan, setListedScan] = useState<string | null>(null);
  if (!radar.loading && listedScan !== scan) {
    setListedScan(scan);
  }
  return listedScan === scan ? (
    <RadarList key={scan} radar={radar} position={position} heading={heading} />
  ) : (
    <Loading label="Looking around" />
  );
}
