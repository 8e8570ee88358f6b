import { createSelector } from 'reselect';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListRow } from '../../../components/ListRow';
import { NumberStepper } from '../../../components/NumberStepper';
import { OptionSheet } from '../../../components/OptionSheet';
import { RowGroup } from '../../../components/RowGroup';
import { SelectField } from '../../../components/SelectField';
import { SheetModal } from '../../../components/SheetModal';
import { Text } from '../../../components/Text';
import { formatWithUnit } from '../../../i18n/numbers';
import { compareByName, type Item } from '../../../domain/items/item';
import { MAX_PACK_COUNT, MAX_QUANTITY } from '../../../domain/limits';
import type { Packs } from '../../../domain/receipt/receipt';
import { isEstimated } from '../../../domain/receipt/review/measurePacks';
import type { ReviewLine } from '../../../domain/receipt/review/reviewLines';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectActiveItems } from '../../../store/selectors/records';
import { getPrintedName } from './describeLine';
import { PriceChangeRow } from './PriceChangeRow';
import type { ReceiptReview } from './useReceiptReview';

const MIN_PACK_SIZE = 0.01;

const selectItemOptions = createSelector([selectActiveItems], items =>
  [...items].sort(compareByName).map(item => ({
    value: item.id,
    label: item.name,
    caption: item.category,
  })),
);

type LineProps = { line: ReviewLine; review: ReceiptReview };

function PackRows({ line, item, review }: LineProps & { item: Item }) {
  const { packs } = line;
  if (!packs) return null;
  const updatePacks = (changes: Partial<Packs>) =>
    review.updateLine(line.index, {
      packs: { ...packs, ...changes },
      hasEditedPacks: true,
    });
  const isEstimate = isEstimated(line, item) && !line.hasEditedPacks;
  return (
    <>
      <ListRow
        title="Packs"
        caption={isEstimate ? 'Our estimate from the price' : undefined}
        control={
          <NumberStepper
            label="Packs"
            min={1}
            max={MAX_PACK_COUNT}
            value={packs.count}
            onChange={count => updatePacks({ count })}
          />
        }
      />
      <ListRow
        title="Pack size"
        caption={`${formatWithUnit(packs.size, item.unit)} each`}
        control={
          <NumberStepper
            label="Pack size"
            decimal
            min={MIN_PACK_SIZE}
            max={MAX_QUANTITY}
            value={packs.size}
            onChange={size => updatePacks({ size })}
          />
        }
      />
    </>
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

  if (line.isConfirmed) {
    return (
      <SheetModal
        title="Already in your stock"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <Text color="textSecondary">
          You confirmed this line with an earlier list, so it isn’t counted
          again. To change it, undo that shop or correct the stock on the item’s
          page.
        </Text>
      </SheetModal>
    );
  }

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
        hint={`On the receipt: ${line.text}`}
        options={options}
        value={item.id}
        onChange={assignItem}
      />
      <RowGroup>
        <PackRows line={line} item={item} review={review} />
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
