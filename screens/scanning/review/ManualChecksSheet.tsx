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
    <SheetModal title="You’ve already ticked some of these" onClose={onClose}>
      <OptionCard
        icon={Equal}
        title="It’s the same shopping"
        description="Use the receipt’s amounts instead."
        onPress={() => onChoose(false)}
      />
      <OptionCard
        icon={Plus}
        title="It’s another shop"
        description="Add the receipt to what you ticked."
        onPress={() => onChoose(true)}
      />
      <RowGroup>
        {review.manualChanges.flatMap(change => {
          const item = review.itemsById.get(change.itemId);
          if (!item) return [];
          const manual = formatWithUnit(change.manualQuantity, item.unit);
          const bought = formatWithUnit(change.difference, item.unit);
          return (
            <ListRow
              key={item.id}
              title={item.name}
              caption={`You ticked ${manual}. The receipt has ${bought}.`}
            />
          );
        })}
      </RowGroup>
    </SheetModal>
  );
}
