import { t } from '@lingui/core/macro';
import { StatCard, StatRow } from '../../components/StatCard';
import { divideDecimals } from '../../domain/common/decimal';
import { formatDuration, formatNumber, inflectUnit } from '../../i18n/numbers';
import type { Item } from '../../domain/items/item';
import { getDisplayUnit } from '../../domain/units/displayUnit';
import { convertQuantity } from '../../domain/units/units';

/** The characters that fit a half-width card at 320 pt. */
const MAX_HALF_WIDTH_FIGURE_LENGTH = 7;

function describeDuration(quantity: number, weeklyUse: number) {
  if (quantity === 0 || weeklyUse === 0) return undefined;
  const weekCount = divideDecimals(quantity, weeklyUse);
  return weekCount < 1
    ? t`Lasts under a week`
    : t`Lasts ${{ duration: formatDuration(weekCount) }}`;
}

export function StockCards({ item }: { item: Item }) {
  const describeStock = (quantity: number) => {
    const unit = getDisplayUnit(quantity, item.unit);
    const value = convertQuantity(quantity, item.unit, unit) ?? quantity;
    return {
      value: formatNumber(value),
      unit: inflectUnit(value, unit),
      caption: describeDuration(quantity, item.weeklyUse),
    };
  };
  const pantry = describeStock(item.pantryQty);
  const reserve = describeStock(item.reserveQty);
  const pantryCard = (
    <StatCard label={t`In pantry`} labelColor="accent" {...pantry} />
  );
  const reserveCard = (
    <StatCard label={t`In reserve`} labelColor="primary" {...reserve} />
  );

  const figureLength = Math.max(pantry.value.length, reserve.value.length);
  return figureLength > MAX_HALF_WIDTH_FIGURE_LENGTH ? (
    <>
      <StatRow>{pantryCard}</StatRow>
      <StatRow>{reserveCard}</StatRow>
    </>
  ) : (
    <StatRow>
      {pantryCard}
      {reserveCard}
    </StatRow>
  );
}
