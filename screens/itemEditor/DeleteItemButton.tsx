import Trash from 'lucide-react-native/icons/trash';
import { useDialog } from '../../components/dialog/useDialog';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/toast/useToast';
import type { Item } from '../../domain/items/item';
import { useActions } from '../../hooks/useActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusyAction } from '../../hooks/useBusyAction';

type DeleteItemButtonProps = {
  item: Item;
  leaveScreen: (navigate: () => void) => void;
};

export function DeleteItemButton({ item, leaveScreen }: DeleteItemButtonProps) {
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const { deleteItem } = useActions();

  function popItemScreens() {
    const { routes, index } = navigation.getState();
    navigation.pop(routes[index - 1]?.name === 'ItemDetail' ? 2 : 1);
  }

  const [confirmDeletion] = useBusyAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: `Delete ${item.name}?`,
      message:
        'Its stock leaves your totals and your shopping list. Past weeks keep its name.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed || !(await deleteItem(item.id))) return;
    leaveScreen(popItemScreens);
    toast.showSuccess(`${item.name} deleted`);
  });

  return (
    <IconButton icon={Trash} label="Delete item" onPress={confirmDeletion} />
  );
}
