import { useCallback, useSyncExternalStore } from 'react';
import { useAppEnvironment } from './AppContext';
import { useAppNavigation } from './useAppNavigation';
import type { AppState } from '../store/AppState';

/**
 * `useAppSelector` for a selector that visits every item. A frozen screen still
 * runs its selectors on each store update; this one waits until it is focused.
 */
export function useFocusedSelector<Value>(
  selector: (state: AppState) => Value,
): Value {
  const { store } = useAppEnvironment();
  const navigation = useAppNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
