import type { SpreadsheetRow } from '../types';
import { DEFAULT_LANGUAGE } from '../words/spreadsheetWords';
import { LocationIndex } from './LocationIndex';
import { getMatchKey } from './matchKey';
import { RowIssues } from './rowIssues';
import type { ImportSettings } from './types';

/** What the planning of every item shares. */
export type PlanContext = ReturnType<typeof createPlanContext>;

export function createPlanContext(
  rows: readonly SpreadsheetRow[],
  settings: ImportSettings,
) {
  const issues = new RowIssues();
  const locations = new LocationIndex(settings.locations ?? [], issues);
  return {
    settings,
    language: settings.language ?? DEFAULT_LANGUAGE,
    issues,
    locations,
    unitCosts: new Map<string, number | undefined>(),
    /** The existing locations that the file names. */
    namedLocationIds: new Set(
      rows.map(({ location }) => location && locations.findId(location)),
    ),
    /** The match keys of the names on rows that could not be parsed. */
    unreadableNames: new Set(
      settings.unreadableRows?.map(({ name = '' }) => getMatchKey(name)),
    ),
  };
}
