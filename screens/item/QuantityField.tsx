import { plural, t } from '@lingui/core/macro';
import { ChoiceChips } from '../../components/ChoiceChips';
import { TextField } from '../../components/TextField';
import { multiplyDecimal } from '../../domain/common/decimal';
import { getPluralUnit, inflectUnit } from '../../i18n/labels';
import type { Item } from '../../domain/items/item';
import type { QuantityInput } from './useQuantityInput';

const QUICK_PACK_COUNTS = [1, 2, 3];

function createQuickOptions(packSize: number, maxQuantity: number) {
  const packOptions = QUICK_PACK_COUNTS.map(packCount => ({
    value: multiplyDecimal(packSize, packCount),
    label: plural(packCount, { one: '# pack', other: '# packs' }),
  })).filter(option => option.value < maxQuantity);
  return maxQuantity === Infinity
    ? packOptions
    : [
        ...packOptions,
        {
          value: maxQuantity,
          label: t({ message: 'All', context: 'the whole quantity' }),
        },
      ];
}

type QuantityFieldProps = {
  item: Item;
  input: QuantityInput;
  packSize?: number;
  hint?: string;
};

/** A quantity of `item`, typed or chosen in packs. */
export function QuantityField({
  item,
  input: { inputRef, text, setText, quantity, setQuantity, maxQuantity, error },
  packSize = item.packSize,
  hint,
}: QuantityFieldProps) {
  const quickOptions = createQuickOptions(packSize, maxQuantity);
  return (
    <>
      <TextField
        ref={inputRef}
        label={t`Quantity`}
        value={text}
        onChangeText={setText}
        suffix={
          quantity ? inflectUnit(quantity, item.unit) : getPluralUnit(item.unit)
        }
        hint={hint}
        error={error}
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      {quickOptions.length > 1 && (
        <ChoiceChips
          label={t`Quick amounts`}
          options={quickOptions}
          value={quantity ?? 0}
          onChange={setQuantity}
        />
      )}
    </>
  );
}
