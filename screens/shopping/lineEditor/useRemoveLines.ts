import { t } from '@lingui/core/macro';
import { useDialog } from '../../../components/dialog/useDialog';
import { useActions } from '../../../hooks/useActions';
import { useBusyAction } from '../../../hooks/useBusyAction';

/** Returns a press handler that removes an item's lines after a confirmation. */
export function useRemoveLines(onRemoved?: () => void) {
  const { removeLine } = useActions();
  const dialog = useDialog();
  const [requestRemoval] = useBusyAction(
    async (itemName: string, lineKeys: readonly string[]) => {
      const isConfirmed = await dialog.confirm({
        title: t`Remove ${itemName} from this list?`,
        message: t`Putby keeps tracking it, and you can add it back with +.`,
        confirmLabel: t`Remove`,
        destructive: true,
      });
      if (isConfirmed && (await removeLine(lineKeys))) onRemoved?.();
    },
  );
  return requestRemoval;
}
