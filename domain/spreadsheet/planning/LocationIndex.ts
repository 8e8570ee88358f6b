import type { StorageLocation } from '../../household/household';
import { MAX_LOCATION_COUNT } from '../../limits';
import type { SpreadsheetRow } from '../types';
import { getMatchKey } from './matchKey';
import type { RowIssues } from './rowIssues';

/** Resolves the location names of a sheet to ids, and collects the locations to create. */
export class LocationIndex {
  readonly newLocations: StorageLocation[] = [];
  private readonly existingIds: ReadonlySet<string>;
  private readonly idsByName: Map<string, string>;
  private readonly issues: RowIssues;

  constructor(locations: readonly StorageLocation[], issues: RowIssues) {
    this.existingIds = new Set(locations.map(({ id }) => id));
    this.idsByName = new Map(
      locations.map(({ id, name }) => [getMatchKey(name), id]),
    );
    this.issues = issues;
  }

  hasId(id: string): boolean {
    return this.existingIds.has(id);
  }

  findId(name: string): string | undefined {
    return this.idsByName.get(getMatchKey(name));
  }

  /** Returns undefined when the row has no location, or no more can be created. */
  resolveId(row: SpreadsheetRow): string | undefined {
    const name = row.location;
    if (!name) return undefined;
    const knownId = this.findId(name);
    if (knownId) return knownId;
    const newCount = this.newLocations.length;
    if (this.existingIds.size + newCount >= MAX_LOCATION_COUNT) {
      const note = { code: 'location-limit', field: 'location' } as const;
      this.issues.addNote(row, { ...note, value: name });
      return undefined;
    }
    const id = `new location ${newCount}`;
    this.newLocations.push({ id, name });
    this.idsByName.set(getMatchKey(name), id);
    return id;
  }
}
