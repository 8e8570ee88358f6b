import { ListRow } from '../../../components/ListRow';
import type { ItemQuantity } from '../../../domain/shopping/putAwayOperations';
import { formatWithUnit } from '../../../i18n/numbers';
import { useLocationNames } from './useLocationNames';

export function PurchaseRow({
  item,
  quantity,
  isForReserve,
}: ItemQuantity & { isForReserve: boolean }) {
  return (
    <ListRow
      accessible
      title={item.name}
      caption={useLocationNames(isForReserve ? [item.lastLocationId] : [])}
      value={formatWithUnit(quantity, item.unit)}
      valueColor="textSecondary"
    />
  );
}
