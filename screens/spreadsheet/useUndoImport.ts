import { t } from '@lingui/core/macro';
import { useDialog } from '../../components/dialog/useDialog';
import { useToast } from '../../components/toast/useToast';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { selectRecords } from '../../store/selectors/records';

/** Returns a press handler that undoes the latest import after asking, or undefined when there is none to undo. */
export function useUndoImport(onUndone?: () => void) {
  const actions = useActions();
  const dialog = useDialog();
  const { showSuccess } = useToast();
  const canUndo = useAppSelector(
    state => selectRecords(state).importUndo.length > 0,
  );

  const [undoImport] = useBusyAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: t`Undo this import?`,
      message: t`The items that it added are deleted, and the stock and details that it changed go back.`,
      confirmLabel: t`Undo import`,
      destructive: true,
    });
    if (isConfirmed && (await actions.undoImport())) {
      showSuccess(t`Import undone`);
      onUndone?.();
    }
  });
  return canUndo ? undoImport : undefined;
}
