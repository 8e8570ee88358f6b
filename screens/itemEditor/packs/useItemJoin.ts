import { t } from '@lingui/core/macro';
import { useToast } from '../../../components/toast/useToast';
import type { Item, Pack } from '../../../domain/items/item';
import { addPack } from '../../../domain/items/packEditing';
import { useActions } from '../../../hooks/useActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Returns a function that saves `pack` on an existing item, and replaces the editor with that item. */
export function useItemJoin(leaveScreen: (navigate: () => void) => void) {
  const navigation = useAppNavigation();
  const toast = useToast();
  const { updateItem } = useActions();

  return async function joinItem(item: Item, pack: Pack): Promise<void> {
    if (!(await updateItem(item.id, addPack(item, pack)))) return;
    leaveScreen(() => navigation.replace('ItemDetail', { itemId: item.id }));
    toast.showSuccess(t`That barcode now opens ${{ itemName: item.name }}`);
  };
}
