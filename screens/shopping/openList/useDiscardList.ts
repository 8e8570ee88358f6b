import { useDialog } from '../../../components/dialog/useDialog';
import { useActions } from '../../../hooks/useActions';
import { useBusyAction } from '../../../hooks/useBusyAction';

/** Returns a press handler that discards the open list after a confirmation. */
export function useDiscardList() {
  const { discardList } = useActions();
  const dialog = useDialog();
  const [runDiscardList] = useBusyAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: 'Discard this list?',
      message:
        'Your ticks and amounts go with it, and nothing is added to your stock.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep list',
      destructive: true,
    });
    if (isConfirmed) await discardList();
  });
  return runDiscardList;
}
