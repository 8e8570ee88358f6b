import { t } from '@lingui/core/macro';
import Layers from 'lucide-react-native/icons/layers';
import { useMemo, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Notice } from '../../../components/Notice';
import { parseDecimal } from '../../../domain/common/decimal';
import { parseTypedBarcode } from '../../../domain/items/barcode';
import { findItemByBarcode } from '../../../domain/items/itemOperations';
import { findItemForProduct } from '../../../domain/items/packEditing';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectActiveItems } from '../../../store/selectors/records';
import type { ItemFormProps } from '../useItemForm';
import { JoinItemSheet } from '../../common/packs/JoinItemSheet';
import { useItemJoin } from './useItemJoin';

type JoinItemNoticeProps = ItemFormProps & {
  leaveScreen: (navigate: () => void) => void;
};

/** Offers to add a scanned product to an existing item. Renders nothing without a barcode or an item. */
export function JoinItemNotice({
  form,
  controller,
  leaveScreen,
}: JoinItemNoticeProps) {
  const items = useAppSelector(selectActiveItems);
  const joinItem = useItemJoin(leaveScreen);
  const [isOpen, setIsOpen] = useState(false);
  const [name, barcodeText, priceText] = useWatch({
    control: form.control,
    name: ['name', 'barcode', 'packPrice'],
  });
  const { defaultValues } = useFormState({ control: form.control });
  const likelyItem = useMemo(
    () => findItemForProduct(items, name),
    [items, name],
  );
  const barcode =
    barcodeText === defaultValues?.barcode
      ? barcodeText
      : parseTypedBarcode(barcodeText);
  if (!barcode || items.length === 0 || findItemByBarcode(items, barcode)) {
    return null;
  }

  return (
    <>
      <Notice
        tone="primary"
        icon={Layers}
        title={
          likelyItem
            ? t`Another brand of ${{ itemName: likelyItem.name }}?`
            : t`Another brand of something you keep?`
        }
        action={{ label: t`Add to it`, onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <JoinItemSheet
          product={{
            barcode,
            price: parseDecimal(priceText) ?? 0,
            size: controller.getEnteredPackSize(),
          }}
          items={items}
          initialItem={likelyItem}
          onJoin={joinItem}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
