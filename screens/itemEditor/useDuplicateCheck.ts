import { t } from '@lingui/core/macro';
import { useDialog } from '../../components/dialog/useDialog';
import type { ItemInput } from '../../domain/items/item';
import { type Duplicate, findDuplicate } from '../../domain/items/duplicates';
import { getProductSize } from '../../domain/items/packEditing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectActiveItems } from '../../store/selectors/records';
import { useItemJoin } from './packs/useItemJoin';
import type { ItemFormProps } from './useItemForm';

type DuplicateCheckOptions = ItemFormProps & {
  /** Absent for a new item. */
  itemId: string | undefined;
  leaveScreen: (navigate: () => void) => void;
};

export function describeDuplicate({ field, item }: Duplicate): string {
  const itemName = item.name;
  return field === 'barcode'
    ? t`That barcode belongs to ${itemName}`
    : t`You already have ${itemName}`;
}

/** Returns a function that returns true when `input` is unique, and otherwise offers the existing item. */
export function useDuplicateCheck({
  form,
  controller,
  itemId,
  leaveScreen,
}: DuplicateCheckOptions) {
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const joinItem = useItemJoin(leaveScreen);
  const items = useAppSelector(selectActiveItems);

  async function offerDuplicate(
    { item, field }: Duplicate,
    { barcode, packPrice: price }: ItemInput,
  ) {
    const canAddBarcode = !itemId && barcode !== null && field === 'name';
    const choice = await dialog.choose({
      title: describeDuplicate({ item, field }),
      message:
        field === 'barcode'
          ? t`Change the barcode here, or go to that item without saving this one.`
          : t`Change the name here, or go to that item without saving this one.`,
      cancelLabel: t`Keep editing`,
      actions: [
        ...(canAddBarcode
          ? [{ value: 'addBarcode', label: t`Give it this barcode` }]
          : []),
        { value: 'open', label: t`Open that item` },
      ],
    });

    if (choice === null) return form.setFocus(field);
    if (choice === 'addBarcode' && barcode !== null) {
      const product = { barcode, price, size: controller.getEnteredPackSize() };
      const size = getProductSize(product, item) ?? item.packSize;
      return joinItem(item, { size, barcode, price });
    }
    leaveScreen(() => navigation.replace('ItemDetail', { itemId: item.id }));
  }

  return function checkUniqueness(input: ItemInput): boolean {
    const otherItems = items.filter(item => item.id !== itemId);
    const duplicate = findDuplicate(otherItems, input);
    if (!duplicate) return true;
    form.setError(duplicate.field, { message: describeDuplicate(duplicate) });
    void offerDuplicate(duplicate, input);
    return false;
  };
}
