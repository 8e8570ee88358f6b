import { t } from '@lingui/core/macro';
import Equal from 'lucide-react-native/icons/equal';
import Plus from 'lucide-react-native/icons/plus';
import { ListRow } from '../../../components/ListRow';
import { OptionCard } from '../../../components/OptionCard';
import { RowGroup } from '../../../components/RowGroup';
import { SheetModal } from '../../../components/SheetModal';
import { formatWithUnit } from '../../../i18n/numbers';
import type { ReceiptReview } from './useReceiptReview';

type ManualChecksSheetProps = {
  review: ReceiptReview;
  onChoose: (addsToManualChecks: boolean) => void;
  onClose: () => void;
};

/** Asks whether the receipt shows the packs that the user checked by hand, or further ones. */
export function ManualChecksSheet({
  review,
  onChoose,
  onClose,
}: ManualChecksSheetProps) {
  return (
    <SheetModal
      title={t`You’ve already checked off some of these`}
      onClose={onClose}
    >
      <OptionCard
        icon={Equal}
        title={t`It’s the same shopping`}
        description={t`Use the receipt’s amounts instead.`}
        onPress={() => onChoose(false)}
      />
      <OptionCard
        icon={Plus}
        title={t`It’s another store`}
        description={t`Add the receipt to what you checked off.`}
        onPress={() => onChoose(true)}
      />
      <RowGroup>
        {review.manualChanges.flatMap(change => {
          const item = review.itemsById.get(change.itemId);
          if (!item) return [];
          const checkedQuantity = formatWithUnit(
            change.manualQuantity,
            item.unit,
          );
          const receiptQuantity = formatWithUnit(change.difference, item.unit);
          return (
            <ListRow
              key={item.id}
              title={item.name}
              caption={t`You checked off ${checkedQuantity}. The receipt has ${receiptQuantity}.`}
            />
          );
        })}
      </RowGroup>
    </SheetModal>
  );
}
