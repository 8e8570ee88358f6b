import { useToast } from '../../../components/toast/useToast';
import { formatCount } from '../../../i18n/numbers';
import type { CloseRequest } from '../../../domain/weeks/closeOperations';
import { useActions } from '../../../hooks/useActions';

function describeClose({ weekCount = 1, wasAway }: CloseRequest): string {
  const subject = weekCount === 1 ? 'Week' : formatCount(weekCount, 'week');
  return wasAway ? `${subject} closed with nothing used` : `${subject} closed`;
}

/** Returns a function that closes weeks, shows a toast with Undo and resolves whether they were saved. */
export function useCloseWeeks() {
  const { closeWeeks, undoClose } = useActions();
  const toast = useToast();

  async function reopenWeeks() {
    if (await undoClose()) {
      toast.showSuccess('Close undone. Your stock is back as it was.');
    }
  }

  return async (request: CloseRequest): Promise<boolean> => {
    const isSaved = await closeWeeks(request);
    if (isSaved) {
      toast.showSuccess(describeClose(request), {
        label: 'Undo',
        onPress: () => void reopenWeeks(),
      });
    }
    return isSaved;
  };
}
