import { t } from '@lingui/core/macro';
import { useToast } from '../../../components/toast/useToast';
import { diffStock } from '../../../domain/stock/stockDelta';
import { useAppEnvironment } from '../../../hooks/AppContext';
import { selectItems } from '../../../store/selectors/records';
import { createUndoAction } from '../createUndoAction';

/**
 * Returns a function that runs one store action and, once it is saved, shows
 * `successText` with an Undo that reverses the stock that it changed. An action
 * that changes more than stock passes its own `reverseAction`.
 */
export function useStockUndo() {
  const { store } = useAppEnvironment();
  const toast = useToast();

  return async function runWithUndo(
    runAction: () => Promise<boolean>,
    successText: string,
    reverseAction?: () => Promise<boolean>,
  ): Promise<boolean> {
    const itemsBefore = selectItems(store.getState());
    const saving = runAction();
    // An action changes memory before its write, so no later action is in this difference.
    const deltas = diffStock(itemsBefore, selectItems(store.getState()));
    if (!(await saving)) return false;

    async function undoAction() {
      const isUndone = await (reverseAction?.() ??
        store.actions.reverseStock(deltas));
      if (isUndone) toast.showSuccess(t`Undone`);
    }
    toast.showSuccess(successText, createUndoAction(undoAction));
    return true;
  };
}
