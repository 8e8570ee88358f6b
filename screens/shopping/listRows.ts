import { createSection } from '../../domain/common/sections';
import type { Aisle } from '../../domain/shopping/aisles';
import type { OneOffLine } from '../../domain/shopping/oneOffLine';
import {
  getLineKey,
  type ShoppingLine,
} from '../../domain/shopping/shoppingLine';
import { formatCategory } from '../../i18n/labels';
import { lruMemoize } from 'reselect';

/** A row holds only keys, so checking a line leaves the rows unchanged. */
export type LineListRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'line'; key: string; lineKeys: string[] }
  | { type: 'oneOff'; key: string };

export function createLineRow(lines: readonly ShoppingLine[]): LineListRow {
  const lineKeys = lines.map(getLineKey);
  return { type: 'line', key: lineKeys.join('+'), lineKeys };
}

export function createOneOffRow({ id }: OneOffLine): LineListRow {
  return { type: 'oneOff', key: id };
}

export function createAisleRows(aisles: readonly Aisle[]): LineListRow[] {
  return aisles.flatMap(({ category, lineGroups }) =>
    createSection(
      {
        type: 'heading',
        key: `aisle:${category}`,
        title: formatCategory(category),
      },
      lineGroups.map(createLineRow),
    ),
  );
}

type RowIdentity = { key: string; title?: string };

/** Titles are compared too, because they change with the locale. */
function hasSameRows(
  left: readonly RowIdentity[],
  right: readonly RowIdentity[],
) {
  return (
    left.length === right.length &&
    left.every(
      (row, index) =>
        row.key === right[index]?.key && row.title === right[index]?.title,
    )
  );
}

/** Selector options that keep the previous rows while they are the same, so that the list does not render again. */
export const STABLE_ROW_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: hasSameRows },
};
