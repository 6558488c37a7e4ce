import type {QueryClient} from '@tanstack/react-query';
import type {createStore} from 'jotai';

import type {Api} from '@/api/Api';
import type {Device} from '@/device/types';

/** What a running trip needs of the app. */
export interface Services {
  api: Api;
  device: Device;
  queryClient: QueryClient;
  store: ReturnType<typeof createStore>;
}
