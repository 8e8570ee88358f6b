import { t } from '@lingui/core/macro';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { RowGroup } from '../../../components/RowGroup';
import { SheetModal } from '../../../components/SheetModal';
import { Text } from '../../../components/Text';
import { PriceChangeRow } from './PriceChangeRow';
import type { ReceiptReview } from './useReceiptReview';

type PriceChangesSheetProps = { review: ReceiptReview; onClose: () => void };

export function PriceChangesSheet({ review, onClose }: PriceChangesSheetProps) {
  const { priceChanges, isPriceAccepted, setPricesAccepted } = review;
  const usualChanges = priceChanges.filter(change => !change.isUnusual);
  const areAllAccepted = usualChanges.every(isPriceAccepted);
  const acceptLabel =
    usualChanges.length === priceChanges.length
      ? t({ message: 'Use all', context: 'accept new prices' })
      : t({ message: 'Use the rest', context: 'accept new prices' });
  return (
    <SheetModal
      title={t`New prices`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={
              areAllAccepted
                ? t({ message: 'Use none', context: 'accept new prices' })
                : acceptLabel
            }
            onPress={() =>
              setPricesAccepted(
                areAllAccepted ? priceChanges : usualChanges,
                !areAllAccepted,
              )
            }
          />
          <Button label={t`Done`} onPress={onClose} />
        </ButtonRow>
      }
    >
      <Text color="textSecondary">
        {t`Choose the prices to use from now on. Leave one-time offers switched off.`}
      </Text>
      <RowGroup>
        {priceChanges.map(change => (
          <PriceChangeRow
            key={change.item.id}
            title={change.item.name}
            change={change}
            review={review}
          />
        ))}
      </RowGroup>
    </SheetModal>
  );
}
