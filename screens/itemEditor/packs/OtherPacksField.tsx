import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { parseTypedBarcode } from '../../../domain/items/barcode';
import type { Pack } from '../../../domain/items/item';
import { findItemByBarcode } from '../../../domain/items/itemOperations';
import { MAX_OTHER_PACK_COUNT } from '../../../domain/limits';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { joinCaptions } from '../../../i18n/lists';
import { formatMoney } from '../../../i18n/numbers';
import { formatPackName, formatUnitPrice } from '../../../i18n/packs';
import {
  selectActiveItems,
  selectCurrency,
} from '../../../store/selectors/records';
import { toDraftItem } from '../formValues';
import { getRepeatedBarcodeMessage } from '../itemFormSchema';
import { describeDuplicate } from '../useDuplicateCheck';
import type { ItemFormProps } from '../useItemForm';
import { PackSheet } from './PackSheet';

/** Only a button until the item has a second pack. `itemId` is absent for a new item. */
export function OtherPacksField({
  form,
  controller,
  itemId,
}: ItemFormProps & { itemId?: string }) {
  const currency = useAppSelector(selectCurrency);
  const items = useAppSelector(selectActiveItems);
  const [packs, unit, catalogKey] = useWatch({
    control: form.control,
    name: ['otherPacks', 'unit', 'catalogKey'],
  });
  const { errors } = useFormState({
    control: form.control,
    name: 'otherPacks',
  });
  /** `packs.length` for a new pack. */
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const uneditedPacks = packs.filter((_, index) => index !== editedIndex);

  function getUsualPack(): Pack {
    const { packSize, packPrice, barcode } = toDraftItem(form.getValues());
    const barcodeText = barcode?.trim() || null;
    return {
      size: packSize,
      barcode: barcodeText && (parseTypedBarcode(barcodeText) ?? barcodeText),
      price: packPrice,
    };
  }

  function findBarcodeError(barcode: string) {
    const siblingPacks = [getUsualPack(), ...uneditedPacks];
    if (siblingPacks.some(pack => pack.barcode === barcode)) {
      return getRepeatedBarcodeMessage();
    }
    const item = findItemByBarcode(items, barcode);
    if (!item || item.id === itemId) return undefined;
    return describeDuplicate({ field: 'barcode', item });
  }

  function savePack(packIndex: number, pack: Pack, isUsual: boolean) {
    const nextPacks = [...packs];
    nextPacks[packIndex] = isUsual ? getUsualPack() : pack;
    if (isUsual) controller.setUsualPack(pack);
    closeSheetWith(nextPacks);
  }

  function closeSheetWith(nextPacks: Pack[]) {
    controller.setOtherPacks(nextPacks);
    setEditedIndex(null);
  }

  return (
    <>
      {packs.length > 0 && (
        <Field label={t`Other packs`} error={errors.otherPacks?.message}>
          <RowGroup>
            {packs.map((pack, index) => (
              <ListRow
                key={index}
                chevron
                title={formatPackName({ unit, catalogKey }, pack.size)}
                caption={joinCaptions([
                  formatUnitPrice(pack, unit, currency),
                  pack.barcode,
                ])}
                value={
                  pack.price > 0 ? formatMoney(pack.price, currency) : undefined
                }
                onPress={() => setEditedIndex(index)}
              />
            ))}
          </RowGroup>
        </Field>
      )}
      {packs.length < MAX_OTHER_PACK_COUNT && (
        <Button
          label={t`Add another size or brand`}
          icon={Plus}
          variant="text"
          size="compact"
          onPress={() => setEditedIndex(packs.length)}
        />
      )}
      {editedIndex !== null && (
        <PackSheet
          pack={packs[editedIndex]}
          unit={unit}
          findBarcodeError={findBarcodeError}
          onSave={(pack, isUsual) => savePack(editedIndex, pack, isUsual)}
          onRemove={() => closeSheetWith(uneditedPacks)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
