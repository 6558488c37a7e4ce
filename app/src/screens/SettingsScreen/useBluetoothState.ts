import {useEffect, useState} from 'react';

import type {BluetoothState} from '@/device/types';
import {useDevice} from '@/device/useDevice';

export function useBluetoothState(): BluetoothState {
  const {beacons} = useDevice();
  const [state, setState] = useState<BluetoothState>('on');
  useEffect(() => beacons.watchBluetooth(setState), [beacons]);
  return state;
}
