import { useActions } from '../../hooks/useActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectWeekStatus } from '../../store/selectors/records';

/**
 * Returns a function that generates a list and resolves whether one is open.
 * With overdue weeks it opens Close week, which generates the list afterwards.
 */
export function useGenerateList() {
  const { generateList } = useActions();
  const navigation = useAppNavigation();
  const { overdueWeekCount } = useAppSelector(selectWeekStatus);

  return async (): Promise<boolean> => {
    if (overdueWeekCount === 0) return generateList();
    navigation.navigate('CloseWeek', { next: 'generateList' });
    return false;
  };
}
