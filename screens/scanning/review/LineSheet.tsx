import { t } from '@lingui/core/macro';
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
import { formatCategory } from '../../../i18n/labels';
import { getLocale } from '../../../i18n/locale';
import { formatWithUnit } from '../../../i18n/numbers';
import { compareByName, type Item } from '../../../domain/items/item';
import {
  MAX_PACK_COUNT,
  MAX_QUANTITY,
  MIN_QUANTITY,
} from '../../../domain/limits';
import type { Packs } from '../../../domain/receipt/receipt';
import { isEstimated } from '../../../domain/receipt/review/measurePacks';
import type { ReviewLine } from '../../../domain/receipt/review/reviewLines';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useDecimalInputFormat } from '../../../hooks/useDecimalInputFormat';
import { selectActiveItems } from '../../../store/selectors/records';
import { getPrintedName } from './describeLine';
import { PriceChangeRow } from './PriceChangeRow';
import type { ReceiptReview } from './useReceiptReview';

const selectItemOptions = createSelector(
  [selectActiveItems, getLocale],
  items =>
    [...items].sort(compareByName).map(item => ({
      value: item.id,
      label: item.name,
      caption: formatCategory(item.category),
    })),
);

type LineProps = { line: ReviewLine; review: ReceiptReview };

function PackRows({ line, item, review }: LineProps & { item: Item }) {
  const formatDecimalInput = useDecimalInputFormat();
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
        title={t`Packs`}
        caption={isEstimate ? t`Our estimate from the price` : undefined}
        control={
          <NumberStepper
            label={t`Packs`}
            min={1}
            max={MAX_PACK_COUNT}
            value={packs.count}
            onChange={count => updatePacks({ count })}
          />
        }
      />
      <ListRow
        title={t`Pack size`}
        caption={t`${{ quantity: formatWithUnit(packs.size, item.unit) }} each`}
        control={
          <NumberStepper
            label={t`Pack size`}
            formatDecimal={formatDecimalInput}
            min={MIN_QUANTITY}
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
      label={t`Always ignore`}
      onPress={() => {
        review.assignLine(line, null);
        onClose();
      }}
    />
  );

  if (line.isConfirmed) {
    return (
      <SheetModal
        title={t`Already in your stock`}
        onClose={onClose}
        footer={<Button label={t`Done`} onPress={onClose} />}
      >
        <Text color="textSecondary">
          {t`You confirmed this line with an earlier list, so it isn’t counted again. To change it, undo that purchase or correct the stock on the item’s page.`}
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
      title={t`Change this line`}
      onClose={onClose}
      footer={
        <ButtonRow>
          {ignoreButton}
          <Button
            label={line.isAccepted ? t`Done` : t`Use this match`}
            onPress={acceptLine}
          />
        </ButtonRow>
      }
    >
      <SelectField
        label={t`Item`}
        hint={t`On the receipt: ${{ printedText: line.text }}`}
        options={options}
        value={item.id}
        onChange={assignItem}
      />
      <RowGroup>
        <PackRows line={line} item={item} review={review} />
        {priceChange && line.isAccepted && (
          <PriceChangeRow
            title={t`Use the new price`}
            change={priceChange}
            review={review}
          />
        )}
      </RowGroup>
    </SheetModal>
  );
}
