import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { CheckRow } from '../../components/CheckRow';
import { TextField } from '../../components/TextField';
import { hasPrice } from '../../domain/items/item';
import type { StapleLine } from '../../domain/nutrition/staplePlan';
import { isBoughtLast } from '../../domain/reserve/goal';
import { useAppSelector } from '../../hooks/useAppSelector';
import { joinCaptions, joinLabels } from '../../i18n/lists';
import { formatWithUnit, getCurrencyAffix } from '../../i18n/numbers';
import { selectCurrency } from '../../store/selectors/records';
import { PRICE_RULES, readNumberText } from '../common/formSchemas';
import type { StapleChoices } from './useStapleChoices';

type StapleRowProps = {
  row: StapleChoices['rows'][number];
  isPriceRequired: boolean;
};

function describeLine({ item, packCount }: StapleLine): string {
  return joinCaptions([
    formatWithUnit(packCount * item.packSize, item.unit),
    isBoughtLast(item)
      ? t`bought last, to stay fresh`
      : plural(packCount, { one: `# pack`, other: `# packs` }),
  ]);
}

export function StapleRow({ row, isPriceRequired }: StapleRowProps) {
  const { item, line, isChosen, priceText } = row;
  const currency = useAppSelector(selectCurrency);
  const packSize = formatWithUnit(item.packSize, item.unit);
  const unusedCaption = isChosen
    ? t`None needed`
    : t({ message: 'Left out', comment: 'A food that the user unchecked' });
  const caption = line ? describeLine(line) : unusedCaption;
  const priceError =
    isPriceRequired && line && !hasPrice(line.item)
      ? (readNumberText(priceText, PRICE_RULES).error ?? t`Add a price`)
      : undefined;

  return (
    <CheckRow
      aria-label={joinLabels([item.name, caption])}
      title={item.name}
      caption={caption}
      checked={isChosen}
      onChange={row.onChoose}
      control={
        line && (
          <View className="w-28 py-2.5">
            <TextField
              label={t`Per ${packSize}`}
              aria-label={t`${{ name: item.name }}, price per ${packSize}`}
              {...getCurrencyAffix(currency)}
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
