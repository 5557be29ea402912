import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useMemo, useState } from 'react';
import { Provider, useStore } from 'react-redux';
import { createEmitter } from '../platform/createEmitter';

/** Lets the focused screen paint first, and ends before a back swipe can reveal the unfocused one. */
const UNFOCUSED_UPDATE_DELAY_MS = 250;

/**
 * Delays and batches store notifications while the screen is unfocused, so that a scan or a save
 * waits for no screen beneath it. A screen that gains focus is updated before it is painted.
 */
export function ScreenStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  const isFocused = useIsFocused();
  const [{ subscribe, emit }] = useState(createEmitter<null>);
  const screenStore = useMemo(() => ({ ...store, subscribe }), [store, subscribe]);

  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function notifySubscribers(): void {
      timer = undefined;
      emit(null);
    }

    if (isFocused) notifySubscribers();
    const unsubscribe = store.subscribe(() => {
      if (isFocused) notifySubscribers();
      else timer ??= setTimeout(notifySubscribers, UNFOCUSED_UPDATE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, emit, isFocused]);

  return <Provider store={screenStore}>{children}</Provider>;
}
