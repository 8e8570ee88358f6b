import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId } from 'react';
import { ToastStoreContext } from './toastStore';

/**
 * Keeps toasts above the bottom `height` points of the window while the calling
 * screen is focused. A screen outside a navigator counts as focused.
 */
export function useToastInset(height: number): void {
  const store = useContext(ToastStoreContext);
  const navigation = useContext(NavigationContext);
  const ownerId = useId();

  useEffect(() => {
    const addInset = () =>
      store?.setState(({ insets }) => ({
        insets: new Map(insets).set(ownerId, height),
      }));
    const removeInset = () =>
      store?.setState(({ insets }) => ({
        insets: new Map([...insets].filter(([id]) => id !== ownerId)),
      }));

    if (navigation?.isFocused() ?? true) addInset();
    const removeFocusListener = navigation?.addListener('focus', addInset);
    const removeBlurListener = navigation?.addListener('blur', removeInset);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      removeInset();
    };
  }, [store, navigation, ownerId, height]);
}
