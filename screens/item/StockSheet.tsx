import type { PropsWithChildren } from 'react';
import { Button } from '../../components/Button';
import { SheetPanel } from '../../components/SheetPanel';
import { useToast } from '../../components/toast/useToast';
import { formatWithUnit } from '../../i18n/numbers';
import type { Item } from '../../domain/items/item';
import type { StockChange } from '../../domain/stock/stock';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { QuantityField } from './QuantityField';
import { StockPreview } from './StockPreview';
import type { QuantityInput } from './useQuantityInput';

type StockSheetProps = PropsWithChildren<{
  title: string;
  submitLabel: string;
  item: Item;
  input: QuantityInput;
  hint?: string;
  getChange: (quantity: number) => StockChange;
  saveChange: (quantity: number) => Promise<boolean>;
  describeResult: (quantityText: string) => string;
}>;

/** A sheet that previews and saves one change to an item's stock. `children` precede the quantity. */
export function StockSheet({
  title,
  submitLabel,
  item,
  input,
  hint,
  getChange,
  saveChange,
  describeResult,
  children,
}: StockSheetProps) {
  const navigation = useAppNavigation();
  const toast = useToast();
  const leaveScreen = useDiscardGuard(input.isTyped);
  const [submitChange, isSaving] = useBusyAction(async () => {
    const quantity = input.submitQuantity();
    if (quantity === null || !(await saveChange(quantity))) return;
    leaveScreen();
    toast.showSuccess(describeResult(formatWithUnit(quantity, item.unit)));
  });

  return (
    <SheetPanel
      title={title}
      caption={item.name}
      onClose={navigation.goBack}
      footer={
        <Button label={submitLabel} busy={isSaving} onPress={submitChange} />
      }
    >
      {children}
      <QuantityField item={item} input={input} hint={hint} />
      <StockPreview item={item} change={getChange(input.quantity ?? 0)} />
    </SheetPanel>
  );
}
