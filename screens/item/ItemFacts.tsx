import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { Item } from '../../domain/items/item';
import { getPacks } from '../../domain/items/packs';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  formatMoney,
  formatShelfLife,
  formatWithUnit,
} from '../../i18n/numbers';
import { formatPackName, formatUnitPrice } from '../../i18n/packs';
import { selectCurrency } from '../../store/selectors/records';
import { BUY_INTERVAL_LABELS } from '../common/items/buyIntervalLabels';

const describePack = (index: number) =>
  index === 0 ? 'Usual pack' : 'Other pack';

export function ItemFacts({ item }: { item: Item }) {
  const currency = useAppSelector(selectCurrency);
  const { unit, weeklyUse, shelfLifeMonths, isLongTerm } = item;
  const packs = getPacks(item);
  const hasSeveralPacks = packs.length > 1;
  return (
    <RowGroup>
      {isLongTerm ? (
        <ListRow title="Storage" value="Long-term" />
      ) : (
        <ListRow
          title="Weekly use"
          value={weeklyUse > 0 ? formatWithUnit(weeklyUse, unit) : 'Not set'}
        />
      )}
      {packs.map((pack, index) => (
        <ListRow
          key={index}
          title={formatPackName(item, pack.size)}
          caption={hasSeveralPacks ? describePack(index) : undefined}
          value={
            pack.price > 0 ? formatMoney(pack.price, currency) : 'No price'
          }
          valueCaption={
            hasSeveralPacks ? formatUnitPrice(pack, unit, currency) : undefined
          }
        />
      ))}
      {!isLongTerm && (
        <ListRow title="Bought" value={BUY_INTERVAL_LABELS[item.buyEvery]} />
      )}
      {shelfLifeMonths !== null && (
        <ListRow title="Shelf life" value={formatShelfLife(shelfLifeMonths)} />
      )}
    </RowGroup>
  );
}
