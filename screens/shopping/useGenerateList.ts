import { useDialog } from '../../components/dialog/useDialog';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectWeekCloses,
  selectWeekStatus,
} from '../../store/selectors/records';
import {
  AWAY_LABEL,
  describeOverdueWeeks,
  formatCloseLabel,
} from '../common/weeks/catchUpText';
import { useCloseWeeks } from '../common/weeks/useCloseWeeks';

/** Returns a function that offers to close overdue weeks, generates a list and resolves whether one is open. */
export function useGenerateList() {
  const { generateList } = useActions();
  const dialog = useDialog();
  const closeWeeks = useCloseWeeks();
  const { overdueWeekCount } = useAppSelector(selectWeekStatus);
  const closeCount = useAppSelector(state => selectWeekCloses(state).count);

  async function closeOverdueWeeks(): Promise<boolean> {
    const choice = await dialog.choose({
      title: describeOverdueWeeks(overdueWeekCount),
      message:
        'Closing takes what your family used off your stock, so the list asks for it again. If you were away, your stock stays as it is.',
      actions: [
        { value: 'close', label: formatCloseLabel(overdueWeekCount) },
        { value: 'away', label: AWAY_LABEL },
      ],
    });
    if (choice === null) return false;
    return closeWeeks({
      expectedCloseCount: closeCount,
      weekCount: overdueWeekCount,
      wasAway: choice === 'away',
    });
  }

  return async (): Promise<boolean> => {
    const isCaughtUp = overdueWeekCount === 0 || (await closeOverdueWeeks());
    return isCaughtUp && generateList();
  };
}
