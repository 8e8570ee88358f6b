import { Button } from '../../components/Button';
import { ItemIcon } from '../../components/ItemIcon';
import { ListRow } from '../../components/ListRow';
import type { PastDateFood } from '../../domain/weeks/closePlan';
import { formatWithUnit } from '../../i18n/numbers';

type PastDateRowProps = {
  food: PastDateFood;
  onChangeKept: (itemId: string, isKept: boolean) => void;
};

export function PastDateRow({
  food: { item, quantity, isKept },
  onChangeKept,
}: PastDateRowProps) {
  const quantityText = formatWithUnit(quantity, item.unit);
  return (
    <ListRow
      accessible
      leading={<ItemIcon item={item} size={36} />}
      title={item.name}
      caption={isKept ? `Keeping ${quantityText}` : `${quantityText} gone`}
      control={
        <Button
          variant="text"
          size="compact"
          label={isKept ? 'Don’t keep' : 'Keep'}
          aria-label={isKept ? `Don’t keep ${item.name}` : `Keep ${item.name}`}
          className="-mr-4"
          onPress={() => onChangeKept(item.id, !isKept)}
        />
      }
    />
  );
}
