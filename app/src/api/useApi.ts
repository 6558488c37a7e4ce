import {createContext} from 'react';

import {useProvided} from '@/utils/useProvided';

import type {Api} from './Api';

export const ApiContext = createContext<Api | null>(null);

export const useApi = () => useProvided(ApiContext);
