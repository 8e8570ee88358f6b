import { useContext, useLayoutEffect } from 'react';
import { ToastStoreContext } from './toastStore';

/** Hides the current toast when the caller mounts, because it would cover the caller's controls. */
export function useDismissToastOnMount(): void {
  const store = useContext(ToastStoreContext);
  useLayoutEffect(() => store?.setState({ toast: null }), [store]);
}

/** Blocks touches briefly when the caller unmounts, so that a double tap's second tap reaches nothing beneath it. */
export function useBlockTouchesOnUnmount(): void {
  const store = useContext(ToastStoreContext);
  useLayoutEffect(
    () => () => store?.setState({ isTouchBlocked: true }),
    [store],
  );
}
