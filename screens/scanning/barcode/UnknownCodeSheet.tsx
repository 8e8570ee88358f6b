import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { Button } from '../../../components/Button';
import type { Item, Pack } from '../../../domain/items/item';
import { addPack, findItemForProduct } from '../../../domain/items/packEditing';
import { useActions } from '../../../hooks/useActions';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectActiveItems } from '../../../store/selectors/records';
import { JoinItemSheet } from '../../common/packs/JoinItemSheet';
import type { UnknownCode } from './lookUpCode';

type UnknownCodeSheetProps = {
  unknownCode: UnknownCode;
  onJoined: () => void;
  onCreateItem: () => void;
  onClose: () => void;
};

/** Asks which item an unknown code belongs to, without leaving the camera. */
export function UnknownCodeSheet({
  unknownCode: { code, prefill, lookupStatus },
  onJoined,
  onCreateItem,
  onClose,
}: UnknownCodeSheetProps) {
  const { updateItem } = useActions();
  const items = useAppSelector(selectActiveItems);
  const { name, packSize, unit } = prefill;
  const likelyItem = useMemo(
    () => (name ? findItemForProduct(items, name) : undefined),
    [items, name],
  );
  const size = packSize && unit ? { quantity: packSize, unit } : null;

  async function joinItem(item: Item, pack: Pack) {
    if (await updateItem(item.id, addPack(item, pack))) onJoined();
  }

  return (
    <JoinItemSheet
      caption={
        lookupStatus === 'found' && name
          ? t`Open Food Facts lists this as “${{ productName: name }}”`
          : t`Putby doesn’t know this barcode yet`
      }
      product={{ barcode: code.barcode, price: 0, size }}
      items={items}
      initialItem={likelyItem}
      otherAction={
        <Button
          variant="text"
          label={t`It’s a new item`}
          onPress={onCreateItem}
        />
      }
      onJoin={joinItem}
      onClose={onClose}
    />
  );
}
