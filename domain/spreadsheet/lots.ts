import type { Batch } from '../stock/batch';

/** The stock of one item that shares a best-before date and a location: one row of an export. */
export type Lot = Pick<Batch, 'bestBefore' | 'locationId'>;

export function getLotKey({ bestBefore, locationId }: Lot): string {
  return `${bestBefore ?? ''} ${locationId ?? ''}`;
}
