import { t } from '@lingui/core/macro';
import { createSection } from '../../domain/common/sections';
import { compareByName, type Item } from '../../domain/items/item';
import type {
  CloseMethod,
  ClosePlan,
  PastDateFood,
} from '../../domain/weeks/closePlan';
import {
  type ClosePreview,
  findPantryLeftovers,
  type PreviewEntry,
} from '../../domain/weeks/closePreview';
import { createHeading, type HeadingRow } from '../common/headingRow';

export type PreviewRow = { key: string } & (
  | (HeadingRow & { hasColumns?: boolean })
  | { type: 'exceeding' | 'covered'; entry: PreviewEntry }
  | { type: 'pastDate'; food: PastDateFood }
  | { type: 'leftover'; item: Item }
);

function createEntryRows(
  type: 'exceeding' | 'covered',
  entries: readonly PreviewEntry[],
): PreviewRow[] {
  return entries.map(entry => ({ type, key: entry.item.id, entry }));
}

/** `preview` has every item as used, so that a row stays in position when it is unchecked. */
export function buildPreviewRows(
  preview: ClosePreview,
  plan: ClosePlan,
  method: CloseMethod,
): PreviewRow[] {
  const coveredEntries = method === 'stock' ? preview.coveredEntries : [];
  const leftovers = method === 'usual' ? findPantryLeftovers(plan) : [];
  const pastDateFoods = [...plan.pastDateFoods].sort((left, right) =>
    compareByName(left.item, right.item),
  );
  return [
    ...createSection<PreviewRow>(
      { ...createHeading(t`Worth a look`), hasColumns: true },
      createEntryRows('exceeding', preview.exceedingEntries),
    ),
    ...createSection<PreviewRow>(
      createHeading(
        t`Past its date`,
        t`These leftovers come off your pantry, so your next list buys fresh.`,
      ),
      pastDateFoods.map(food => ({
        type: 'pastDate',
        key: `pastDate/${food.item.id}`,
        food,
      })),
    ),
    ...createSection<PreviewRow>(
      createHeading(t`As usual`, t`Uncheck anything that you didn’t use.`),
      createEntryRows('covered', coveredEntries),
    ),
    ...createSection<PreviewRow>(
      createHeading(
        t`Left in your pantry`,
        t`After your usual shopping and meals.`,
      ),
      leftovers.map(item => ({
        type: 'leftover',
        key: `leftover/${item.id}`,
        item,
      })),
    ),
  ];
}
