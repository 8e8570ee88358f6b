import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ItemIcon } from '../../components/ItemIcon';
import { ListHeading } from '../../components/ListHeading';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { getTotalQuantity } from '../../domain/reserve/reserve';
import { joinLabels } from '../../i18n/lists';
import { formatWithUnit } from '../../i18n/numbers';
import type { StorageLocation } from '../../domain/household/household';
import type { ItemInput } from '../../domain/items/item';
import type { ItemOverride } from '../../domain/spreadsheet/planning/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency, selectToday } from '../../store/selectors/records';
import { DisclosureRow } from './DisclosureRow';
import {
  describeChanges,
  describeNewItem,
  describeStockArea,
} from './itemDescriptions';
import type { ItemEntry, ReviewEntry } from './reviewEntries';
import {
  describeIgnoredLine,
  describeNote,
  describeSkippedRow,
} from './rowMessages';
import type { RowText } from './noteMessages';

type ReviewRowProps = {
  entry: ReviewEntry;
  locations: readonly StorageLocation[];
  onToggleGroup: (key: string) => void;
  onEditItem: (entry: ItemEntry) => void;
  onOverrideItem: (key: string, override: ItemOverride) => void;
};

function formatTotalQuantity(item: ItemInput) {
  return formatWithUnit(getTotalQuantity(item), item.unit);
}

function GroupMemberRow({ title, caption }: RowText) {
  return (
    <View accessible className="ml-4 border-b border-border py-2.5">
      <Text variant="label">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

export const ReviewRow = memo(function ReviewRow({
  entry,
  locations,
  onToggleGroup,
  onEditItem,
  onOverrideItem,
}: ReviewRowProps) {
  const currency = useAppSelector(selectCurrency);
  const today = useAppSelector(selectToday);
  const context = { currency, today, locations };

  switch (entry.type) {
    case 'heading':
      return <ListHeading title={entry.title} />;
    case 'group':
      return (
        <DisclosureRow
          aria-label={`${joinLabels([entry.title, entry.countText])}. ${entry.caption}`}
          title={entry.title}
          caption={entry.caption}
          badge={<Badge label={entry.countText} tone={entry.tone} />}
          isExpanded={entry.isExpanded}
          onPress={() => onToggleGroup(entry.key)}
        />
      );
    case 'skippedRow':
      return <GroupMemberRow {...describeSkippedRow(entry.row)} />;
    case 'note':
      return <GroupMemberRow {...describeNote(entry.note)} />;
    case 'ignoredLine':
      return <GroupMemberRow {...describeIgnoredLine(entry.line)} />;
    case 'unchangedItem':
      return (
        <GroupMemberRow
          title={entry.item.name}
          caption={formatTotalQuantity(entry.item)}
        />
      );
    case 'excludedItem':
      return (
        <ListRow
          title={entry.name}
          titleColor="textSecondary"
          control={
            <Button
              label={t({
                message: 'Put back',
                comment: 'Returns an item that was left out to the import',
              })}
              aria-label={t`Put back ${{ itemName: entry.name }}`}
              variant="text"
              size="compact"
              className="-mr-4"
              onPress={() => onOverrideItem(entry.key, { isExcluded: false })}
            />
          }
        />
      );
    case 'update': {
      const { item, priorItem } = entry;
      const changes = describeChanges(priorItem, item, context);
      return (
        <ListRow
          leading={<ItemIcon item={item} />}
          title={item.name}
          caption={changes.join('\n')}
          chevron
          onPress={() => onEditItem(entry)}
        />
      );
    }
    case 'newItem': {
      const { summary, figures } = describeNewItem(entry.item, context);
      return (
        <ListRow
          leading={<ItemIcon item={entry.item} />}
          title={entry.item.name}
          caption={summary}
          value={formatTotalQuantity(entry.item)}
          valueCaption={describeStockArea(entry.item)}
          chevron
          onPress={() => onEditItem(entry)}
        >
          <Text variant="caption" color="textSecondary">
            {figures}
          </Text>
        </ListRow>
      );
    }
  }
});
