import { t } from '@lingui/core/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/toast/useToast';
import type { ItemInput } from '../../domain/items/item';
import {
  createBlankItem,
  getItemChanges,
} from '../../domain/items/itemEditing';
import { addDatedBatches } from '../../domain/scanning/stockScanOperations';
import { getUnitSystem } from '../../domain/units/units';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { formatFullDate } from '../../i18n/dates';
import type { NewItemParams, ScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/selectors/records';
import { useInitialItem } from '../common/items/useInitialItem';
import { ItemEditor } from './ItemEditor';
import { LookupNotice } from './LookupNotice';
import { useItemForm } from './useItemForm';

function NewItemEditor({
  kind,
  prefill = {},
  listGroup,
  lookupStatus,
  bestBefore,
}: NewItemParams) {
  const { addItems, addItemToList } = useActions();
  const toast = useToast();
  const today = useAppSelector(selectToday);
  const unitSystem = getUnitSystem(useServices().locale.getRegionCode());
  const blankItem = createBlankItem(prefill.kind ?? kind, unitSystem);
  const itemForm = useItemForm({ ...blankItem, ...prefill }, prefill);
  const chosenKind = useWatch({ control: itemForm.form.control, name: 'kind' });

  async function saveItem(input: ItemInput) {
    const newItem = bestBefore
      ? addDatedBatches(input, today, bestBefore)
      : input;
    const isSaved = await (listGroup
      ? addItemToList(newItem, listGroup)
      : addItems([newItem]));
    const itemName = input.name;
    const otherListText =
      input.kind === 'food'
        ? t`${itemName} added to Food`
        : t`${itemName} added to Supplies`;
    if (isSaved) {
      toast.showSuccess(
        input.kind === kind ? t`${itemName} added` : otherListText,
      );
    }
    return isSaved;
  }

  return (
    <ItemEditor
      {...itemForm}
      title={chosenKind === 'food' ? t`New food` : t`New supply`}
      saveItem={saveItem}
    >
      {lookupStatus && <LookupNotice status={lookupStatus} />}
      {bestBefore && (
        <Notice
          tone="neutral"
          icon={CalendarCheck}
          title={t`Best before ${{ date: formatFullDate(bestBefore) }}`}
          text={t`The stock that you enter here gets this date.`}
        />
      )}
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
    if (isSaved) toast.showSuccess(t`Changes saved`);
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
