import { t } from '@lingui/core/macro';
import { useDialog } from '../../../components/dialog/useDialog';
import { useActions } from '../../../hooks/useActions';
import { useBusyAction } from '../../../hooks/useBusyAction';

/** Returns a press handler that discards the open list after a confirmation. */
export function useDiscardList() {
  const { discardList } = useActions();
  const dialog = useDialog();
  const [runDiscardList] = useBusyAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: t`Discard this list?`,
      message: t`Your check marks and amounts go with it, and nothing is added to your stock.`,
      confirmLabel: t({
        message: 'Discard',
        context: 'delete a shopping list',
      }),
      cancelLabel: t`Keep list`,
      destructive: true,
    });
    if (isConfirmed) await discardList();
  });
  return runDiscardList;
}
