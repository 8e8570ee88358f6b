import { createContext, useContext } from 'react';
import { createStore } from 'zustand';

export type ToastAction = { label: string; onPress: () => void };

export type ToastMessage = {
  id: number;
  kind: 'success' | 'error';
  text: string;
  action?: ToastAction;
};

type ToastState = {
  toast: ToastMessage | null;
  /** The heights of the controls pinned to the bottom of the focused screens, by owner id. */
  insets: ReadonlyMap<string, number>;
  /** The ids of the mounted `ModalToastHost`s; the last one is topmost. */
  modalHostIds: readonly string[];
  /** True while the topmost host renders a `TouchBlocker`. */
  isTouchBlocked: boolean;
};

export function createToastStore() {
  return createStore<ToastState>(() => ({
    toast: null,
    insets: new Map(),
    modalHostIds: [],
    isTouchBlocked: false,
  }));
}

export const ToastStoreContext = createContext<ReturnType<
  typeof createToastStore
> | null>(null);

export function useToastStore() {
  const store = useContext(ToastStoreContext);
  if (!store)
    throw new Error('useToastStore requires a ToastProvider ancestor.');
  return store;
}
