import type { Pack } from '../domain/items/packs';
import { getLargerUnit } from '../domain/units/displayUnit';
import { getConversionFactor } from '../domain/units/units';
import { inflectUnit } from './labels';
import { formatMoney } from './numbers';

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
  return `${formatMoney(unitPrice, currency)} per ${inflectUnit(1, priceUnit)}`;
}
