import { useState } from 'react';
import type { Item } from '../../domain/items/item';
import type { StockArea } from '../../domain/stock/batch';
import { getDefaultLocationId } from '../../domain/stock/stock';

/** The location for stock that goes to `destination`. Each area has its own default and choice. */
export function useDestinationLocation(item: Item, destination: StockArea) {
  const [locationIds, setLocationIds] = useState({
    pantry: getDefaultLocationId(item, 'pantry'),
    reserve: getDefaultLocationId(item, 'reserve'),
  });
  const setLocationId = (locationId: string | null) =>
    setLocationIds({ ...locationIds, [destination]: locationId });
  return [locationIds[destination], setLocationId] as const;
}
