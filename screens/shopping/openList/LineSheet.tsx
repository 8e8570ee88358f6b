import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/dialog/useDialog';
import { FormDecimalField } from '../../../components/FormDecimalField';
import { SheetModal } from '../../../components/SheetModal';
import { getCurrencySymbol } from '../../../i18n/numbers';
import { formatPack, GROUP_TITLES } from '../../../i18n/shoppingList';
import { hasPrice } from '../../../domain/items/item';
import {
  getLineKey,
  type ShoppingLine,
} from '../../../domain/shopping/shoppingLine';
import { useActions } from '../../../hooks/useActions';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useMoneyInputFormat } from '../../../hooks/useMoneyInputFormat';
import { selectCurrency } from '../../../store/selectors/records';
import { createNumberTextSchema, PRICE_RULES } from '../../common/formSchemas';

const priceFormSchema = z.object({
  packPrice: createNumberTextSchema(PRICE_RULES),
});

type LineSheetProps = { line: ShoppingLine; onClose: () => void };

export function LineSheet({ line, onClose }: LineSheetProps) {
  const { removeLine, setItemPrice } = useActions();
  const dialog = useDialog();
  const isFocused = useIsFocused();
  const currency = useAppSelector(selectCurrency);
  const formatInput = useMoneyInputFormat();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: {
      packPrice: hasPrice(line) ? formatInput(line.packPrice) : '',
    },
  });

  const [savePrice, isSaving] = useBusyAction(() =>
    handleSubmit(async ({ packPrice }) => {
      if (!isDirty || (await setItemPrice(line.itemId, packPrice))) onClose();
    })(),
  );

  const [requestRemoval] = useBusyAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: `Remove ${line.name} from this list?`,
      message: 'Putby keeps tracking it, and you can add it back with +.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed && (await removeLine(getLineKey(line)))) onClose();
  });

  const [requestClose] = useBusyAction(async () => {
    const canClose =
      !isDirty ||
      (await dialog.confirm({
        title: 'Discard the new price?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (canClose) onClose();
  });

  // A modal would cover a screen that opens over this one, such as the Paywall. The form keeps its text.
  if (!isFocused) return null;

  return (
    <SheetModal
      title={line.name}
      caption={`${GROUP_TITLES[line.group]} · ${formatPack(line)}`}
      onClose={requestClose}
      footer={
        <>
          <Button label="Save price" busy={isSaving} onPress={savePrice} />
          <Button
            variant="dangerText"
            size="compact"
            label="Remove from list"
            onPress={requestRemoval}
          />
        </>
      }
    >
      <FormDecimalField
        control={control}
        name="packPrice"
        label="Price per pack"
        hint="Future lists use this price too."
        prefix={getCurrencySymbol(currency)}
        onSubmitEditing={() => savePrice()}
      />
    </SheetModal>
  );
}
