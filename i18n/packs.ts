import { t } from '@lingui/core/macro';
import { findContainer } from '../domain/catalog/containers';
import type { ItemInput } from '../domain/items/item';
import type { Pack } from '../domain/items/packs';
import { getLargerUnit } from '../domain/units/displayUnit';
import { getConversionFactor } from '../domain/units/units';
import { inflectUnit } from './labels';
import { formatMoney, formatWithUnit } from './numbers';

/** "$3.98 per kg", "$0.45 per can". Returns undefined for a pack without a price. */
export function formatUnitPrice(
  { size, price }: Pick<Pack, 'price' | 'size'>,
  unit: string,
  currency: string,
): string | undefined {
  if (price === 0) return undefined;
  const priceUnit = getLargerUnit(unit);
  const unitPrice =
    (price / size) * (getConversionFactor(priceUnit, unit) ?? 1);
  const amount = formatMoney(unitPrice, currency);
  return t`${amount} per ${{ unit: inflectUnit(1, priceUnit) }}`;
}

/** "Pack of 2 kg", and "Bucket of 37 lb" for a container of a long-term catalogue entry. */
export function formatPackName(
  item: Pick<ItemInput, 'catalogKey' | 'unit'>,
  size: number,
): string {
  const quantity = formatWithUnit(size, item.unit);
  const container = findContainer(item, size);
  if (container === 'bucket') return t`Bucket of ${quantity}`;
  return container ? t`#10 can of ${quantity}` : t`Pack of ${quantity}`;
}
