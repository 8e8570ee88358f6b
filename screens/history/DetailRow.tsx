import { memo } from 'react';
import { ItemIcon } from '../../components/ItemIcon';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectItemsById } from '../../store/selectors/records';
import type { Detail } from './weekDetailRows';

/** Opens the item, unless it has been deleted. */
export const DetailRow = memo(function DetailRow({
  detail,
}: {
  detail: Detail;
}) {
  const navigation = useAppNavigation();
  const { itemId = '', ...rowProps } = detail;
  const item = useAppSelector(selectItemsById).get(itemId);
  const openItem = () => navigation.navigate('ItemDetail', { itemId });
  return (
    <ListRow
      {...rowProps}
      accessible
      leading={item && <ItemIcon item={item} size={36} />}
      onPress={item?.archived === false ? openItem : undefined}
    />
  );
});
