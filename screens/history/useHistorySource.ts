import { useMemo } from 'react';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectRecords, selectWeekCloses } from '../../store/selectors/records';
import type { HistorySource } from './readHistory';

/** The result changes whenever either log does. */
export function useHistorySource(): HistorySource {
  const { readConfirmedLists, readWeekCloses } = useActions();
  const lists = useAppSelector(state => selectRecords(state).confirmedLists);
  const closes = useAppSelector(selectWeekCloses);
  return useMemo(
    () => ({
      lists: { count: lists.count, read: readConfirmedLists },
      closes: { count: closes.count, read: readWeekCloses },
    }),
    [closes, lists, readConfirmedLists, readWeekCloses],
  );
}
