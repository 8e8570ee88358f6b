import { useDialog } from '../../components/dialog/useDialog';
import { useToast } from '../../components/toast/useToast';
import type { ItemInput } from '../../domain/items/item';
import { type Duplicate, findDuplicate } from '../../domain/items/duplicates';
import { useActions } from '../../hooks/useActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectActiveItems } from '../../store/selectors/records';
import type { ItemForm } from './itemFormSchema';

type DuplicateCheckOptions = {
  form: ItemForm;
  /** Absent for a new item. */
  itemId: string | undefined;
  leaveScreen: (navigate: () => void) => void;
};

function describeDuplicate({ field, item }: Duplicate): string {
  return field === 'barcode'
    ? `That barcode belongs to ${item.name}`
    : `You already have ${item.name}`;
}

/** Returns a function that returns true when `input` is unique, and otherwise offers the existing item. */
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

  async function offerDuplicate(
    { item, field }: Duplicate,
    barcode: string | null,
  ) {
    const canAddBarcode = !itemId && barcode !== null && item.barcode === null;
    const choice = await dialog.choose({
      title: describeDuplicate({ item, field }),
      message: `Change the ${field} here, or go to that item without saving this one.`,
      cancelLabel: 'Keep editing',
      actions: [
        ...(canAddBarcode
          ? [{ value: 'addBarcode', label: 'Give it this barcode' }]
          : []),
        { value: 'open', label: 'Open that item' },
      ],
    });

    if (choice === null) return form.setFocus(field);
    if (choice === 'addBarcode') {
      if (!(await updateItem(item.id, { barcode }))) return;
      toast.showSuccess('Barcode saved');
    }
    leaveScreen(() => navigation.replace('ItemDetail', { itemId: item.id }));
  }

  return function checkUniqueness(input: ItemInput): boolean {
    const otherItems = items.filter(item => item.id !== itemId);
    const duplicate = findDuplicate(otherItems, input);
    if (!duplicate) return true;
    form.setError(duplicate.field, { message: describeDuplicate(duplicate) });
    void offerDuplicate(duplicate, input.barcode);
    return false;
  };
}
