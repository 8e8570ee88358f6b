import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/SelectField';
import { SheetModal } from '../../../components/SheetModal';
import {
  compareByName,
  type Item,
  type Pack,
} from '../../../domain/items/item';
import {
  getProductSize,
  type Product,
} from '../../../domain/items/packEditing';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useFieldFormats } from '../useFieldFormats';
import { PackSizeFields } from './PackSizeFields';
import { usePackForm } from './usePackForm';

type JoinItemSheetProps = {
  product: Product;
  items: readonly Item[];
  initialItem: Item | undefined;
  onJoin: (item: Item, pack: Pack) => Promise<void>;
  onClose: () => void;
};

export function JoinItemSheet({
  product,
  items,
  initialItem,
  onJoin,
  onClose,
}: JoinItemSheetProps) {
  const { formatQuantity } = useFieldFormats();
  const [item, setItem] = useState(initialItem);
  const getSize = (target: Item | undefined) =>
    target ? (getProductSize(product, target) ?? target.packSize) : 0;
  const form = usePackForm({ ...product, size: getSize(initialItem) });
  const [joinItem, isSaving] = useBusyAction(() =>
    form.handleSubmit(pack => item && onJoin(item, pack))(),
  );
  const options = useMemo(
    () =>
      [...items]
        .sort(compareByName)
        .map(({ id, name }) => ({ value: id, label: name })),
    [items],
  );

  function selectItem(itemId: string) {
    const selectedItem = items.find(({ id }) => id === itemId);
    setItem(selectedItem);
    form.setValue('size', formatQuantity(getSize(selectedItem)));
  }

  return (
    <SheetModal
      title="Add to an item"
      caption="Its brands share one stock and one goal"
      onClose={onClose}
      footer={
        <Button
          label="Add this pack"
          disabled={!item}
          busy={isSaving}
          onPress={joinItem}
        />
      }
    >
      <SelectField
        label="Item"
        options={options}
        value={item?.id ?? null}
        onChange={selectItem}
      />
      {item && <PackSizeFields control={form.control} unit={item.unit} />}
    </SheetModal>
  );
}
