import {createContext} from 'react';

import {useProvided} from '@/utils/useProvided';

import type {Device} from './types';

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = () => useProvided(DeviceContext);
