import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { SheetPanel } from '../../components/SheetPanel';
import { formatWithUnit } from '../../i18n/numbers';
import type { Item } from '../../domain/items/item';
import type { StockChange } from '../../domain/stock/stock';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStockUndo } from '../common/items/useStockUndo';
import { QuantityField } from './QuantityField';
import { StockPreview } from './StockPreview';
import type { QuantityInput } from './useQuantityInput';

type StockSheetProps = PropsWithChildren<{
  title: string;
  submitLabel: string;
  item: Item;
  input: QuantityInput;
  /** The size of the quick amounts. Defaults to the usual pack's. */
  packSize?: number;
  hint?: string;
  /** Fields that follow the quantity. */
  detailFields?: ReactNode;
  hasOtherEdits?: boolean;
  /** True while one of `detailFields` shows an error. */
  hasOtherErrors?: boolean;
  getChange: (quantity: number) => StockChange;
  saveChange: (quantity: number) => Promise<boolean>;
  /** Replaces the reversal of stock as the toast's Undo. */
  undoChange?: () => Promise<boolean>;
  describeResult: (quantityText: string) => string;
}>;

/** A sheet that previews and saves one change to an item's stock. `children` precede the quantity. */
export function StockSheet({
  title,
  submitLabel,
  item,
  input,
  packSize,
  hint,
  detailFields,
  hasOtherEdits = false,
  hasOtherErrors = false,
  getChange,
  saveChange,
  undoChange,
  describeResult,
  children,
}: StockSheetProps) {
  const navigation = useAppNavigation();
  const runWithUndo = useStockUndo();
  const leaveScreen = useDiscardGuard(input.isTyped || hasOtherEdits);
  const [submitChange, isSaving] = useBusyAction(async () => {
    const quantity = input.submitQuantity();
    if (quantity === null) return;
    const isSaved = await runWithUndo(
      () => saveChange(quantity),
      describeResult(formatWithUnit(quantity, item.unit)),
      undoChange,
    );
    if (isSaved) leaveScreen();
  });

  return (
    <SheetPanel
      title={title}
      caption={item.name}
      onClose={navigation.goBack}
      footer={
        <Button
          label={submitLabel}
          busy={isSaving}
          disabled={hasOtherErrors}
          onPress={submitChange}
        />
      }
    >
      {children}
      <QuantityField
        item={item}
        input={input}
        packSize={packSize}
        hint={hint}
      />
      {detailFields}
      <StockPreview item={item} change={getChange(input.quantity ?? 0)} />
    </SheetPanel>
  );
}
