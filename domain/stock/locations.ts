import type { Timestamp } from '../common/dates';
import { normalizeText } from '../common/text';
import { locationSchema, type StorageLocation } from '../household/household';
import type { Item } from '../items/item';
import { MAX_LOCATION_COUNT } from '../limits';
import {
  type OperationContext,
  patchHousehold,
  type Records,
  replaceItems,
} from '../records';
import { RuleError } from '../RuleError';
import { type Batch, type StockView, sumBatches } from './batch';
import { setLocation } from './batches';
import { getBatches, setStock } from './stock';

/** A location's id, null for the stock with no location, or undefined for all stock. */
export type LocationFilter = string | null | undefined;

export function isInLocation(batch: Batch, location: LocationFilter): boolean {
  return location === undefined || (batch.locationId ?? null) === location;
}

function getViewBatches(item: Item, view: StockView): readonly Batch[] {
  return view === 'combined'
    ? [...item.pantryBatches, ...item.reserveBatches]
    : getBatches(item, view);
}

export function getQuantityAt(
  item: Item,
  view: StockView,
  location: LocationFilter,
): number {
  return sumBatches(
    getViewBatches(item, view).filter(batch => isInLocation(batch, location)),
  );
}

export function hasStockIn(item: Item, location: LocationFilter): boolean {
  return getQuantityAt(item, 'combined', location) > 0;
}

/** Returns how many of `items` have stock in each location, by its id. */
export function countItemsByLocation(items: readonly Item[]) {
  const counts = new Map<string | undefined, number>();
  for (const item of items) {
    const batches = getViewBatches(item, 'combined');
    for (const id of new Set(batches.map(batch => batch.locationId))) {
      counts.set(id, (counts.get(id) ?? 0) + 1);
    }
  }
  return counts;
}

export function findLocationByName(
  locations: readonly StorageLocation[],
  name: string,
): StorageLocation | undefined {
  const normalizedName = normalizeText(name);
  return locations.find(
    location => normalizeText(location.name) === normalizedName,
  );
}

/** Accepts null and undefined, which mean no location. */
export function assertLocationExists(
  { household }: Records,
  locationId?: string | null,
): void {
  if (!locationId || household.locations.some(({ id }) => id === locationId)) {
    return;
  }
  throw new RuleError('notFound', `no location has id ${locationId}`);
}

function parseLocation({ household }: Records, input: StorageLocation) {
  const location = locationSchema.parse(input);
  const sameName = findLocationByName(household.locations, location.name);
  if (sameName && sameName.id !== location.id) {
    const message = `name "${location.name}" belongs to location ${sameName.id}`;
    throw new RuleError('duplicateLocation', message, sameName.name);
  }
  return location;
}

export function addLocation(
  records: Records,
  context: OperationContext,
  name: string,
): Records {
  const { locations } = records.household;
  if (locations.length >= MAX_LOCATION_COUNT) {
    const message = `location count exceeds ${MAX_LOCATION_COUNT}`;
    throw new RuleError('locationLimit', message);
  }
  const location = parseLocation(records, { id: context.createId(), name });
  return patchHousehold(records, { locations: [...locations, location] });
}

export function renameLocation(
  records: Records,
  _context: OperationContext,
  id: string,
  name: string,
): Records {
  assertLocationExists(records, id);
  const renamed = parseLocation(records, { id, name });
  const locations = records.household.locations.map(location =>
    location.id === id ? renamed : location,
  );
  return patchHousehold(records, { locations });
}

/** Stock in a location that the household does not have stays, with no location. */
export function clearUnknownLocations(
  records: Records,
  now: Timestamp,
): Records {
  const knownIds = new Set(records.household.locations.map(({ id }) => id));
  const isUnknown = (id?: string | null) => !!id && !knownIds.has(id);
  const clearLocation = (batch: Batch) =>
    isUnknown(batch.locationId) ? setLocation(batch, null) : batch;
  const changedItems = records.items
    .filter(
      item =>
        isUnknown(item.lastLocationId) ||
        [...item.pantryBatches, ...item.reserveBatches].some(batch =>
          isUnknown(batch.locationId),
        ),
    )
    .map(item => {
      const stock = {
        pantryBatches: item.pantryBatches.map(clearLocation),
        reserveBatches: item.reserveBatches.map(clearLocation),
      };
      const lastLocationId = isUnknown(item.lastLocationId)
        ? null
        : item.lastLocationId;
      // No quantity changes, so the open list stays up to date.
      const { revision } = item;
      return { ...setStock(item, stock, now), lastLocationId, revision };
    });
  return replaceItems(records, changedItems);
}

export function removeLocation(
  records: Records,
  context: OperationContext,
  id: string,
): Records {
  assertLocationExists(records, id);
  const locations = records.household.locations.filter(
    location => location.id !== id,
  );
  return clearUnknownLocations(patchHousehold(records, { locations }), context);
}
