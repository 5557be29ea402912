import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../platform/device';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
