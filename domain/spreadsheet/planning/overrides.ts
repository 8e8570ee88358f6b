import type { ItemDetails, SpreadsheetRow } from '../types';
import type { ItemOverride } from './types';

export function overrideLocation(
  rows: SpreadsheetRow[],
  { location }: ItemOverride,
): SpreadsheetRow[] {
  return location === undefined
    ? rows
    : rows.map(row => ({ ...row, location }));
}

export function overrideDetails(
  details: ItemDetails,
  { kind, storageMode, packSize }: ItemOverride,
): ItemDetails {
  return {
    ...details,
    ...(kind && { kind }),
    ...(packSize && { packSize }),
    ...(storageMode && {
      keepsReserve: storageMode !== 'fresh',
      isLongTerm: storageMode === 'longTerm',
    }),
  };
}
