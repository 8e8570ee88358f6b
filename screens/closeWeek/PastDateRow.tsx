import { t } from '@lingui/core/macro';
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
  const itemName = item.name;
  const amount = formatWithUnit(quantity, item.unit);
  return (
    <ListRow
      accessible
      leading={<ItemIcon item={item} size={36} />}
      title={item.name}
      caption={
        isKept
          ? t`Keeping ${{ quantity: amount }}`
          : t`${{ quantity: amount }} gone`
      }
      control={
        <Button
          variant="text"
          size="compact"
          label={
            isKept
              ? t`Don’t keep`
              : t({ message: 'Keep', context: 'do not throw food away' })
          }
          aria-label={isKept ? t`Don’t keep ${itemName}` : t`Keep ${itemName}`}
          className="-mr-4"
          onPress={() => onChangeKept(item.id, !isKept)}
        />
      }
    />
  );
}
