import { t } from '@lingui/core/macro';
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
import { getBuyIntervalLabels } from '../common/items/buyIntervalLabels';

const describePack = (index: number) =>
  index === 0 ? t`Usual pack` : t`Other pack`;

export function ItemFacts({ item }: { item: Item }) {
  const currency = useAppSelector(selectCurrency);
  const { unit, weeklyUse, shelfLifeMonths, isLongTerm } = item;
  const packs = getPacks(item);
  const hasSeveralPacks = packs.length > 1;
  return (
    <RowGroup>
      {isLongTerm ? (
        <ListRow
          title={t({ message: 'Storage', context: 'how an item is kept' })}
          value={t`Long-term`}
        />
      ) : (
        <ListRow
          title={t`Weekly use`}
          value={weeklyUse > 0 ? formatWithUnit(weeklyUse, unit) : t`Not set`}
        />
      )}
      {packs.map((pack, index) => (
        <ListRow
          key={index}
          title={formatPackName(item, pack.size)}
          caption={hasSeveralPacks ? describePack(index) : undefined}
          value={
            pack.price > 0 ? formatMoney(pack.price, currency) : t`No price`
          }
          valueCaption={
            hasSeveralPacks ? formatUnitPrice(pack, unit, currency) : undefined
          }
        />
      ))}
      {!isLongTerm && (
        <ListRow
          title={t({
            message: 'Bought',
            context: 'how often an item is bought',
          })}
          value={getBuyIntervalLabels()[item.buyEvery]}
        />
      )}
      {shelfLifeMonths !== null && (
        <ListRow
          title={t`Shelf life`}
          value={formatShelfLife(shelfLifeMonths)}
        />
      )}
    </RowGroup>
  );
}
