import { t } from '@lingui/core/macro';
import { formatItemCount } from '../../i18n/numbers';
import { createSection } from '../../domain/common/sections';
import type { Item } from '../../domain/items/item';
import { convertItem } from '../../domain/items/unitChange';
import { getOverrideKey } from '../../domain/spreadsheet/planning/matchKey';
import type { ImportReview } from '../../domain/spreadsheet/planning/reviewImport';
import type {
  IgnoredLine,
  ImportedItem,
  RowNote,
  UnreadableRow,
} from '../../domain/spreadsheet/types';
import type { Tone } from '../../theme/tones';
import { createHeading, type HeadingRow } from '../common/headingRow';
import { describeNoteGroup, type RowText } from './noteMessages';
import { formatRowCount } from './rowMessages';

/** More skipped rows than this start collapsed, so that the items stay within reach. */
const MAX_EXPANDED_SKIPPED_ROW_COUNT = 10;

type GroupOptions = RowText & {
  key: string;
  formatMemberCount?: (count: number) => string;
  tone?: Tone;
  startsExpanded?: boolean;
};

/** `key` is the item's override key, and `item` is what the import would save. */
export type ItemEntry = { key: string; item: ImportedItem } & (
  { type: 'newItem' } | { type: 'update'; priorItem: Item }
);

export type ReviewEntry = { key: string } & (
  | HeadingRow
  | (RowText & {
      type: 'group';
      countText: string;
      tone: Tone;
      isExpanded: boolean;
    })
  | { type: 'skippedRow'; row: UnreadableRow }
  | { type: 'note'; note: RowNote }
  | { type: 'ignoredLine'; line: IgnoredLine }
  | { type: 'unchangedItem'; item: Item }
  | { type: 'excludedItem'; name: string }
  | ItemEntry
);

/** Flattens `review` into list entries. `toggledKeys` names the groups that the user switched from their default state. */
export function createReviewEntries(
  review: ImportReview,
  toggledKeys: ReadonlySet<string>,
): ReviewEntry[] {
  const { skippedRows, noteGroups, ignoredLines, unchangedItems } = review;

  function createGroup<Member>(
    {
      formatMemberCount = formatRowCount,
      tone = 'neutral',
      startsExpanded = false,
      ...header
    }: GroupOptions,
    members: readonly Member[],
    createEntry: (member: Member, key: string) => ReviewEntry,
  ): ReviewEntry[] {
    if (members.length === 0) return [];
    const isExpanded = startsExpanded !== toggledKeys.has(header.key);
    const countText = formatMemberCount(members.length);
    return [
      { type: 'group', ...header, countText, tone, isExpanded },
      ...(isExpanded ? members : []).map((member, index) =>
        createEntry(member, `${header.key} ${index}`),
      ),
    ];
  }

  const skippedEntries = createGroup(
    {
      key: 'skipped',
      title: t`Can’t be imported`,
      caption: t`Fix these in your sheet, or add them by hand later.`,
      tone: 'danger',
      startsExpanded: skippedRows.length <= MAX_EXPANDED_SKIPPED_ROW_COUNT,
    },
    skippedRows,
    (row, key) => ({ type: 'skippedRow', key, row }),
  );
  const noteEntries = noteGroups.flatMap(group =>
    createGroup(
      {
        key: `${group.code} ${group.field}`,
        ...describeNoteGroup(group),
      },
      group.notes,
      (note, key) => ({ type: 'note', key, note }),
    ),
  );
  const ignoredEntries = createGroup(
    {
      key: 'ignored',
      title: t`Not items`,
      caption: t`Titles, totals and labels are passed over.`,
    },
    ignoredLines,
    (line, key) => ({ type: 'ignoredLine', key, line }),
  );
  const unchangedEntries = createGroup(
    {
      key: 'unchanged',
      title: t({ message: 'Unchanged', context: 'heading of a list of items' }),
      caption: review.isRoundTrip
        ? t`These have no edits to apply.`
        : t`Putby matches your sheet.`,
      formatMemberCount: formatItemCount,
    },
    unchangedItems,
    (item, key) => ({ type: 'unchangedItem', key, item }),
  );

  return [
    ...createSection<ReviewEntry>(
      createHeading(
        t({ message: 'Skipped', context: 'heading of a list of rows' }),
      ),
      skippedEntries,
    ),
    ...createSection<ReviewEntry>(createHeading(t`Good to know`), [
      ...noteEntries,
      ...ignoredEntries,
      ...unchangedEntries,
    ]),
    ...createSection<ReviewEntry>(
      createHeading(t`Updated items`),
      review.updates.map(({ item, changes }) => ({
        type: 'update',
        key: getOverrideKey(item),
        item: { ...convertItem(item, changes), ...changes },
        priorItem: item,
      })),
    ),
    ...createSection<ReviewEntry>(
      createHeading(t`New items`),
      review.newItems.map(item => ({
        type: 'newItem',
        key: getOverrideKey(item),
        item,
      })),
    ),
    ...createSection<ReviewEntry>(
      createHeading(
        t({ message: 'Left out', context: 'heading of a list of items' }),
      ),
      review.excludedItems.map(item => ({ type: 'excludedItem', ...item })),
    ),
  ];
}
