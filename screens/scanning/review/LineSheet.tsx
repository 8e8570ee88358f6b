import { createSelector } from 'reselect';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListRow } from '../../../components/ListRow';
import { NumberStepper } from '../../../components/NumberStepper';
import { OptionSheet } from '../../../components/OptionSheet';
import { RowGroup } from '../../../components/RowGroup';
import { SelectField } from '../../../components/SelectField';
import { SheetModal } from '../../../components/SheetModal';
import { formatWithUnit } from '../../../i18n/numbers';
import { compareByName, type Item } from '../../../domain/items/item';
import { MAX_PACK_COUNT } from '../../../domain/limits';
import {
  getLinePurchase,
  type ReviewLine,
} from '../../../domain/receipt/reviewLines';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectActiveItems } from '../../../store/selectors/records';
import { getPrintedName } from './describeLine';
import { PriceChangeRow } from './PriceChangeRow';
import type { ReceiptReview } from './useReceiptReview';

const selectItemOptions = createSelector([selectActiveItems], items =>
  [...items].sort(compareByName).map(item => ({
    value: item.id,
    label: item.name,
    caption: item.category,
  })),
);

type LineProps = { line: ReviewLine; review: ReceiptReview };

function PackCountRow({ line, item, review }: LineProps & { item: Item }) {
  if (review.isAlreadyCounted(item.id)) {
    return (
      <ListRow
        title="Already counted"
        caption="An earlier scan of this receipt counted these packs."
      />
    );
  }
  const packSize = `${formatWithUnit(item.packSize, item.unit)} each`;
  const isEstimate = line.packCount === null;
  return (
    <ListRow
      title="Packs"
      caption={isEstimate ? `${packSize}, our estimate` : packSize}
      control={
        <NumberStepper
          label="Packs"
          min={1}
          max={MAX_PACK_COUNT}
          value={getLinePurchase(line, item).packCount}
          onChange={packCount => review.updateLine(line.index, { packCount })}
        />
      }
    />
  );
}

/** Edits one line. A line without an item opens straight on the item picker. */
export function LineSheet({
  line,
  review,
  onClose,
}: LineProps & { onClose: () => void }) {
  const options = useAppSelector(selectItemOptions);
  const item = line.itemId !== null && review.itemsById.get(line.itemId);
  const assignItem = (itemId: string) => review.assignLine(line, itemId);
  const ignoreButton = (
    <Button
      variant="secondary"
      label="Always ignore"
      onPress={() => {
        review.assignLine(line, null);
        onClose();
      }}
    />
  );

  if (!item) {
    return (
      <OptionSheet
        title={getPrintedName(line)}
        options={options}
        value={null}
        onSelect={assignItem}
        onClose={onClose}
        footer={ignoreButton}
      />
    );
  }

  const priceChange = review.priceChanges.find(
    change => change.item.id === item.id,
  );
  function acceptLine() {
    review.updateLine(line.index, { isAccepted: true });
    onClose();
  }

  return (
    <SheetModal
      title="Change this line"
      onClose={onClose}
      footer={
        <ButtonRow>
          {ignoreButton}
          <Button
            label={line.isAccepted ? 'Done' : 'Use this match'}
            onPress={acceptLine}
          />
        </ButtonRow>
      }
    >
      <SelectField
        label="Item"
        hint={`On the receipt: ${line.rawLine}`}
        options={options}
        value={item.id}
        onChange={assignItem}
      />
      <RowGroup>
        <PackCountRow line={line} item={item} review={review} />
        {priceChange && line.isAccepted && (
          <PriceChangeRow
            title="Use the new price"
            change={priceChange}
            review={review}
          />
        )}
      </RowGroup>
    </SheetModal>
  );
}
