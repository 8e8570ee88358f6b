import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ItemIcon } from '../../components/ItemIcon';
import { ListHeading } from '../../components/ListHeading';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { addDecimals } from '../../domain/common/decimal';
import { formatWithUnit } from '../../i18n/numbers';
import type { ItemInput } from '../../domain/items/item';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency, selectToday } from '../../store/selectors/records';
import { DisclosureRow } from './DisclosureRow';
import {
  describeChanges,
  describeNewItem,
  describeStockLocation,
} from './itemDescriptions';
import type { ReviewEntry } from './reviewEntries';
import {
  describeIgnoredLine,
  describeNote,
  describeSkippedRow,
  type RowText,
} from './rowMessages';

type ReviewRowProps = {
  entry: ReviewEntry;
  onToggleGroup: (key: string) => void;
};

function formatTotalQuantity({ pantryQty, reserveQty, unit }: ItemInput) {
  return formatWithUnit(addDecimals(pantryQty, reserveQty), unit);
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
  onToggleGroup,
}: ReviewRowProps) {
  const currency = useAppSelector(selectCurrency);
  const today = useAppSelector(selectToday);

  switch (entry.type) {
    case 'heading':
      return <ListHeading title={entry.title} />;
    case 'group':
      return (
        <DisclosureRow
          aria-label={`${entry.title}, ${entry.countText}. ${entry.caption}`}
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
    case 'update': {
      const { item } = entry.update;
      const changes = describeChanges(entry.update, currency, today);
      return (
        <ListRow
          accessible
          role="group"
          aria-label={[item.name, ...changes].join('. ').replace(/→/g, 'to')}
          leading={<ItemIcon item={item} />}
          title={item.name}
          caption={changes.join('\n')}
        />
      );
    }
    case 'newItem':
      return (
        <ListRow
          accessible
          leading={<ItemIcon item={entry.item} />}
          title={entry.item.name}
          caption={describeNewItem(entry.item, currency, today)}
          value={formatTotalQuantity(entry.item)}
          valueCaption={describeStockLocation(entry.item)}
        />
      );
  }
});
