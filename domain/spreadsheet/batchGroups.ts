import type { Batch } from '../stock/batch';

/** The stock of one item that shares a best-before date and a location: one row of an export. */
export type BatchGroup = Pick<Batch, 'bestBefore' | 'locationId'>;

export function getBatchGroupKey({
  bestBefore,
  locationId,
}: BatchGroup): string {
  return `${bestBefore ?? ''} ${locationId ?? ''}`;
}
