import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { IconButton } from '../../components/IconButton';
import { ItemIcon } from '../../components/ItemIcon';
import { ListRow } from '../../components/ListRow';
import { formatMoney } from '../../i18n/numbers';
import { formatPack } from '../../i18n/shoppingList';
import { hasPrice, type Item } from '../../domain/items/item';
import {
  getLineKey,
  isFromReserve,
  type LineGroup,
} from '../../domain/shopping/shoppingLine';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { joinCaptions } from '../../i18n/lists';
import { selectCurrency } from '../../store/selectors/records';
import { useIsCompactLayout } from '../../theme/layout';
import { PackStepper } from './PackStepper';
import { selectLinesByKey } from '../../store/selectors/shopping';

type AddListLineRowProps = { item: Item; group: LineGroup };

export const AddListLineRow = memo(function AddListLineRow({
  item,
  group,
}: AddListLineRowProps) {
  const { addLine, removeLine, setBoughtPacks } = useActions();
  const isCompact = useIsCompactLayout();
  const currency = useAppSelector(selectCurrency);
  const lineKey = getLineKey({ group, itemId: item.id });
  const line = useAppSelector(state => selectLinesByKey(state).get(lineKey));

  function changePackCount(packCount: number) {
    const isRemoval = packCount === 0 && line?.source === 'manual';
    void (isRemoval ? removeLine(lineKey) : setBoughtPacks(lineKey, packCount));
  }

  const price = hasPrice(item)
    ? formatMoney(item.packPrice, currency)
    : t`No price`;
  return (
    <ListRow
      accessible
      leading={isCompact ? undefined : <ItemIcon item={item} />}
      title={item.name}
      caption={joinCaptions([formatPack(item), price])}
      control={
        line && !isFromReserve(line) ? (
          <PackStepper line={line} onChange={changePackCount} />
        ) : (
          <IconButton
            icon={Plus}
            label={t`Add ${{ itemName: item.name }}`}
            onPress={() => void addLine(item.id, group)}
          />
        )
      }
    />
  );
});
