import { t } from '@lingui/core/macro';
import Trash from 'lucide-react-native/icons/trash';
import { useDialog } from '../../components/dialog/useDialog';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/toast/useToast';
import type { Item } from '../../domain/items/item';
import { useActions } from '../../hooks/useActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { selectOpenList } from '../../store/selectors/records';
import { createUndoAction } from '../common/createUndoAction';

type DeleteItemButtonProps = {
  item: Item;
  leaveScreen: (navigate: () => void) => void;
};

export function DeleteItemButton({ item, leaveScreen }: DeleteItemButtonProps) {
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const { deleteItem, restoreItem } = useActions();
  const openList = useAppSelector(selectOpenList);

  function popItemScreens() {
    const { routes, index } = navigation.getState();
    navigation.pop(routes[index - 1]?.name === 'ItemDetail' ? 2 : 1);
  }

  const [confirmDeletion] = useBusyAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: t`Delete ${{ itemName: item.name }}?`,
      message: t`Its stock leaves your totals and your shopping list. You can restore it from Settings.`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (!isConfirmed || !(await deleteItem(item.id))) return;
    leaveScreen(popItemScreens);
    toast.showSuccess(
      t`${{ itemName: item.name }} deleted`,
      createUndoAction(() => restoreItem(item.id, openList)),
    );
  });

  return (
    <IconButton icon={Trash} label={t`Delete item`} onPress={confirmDeletion} />
  );
}
