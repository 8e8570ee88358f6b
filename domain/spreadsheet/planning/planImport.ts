import type { Item } from '../../items/item';
import { MAX_ACTIVE_ITEM_COUNT } from '../../limits';
import type { SpreadsheetRow } from '../types';
import { groupRows } from './groupRows';
import { planItemChanges } from './itemChanges';
import { getOverrideKey } from './matchKey';
import { planNewItem } from './newItem';
import { overrideLocation } from './overrides';
import { createPlanContext } from './PlanContext';
import type { ImportPlan, ImportSettings } from './types';

/** In an ordinary sheet a price of 0 means that it is unknown, so it must not replace a known one. */
function omitUnknownPrice(row: SpreadsheetRow): SpreadsheetRow {
  return row.details.packPrice === 0 && !row.origin
    ? { ...row, details: { ...row.details, packPrice: undefined } }
    : row;
}

/** Returns what importing `sheetRows` would save. */
export function planImport(
  sheetRows: readonly SpreadsheetRow[],
  items: readonly Item[],
  settings: ImportSettings,
): ImportPlan {
  const context = createPlanContext(sheetRows, settings);
  const { issues } = context;
  const plan: ImportPlan = {
    newItems: [],
    updates: [],
    newLocations: context.locations.newLocations,
    unitCosts: context.unitCosts,
    unchangedItems: [],
    excludedItems: [],
    rejectedRows: issues.rejectedRows,
    notes: issues.notes,
    hasCountedItems: false,
  };
  const maxNewItemCount =
    MAX_ACTIVE_ITEM_COUNT - items.filter(item => !item.archived).length;

  for (const group of groupRows(sheetRows, items, context)) {
    const { name, item } = group;
    const key = getOverrideKey(item ?? group);
    const override = settings.overrides?.get(key) ?? {};
    const rows = overrideLocation(group.rows.map(omitUnknownPrice), override);

    if (override.isExcluded) {
      plan.excludedItems.push({ key, name });
    } else if (item) {
      const changes = planItemChanges(item, rows, override, context);
      if (!changes) continue;
      plan.hasCountedItems ||= rows.every(row => !row.origin);
      if (Object.keys(changes).length > 0) plan.updates.push({ item, changes });
      else plan.unchangedItems.push(item);
    } else if (plan.newItems.length >= maxNewItemCount) {
      for (const row of rows) {
        issues.rejectRow(row, {
          code: 'item-limit',
          field: 'name',
          value: name,
        });
      }
    } else {
      const newItem = planNewItem(name, rows, override, context);
      if (newItem) plan.newItems.push(newItem);
    }
  }
  return plan;
}
