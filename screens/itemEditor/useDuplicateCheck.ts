import { useDialog } from '../../components/dialog/useDialog';
import { useToast } from '../../components/toast/useToast';
import type { Item, ItemInput } from '../../domain/item';
import {
  findItemByBarcode,
  findItemByName,
} from '../../domain/operations/items';
import { useActions } from '../../hooks/useActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectActiveItems } from '../../store/selectors';
import type { ItemForm } from './itemFormSchema';

type DuplicateCheckOptions = {
  form: ItemForm;
  /** Absent for a new item. */
  itemId: string | undefined;
  leaveScreen: (navigate: () => void) => void;
};

function findDuplicate(items: readonly Item[], { name, barcode }: ItemInput) {
  const sameBarcode = barcode && findItemByBarcode(items, barcode);
  if (sameBarcode) {
    const message = `That barcode belongs to ${sameBarcode.name}`;
    return { item: sameBarcode, field: 'barcode', message } as const;
  }
  const sameName = findItemByName(items, name);
  if (!sameName) return null;
  const message = `You already have ${sameName.name}`;
  return { item: sameName, field: 'name', message } as const;
}

/** Returns a function that resolves true when `input` is unique, and otherwise offers the existing item. */
export function useDuplicateCheck({
  form,
  itemId,
  leaveScreen,
}: DuplicateCheckOptions) {
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const { updateItem } = useActions();
  const items = useAppSelector(selectActiveItems);

  return async function checkUniqueness(input: ItemInput): Promise<boolean> {
    const otherItems = items.filter(item => item.id !== itemId);
    const duplicate = findDuplicate(otherItems, input);
    if (!duplicate) return true;

    const { item, field, message } = duplicate;
    const { barcode } = input;
    const canAddBarcode = !itemId && barcode !== null && item.barcode === null;
    form.setError(field, { message });
    const choice = await dialog.choose({
      title: message,
      message: `Go to that item instead, or change the ${field} here.`,
      cancelLabel: 'Keep editing',
      actions: [
        ...(canAddBarcode
          ? [{ value: 'addBarcode', label: 'Give it this barcode' }]
          : []),
        { value: 'open', label: 'Open that item' },
      ],
    });

    if (choice === null) {
      form.setFocus(field);
      return false;
    }
    if (choice === 'addBarcode') {
      if (!(await updateItem(item.id, { barcode }))) return false;
      toast.showSuccess('Barcode saved');
    }
    leaveScreen(() => navigation.replace('ItemDetail', { itemId: item.id }));
    return false;
  };
}
