import {QueryClientProvider} from '@tanstack/react-query';
import {createStore, Provider as StoreProvider} from 'jotai';
import {useState} from 'react';
import {StatusBar} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import type {Api} from '@/api/Api';
import {createQueryClient} from '@/api/createQueryClient';
import {ApiContext} from '@/api/useApi';
import AppServices from '@/AppServices';
import {loseSessionAtom} from '@/atoms/session';
import {paperSettings, paperTheme} from '@/constant/theme';
import type {Device} from '@/device/types';
import {DeviceContext} from '@/device/useDevice';
import LookProvider from '@/LookProvider';
import Navigator, {askToSignIn} from '@/Navigator';

export default function App({api, device}: {api: Api; device: Device}) {
  const [store] = useState(createStore);
  const [queryClient] = useState(() =>
    createQueryClient(() => {
      store.set(loseSessionAtom);
      askToSignIn();
    }),
  );
  return (
    <StoreProvider store={store}>
      <ApiContext value={api}>
        <DeviceContext value={device}>
          <QueryClientProvider client={queryClient}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <PaperProvider theme={paperTheme} settings={paperSettings}>
                <StatusBar barStyle="dark-content" />
                <LookProvider>
                  <AppServices />
                  <Navigator />
                </LookProvider>
              </PaperProvider>
            </SafeAreaProvider>
          </QueryClientProvider>
        </DeviceContext>
      </ApiContext>
    </StoreProvider>
  );
}
