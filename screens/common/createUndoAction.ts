import { t } from '@lingui/core/macro';
import type { ToastAction } from '../../components/toast/toastStore';

/** Returns the Undo button of a toast. The store reports a failure of `undo`. */
export function createUndoAction(undo: () => Promise<unknown>): ToastAction {
  return { label: t`Undo`, onPress: () => void undo() };
}
