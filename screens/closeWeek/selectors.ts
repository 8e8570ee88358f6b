import { createSelector } from 'reselect';
import { getWeekEnd, getWeekStart } from '../../domain/weeks/calendar';
import {
  buildClosePreview,
  type PreviewEntry,
} from '../../domain/weeks/closePreview';
import { selectRecords, selectWeekStatus } from '../../store/selectors/records';

export type PreviewRow =
  | { type: 'section'; key: string; title: string }
  | { type: 'entry'; key: string; entry: PreviewEntry };

function buildSection(title: string, entries: PreviewEntry[]): PreviewRow[] {
  if (entries.length === 0) return [];
  return [
    { type: 'section', key: title, title },
    ...entries.map((entry): PreviewRow => ({
      type: 'entry',
      key: entry.item.id,
      entry,
    })),
  ];
}

export const selectCloseSummary = createSelector(
  [selectRecords, selectWeekStatus],
  ({ household, items, openList, weekCloses }, weekStatus) => {
    const preview = buildClosePreview(items);
    return {
      ...weekStatus,
      weekStart: getWeekStart(household, weekStatus.closingWeekIndex),
      weekEnd: getWeekEnd(household, weekStatus.closingWeekIndex),
      closeCount: weekCloses.count,
      openListWeekIndex: openList?.weekIndex ?? null,
      itemCounts: preview.itemCounts,
      rows: [
        ...buildSection('Worth a look', preview.exceedingEntries),
        ...buildSection('As usual', preview.coveredEntries),
      ],
    };
  },
);

export type CloseSummary = ReturnType<typeof selectCloseSummary>;

/** True when the open list belongs to one of the next `weekCount` weeks to close, or to an earlier one. */
export function hasOpenListWithin(summary: CloseSummary, weekCount: number) {
  const { openListWeekIndex, closingWeekIndex } = summary;
  return (
    openListWeekIndex !== null &&
    openListWeekIndex < closingWeekIndex + weekCount
  );
}
