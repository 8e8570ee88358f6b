import { useMemo } from 'react';
import {
  type ToastAction,
  type ToastMessage,
  useToastStore,
} from './toastStore';

/** Returns stable functions that show a toast. A new toast replaces the current one. */
export function useToast() {
  const store = useToastStore();
  return useMemo(() => {
    const showToast = (message: Omit<ToastMessage, 'id'>) =>
      store.setState(({ toast }) => ({
        toast: { ...message, id: (toast?.id ?? 0) + 1 },
      }));
    return {
      showSuccess: (text: string, action?: ToastAction) =>
        showToast({ kind: 'success', text, action }),
      showError: (text: string, action?: ToastAction) =>
        showToast({ kind: 'error', text, action }),
    };
  }, [store]);
}
