import { type PropsWithChildren, useState } from 'react';
import { RootToastHost } from './ToastHost';
import { createToastStore, ToastStoreContext } from './toastStore';

/** Requires `SafeAreaProvider` and `KeyboardProvider` ancestors. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [store] = useState(createToastStore);
  return (
    <ToastStoreContext value={store}>
      {children}
      <RootToastHost />
    </ToastStoreContext>
  );
}
