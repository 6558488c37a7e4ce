import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False once the app is put away or the screen is locked. */
export function useAppInFront(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background',
  );
}
