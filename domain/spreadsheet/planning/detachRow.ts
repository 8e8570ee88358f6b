import { isSameDetail } from '../columns';
import type { SpreadsheetRow } from '../types';

/**
 * Returns an exported `row` as an ordinary one, for an item other than the
 * exported one. What only its reference holds is kept, unless the calories or the unit were edited.
 */
export function detachRow(row: SpreadsheetRow): SpreadsheetRow {
  const { origin, details, unit } = row;
  if (!origin) return row;
  const { exported, calorieLabel, goalCorrections } = origin;
  const keepsLabel =
    calorieLabel &&
    isSameDetail(
      'calorieLabel',
      details.calorieLabel,
      exported.details.calorieLabel,
    );
  return {
    ...row,
    origin: undefined,
    details: keepsLabel ? { ...details, calorieLabel } : details,
    goalCorrections: unit === exported.unit ? goalCorrections : undefined,
  };
}
