/** Makes the intact records consistent after damaged ones were left out. */

import type { Timestamp } from '../common/dates';
import { getLatestEntry } from '../common/log';
import { MAX_LOCATION_COUNT } from '../limits';
import { indexItemsById, patchHousehold, type Records } from '../records';
import { clearUnknownLocations } from '../stock/locations';
import { getWeekIndex } from '../weeks/calendar';

/** Removes references to items and closes that do not exist. Returns `records` itself when there are none. */
export function removeDanglingReferences(records: Records): Records {
  const { items, openList, closeUndo, weekCloses } = records;
  let repaired = records;

  const itemsById = indexItemsById(items);
  const lines = (openList?.lines ?? []).filter(
    line => itemsById.get(line.itemId)?.archived === false,
  );
  if (openList && lines.length < openList.lines.length) {
    repaired = { ...repaired, openList: { ...openList, lines } };
  }
  if (closeUndo && closeUndo.priorCloseCount >= weekCloses.count) {
    repaired = { ...repaired, closeUndo: null };
  }
  return repaired;
}

/** `lostIndexes` are the former indexes of the entries that were left out of a log, which now has `count` entries. */
function countLostNewestEntries(count: number, lostIndexes: readonly number[]) {
  const lostIndexSet = new Set(lostIndexes);
  const formerCount = count + lostIndexes.length;
  let lostCount = 0;
  while (lostIndexSet.has(formerCount - 1 - lostCount)) lostCount++;
  return lostCount;
}

/** Only the newest list can be undone. */
export function repairLostLists(
  records: Records,
  lostIndexes: readonly number[],
): Records {
  return countLostNewestEntries(records.confirmedLists.count, lostIndexes) > 0
    ? { ...records, confirmUndo: null }
    : records;
}

/** The week of a lost close stays closed, so that its stock is not consumed twice. */
export function repairLostCloses(
  records: Records,
  lostIndexes: readonly number[],
  now: Timestamp,
): Records {
  if (lostIndexes.length === 0) return records;
  const { closeUndo, household, weekCloses } = records;
  const isUndoable =
    closeUndo && lostIndexes.every(index => index < closeUndo.priorCloseCount);
  const repaired = {
    ...records,
    closeUndo: isUndoable
      ? {
          ...closeUndo,
          priorCloseCount: closeUndo.priorCloseCount - lostIndexes.length,
        }
      : null,
  };

  const lostNewestCount = countLostNewestEntries(weekCloses.count, lostIndexes);
  if (lostNewestCount === 0 || household.firstItemWeekIndex === null)
    return repaired;
  const firstLostWeekIndex = Math.max(
    household.firstItemWeekIndex,
    (getLatestEntry(weekCloses)?.weekIndex ?? -1) + 1,
  );
  const firstItemWeekIndex = Math.min(
    firstLostWeekIndex + lostNewestCount,
    getWeekIndex(household, now.today) + 1,
  );
  return patchHousehold(repaired, { firstItemWeekIndex });
}

/** Recreates the locations that stock is in when the household has lost them. Their names are lost, so they are numbered. */
export function repairLostLocations(records: Records, now: Timestamp): Records {
  const { household, items } = records;
  if (household.locations.length > 0)
    return clearUnknownLocations(records, now);
  const ids = new Set(
    items
      .flatMap(item => [...item.pantryBatches, ...item.reserveBatches])
      .flatMap(batch => batch.locationId ?? []),
  );
  const locations = [...ids]
    .slice(0, MAX_LOCATION_COUNT)
    .map((id, index) => ({ id, name: `#${index + 1}` }));
  return clearUnknownLocations(patchHousehold(records, { locations }), now);
}
