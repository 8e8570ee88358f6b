import { useWatch } from 'react-hook-form';
import { useToast } from '../../components/toast/useToast';
import type { ItemInput } from '../../domain/items/item';
import {
  createBlankItem,
  getItemChanges,
} from '../../domain/items/itemEditing';
import { getUnitSystem } from '../../domain/units/units';
import { useActions } from '../../hooks/useActions';
import { useServices } from '../../hooks/useServices';
import type { NewItemParams, ScreenProps } from '../../navigation/routes';
import { useInitialItem } from '../common/items/useInitialItem';
import { ItemEditor } from './ItemEditor';
import { LookupNotice } from './LookupNotice';
import { useItemForm } from './useItemForm';

function NewItemEditor({
  kind,
  prefill = {},
  listGroup,
  lookupStatus,
}: NewItemParams) {
  const { addItems, addItemToList } = useActions();
  const toast = useToast();
  const unitSystem = getUnitSystem(useServices().locale.getRegionCode());
  const blankItem = createBlankItem(prefill.kind ?? kind, unitSystem);
  const itemForm = useItemForm({ ...blankItem, ...prefill }, prefill);
  const chosenKind = useWatch({ control: itemForm.form.control, name: 'kind' });

  async function saveItem(input: ItemInput) {
    const isSaved = await (listGroup
      ? addItemToList(input, listGroup)
      : addItems([input]));
    const otherListText =
      input.kind === 'food'
        ? `${input.name} added to Food`
        : `${input.name} added to Supplies`;
    if (isSaved) {
      toast.showSuccess(
        input.kind === kind ? `${input.name} added` : otherListText,
      );
    }
    return isSaved;
  }

  return (
    <ItemEditor
      {...itemForm}
      title={chosenKind === 'food' ? 'New food' : 'New supply'}
      saveItem={saveItem}
    >
      {lookupStatus && <LookupNotice status={lookupStatus} />}
    </ItemEditor>
  );
}

function StoredItemEditor({ itemId }: { itemId: string }) {
  const { updateItem } = useActions();
  const toast = useToast();
  const item = useInitialItem(itemId);
  const itemForm = useItemForm(item, item);

  async function saveItem(input: ItemInput) {
    const changes = getItemChanges(item, input);
    // A new revision would mark the open list as outdated.
    if (Object.keys(changes).length === 0) return true;
    const isSaved = await updateItem(itemId, changes);
    if (isSaved) toast.showSuccess('Changes saved');
    return isSaved;
  }

  return (
    <ItemEditor
      {...itemForm}
      title={item.name}
      storedItem={item}
      saveItem={saveItem}
    />
  );
}

export function ItemEditorScreen({
  route: { params },
}: ScreenProps<'ItemEditor'>) {
  return 'itemId' in params ? (
    <StoredItemEditor itemId={params.itemId} />
  ) : (
    <NewItemEditor {...params} />
  );
}
