import { createSelector } from 'reselect';
import { type CalendarDate, toCalendarDate } from '../../domain/common/dates';
import { compareStrings } from '../../domain/common/text';
import type { EmergencyItem } from '../../domain/emergency/emergency';
import type { Item } from '../../domain/items/item';
import {
  selectItems,
  selectStoredEmergencyItems,
} from '../../store/selectors/records';

export type DeletedRecord = { deletedOn: CalendarDate } & (
  | { kind: 'item'; record: Item }
  | { kind: 'emergencyItem'; record: EmergencyItem }
);

/** The most recently deleted first. */
export const selectDeletedRecords = createSelector(
  [selectItems, selectStoredEmergencyItems],
  (items, entries) =>
    [
      ...items
        .filter(item => item.archived)
        .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt))
        .map((record): DeletedRecord => ({
          kind: 'item',
          record,
          deletedOn: toCalendarDate(new Date(record.updatedAt)),
        })),
      ...entries.flatMap((record): DeletedRecord[] =>
        record.deletedOn
          ? [{ kind: 'emergencyItem', record, deletedOn: record.deletedOn }]
          : [],
      ),
    ].sort((left, right) => compareStrings(right.deletedOn, left.deletedOn)),
);
