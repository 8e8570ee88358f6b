import { t } from '@lingui/core/macro';
import { type ReactNode, useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { OptionSheet } from '../../../components/OptionSheet';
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
import { formatPackName } from '../../../i18n/packs';
import { useFieldFormats } from './useFieldFormats';
import { PackSizeFields } from './PackSizeFields';
import { usePackForm } from './usePackForm';

type JoinItemSheetProps = {
  product: Product;
  items: readonly Item[];
  /** Without one, the sheet opens on a list in which one tap joins an item. */
  initialItem: Item | undefined;
  caption?: string;
  /** A button at the end of the footer. */
  otherAction?: ReactNode;
  onJoin: (item: Item, pack: Pack) => Promise<void>;
  onClose: () => void;
};

export function JoinItemSheet({
  product,
  items,
  initialItem,
  caption = t`Its brands share one stock and one goal`,
  otherAction,
  onJoin,
  onClose,
}: JoinItemSheetProps) {
  const { formatQuantity } = useFieldFormats();
  const [item, setItem] = useState(initialItem);
  const [isListShown, setIsListShown] = useState(!initialItem);
  const getSize = (target: Item | undefined) =>
    target ? (getProductSize(product, target) ?? target.packSize) : 0;
  const form = usePackForm({ ...product, size: getSize(initialItem) });
  const [joinItem, isSaving] = useBusyAction(() =>
    form.handleSubmit(pack => item && onJoin(item, pack))(),
  );
  const sortedItems = useMemo(() => [...items].sort(compareByName), [items]);
  const options = sortedItems.map(option => ({
    value: option.id,
    label: option.name,
    caption: formatPackName(option, getSize(option)),
  }));

  function joinListedItem(itemId: string) {
    const listedItem = items.find(({ id }) => id === itemId);
    if (!listedItem) return;
    const { barcode, price } = product;
    void onJoin(listedItem, { barcode, price, size: getSize(listedItem) });
  }

  function selectItem(itemId: string) {
    const selectedItem = items.find(({ id }) => id === itemId);
    setItem(selectedItem);
    form.setValue('size', formatQuantity(getSize(selectedItem)));
  }

  return (
    <SheetModal
      title={t`Add to an item`}
      caption={caption}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t`Add this pack`}
            disabled={!item}
            busy={isSaving}
            onPress={joinItem}
          />
          {otherAction}
        </>
      }
    >
      <SelectField
        label={t`Item`}
        options={options}
        value={item?.id ?? null}
        onChange={selectItem}
      />
      {item && <PackSizeFields control={form.control} unit={item.unit} />}
      {isListShown && (
        <OptionSheet
          title={t`Which item is it?`}
          caption={caption}
          options={options}
          value={null}
          onSelect={joinListedItem}
          onClose={onClose}
          footer={
            <>
              <Button
                variant="secondary"
                label={t`Set a different size`}
                onPress={() => setIsListShown(false)}
              />
              {otherAction}
            </>
          }
        />
      )}
    </SheetModal>
  );
}
