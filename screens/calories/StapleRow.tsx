import { View } from 'react-native';
import { CheckRow } from '../../components/CheckRow';
import { TextField } from '../../components/TextField';
import { floorRatio } from '../../domain/common/decimal';
import { hasPrice, type Item } from '../../domain/items/item';
import type { StapleLine } from '../../domain/nutrition/staplePlan';
import { isBoughtLast } from '../../domain/reserve/goal';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  formatCount,
  formatWithUnit,
  getCurrencySymbol,
} from '../../i18n/numbers';
import { selectCurrency } from '../../store/selectors/records';
import { PRICE_RULES, readNumberText } from '../common/formSchemas';
import type { StapleChoices } from './useStapleChoices';

type StapleRowProps = {
  row: StapleChoices['rows'][number];
  isPriceRequired: boolean;
};

function describeShelfLife({ shelfLifeMonths }: Item): string {
  return shelfLifeMonths === null || shelfLifeMonths < 12
    ? 'Left out'
    : `Left out · keeps about ${formatCount(floorRatio(shelfLifeMonths / 12), 'year')}`;
}

function describeLine({ item, packCount }: StapleLine): string {
  const quantity = formatWithUnit(packCount * item.packSize, item.unit);
  return isBoughtLast(item)
    ? `${quantity} · bought last, to stay fresh`
    : `${quantity} · ${formatCount(packCount, 'pack')}`;
}

export function StapleRow({ row, isPriceRequired }: StapleRowProps) {
  const { item, line, isChosen, priceText } = row;
  const currency = useAppSelector(selectCurrency);
  const pack = formatWithUnit(item.packSize, item.unit);
  const unusedCaption = isChosen ? 'None needed' : describeShelfLife(item);
  const caption = line ? describeLine(line) : unusedCaption;
  const priceError =
    isPriceRequired && line && !hasPrice(line.item)
      ? (readNumberText(priceText, PRICE_RULES).error ?? 'Add a price')
      : undefined;

  return (
    <CheckRow
      aria-label={`${item.name}, ${caption}`}
      title={item.name}
      caption={caption}
      checked={isChosen}
      onChange={row.onChoose}
      control={
        line && (
          <View className="w-28 py-2.5">
            <TextField
              label={`Per ${pack}`}
              aria-label={`${item.name}, price per ${pack}`}
              prefix={getCurrencySymbol(currency)}
              keyboardType="decimal-pad"
              selectTextOnFocus
              value={priceText}
              onChangeText={row.onChangePrice}
              error={priceError}
            />
          </View>
        )
      }
    />
  );
}
