import {createContext, use} from 'react';

import type {Api} from './Api';

export const ApiContext = createContext<Api | null>(null);

export function useApi(): Api {
  const api = use(ApiContext);
  if (!api) {
    throw new Error('useApi works only inside App');
  }
  return api;
}
