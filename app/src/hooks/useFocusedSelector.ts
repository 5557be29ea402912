import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../store';

/**
 * Like useAppSelector, but a covered screen ignores store updates until it is focused again. A
 * scan or a save then does no work for the lists beneath it. `selector` must be memoised.
 */
export function useFocusedSelector<Selected>(selector: (state: RootState) => Selected): Selected {
  const store = useStore<RootState>();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notifyChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', notifyChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) notifyChange();
      });
      return () => {
        removeFocusListener();
        unsubscribeFromStore();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
