import { memo } from 'react';
import { CheckRow } from '../../../components/CheckRow';
import { ItemIcon } from '../../../components/ItemIcon';
import { RowGroup } from '../../../components/RowGroup';
import { formatLongDate, formatLongMonth } from '../../../i18n/dates';
import { formatWithUnit } from '../../../i18n/numbers';
import type { Swap } from '../../../domain/stock/rotation';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectToday } from '../../../store/selectors/records';

type SwapCardProps = {
  swap: Swap;
  checked: boolean;
  onChange: (itemId: string, checked: boolean) => void;
};

export const SwapCard = memo(function SwapCard({
  swap: { item, quantity, oldestBatch },
  checked,
  onChange,
}: SwapCardProps) {
  const today = useAppSelector(selectToday);
  const title = `${item.name} · swap ${formatWithUnit(quantity, item.unit)}`;
  const caption = oldestBatch.bestBefore
    ? `Oldest is best before ${formatLongDate(oldestBatch.bestBefore, today)}`
    : `Oldest stored in ${formatLongMonth(oldestBatch.storedOn)}`;
  return (
    <RowGroup className="mt-2">
      <CheckRow
        leading={<ItemIcon item={item} />}
        title={title}
        caption={caption}
        aria-label={title}
        accessibilityHint={caption}
        checked={checked}
        onChange={isChecked => onChange(item.id, isChecked)}
      />
    </RowGroup>
  );
});
