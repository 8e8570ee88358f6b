import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/dialog/useDialog';
import { FormTextField } from '../../../components/FormTextField';
import { SheetModal } from '../../../components/SheetModal';
import { parseTypedBarcode } from '../../../domain/items/barcode';
import { useBusyAction } from '../../../hooks/useBusyAction';

const formSchema = z.object({
  barcode: z.string().transform((text, context) => {
    const barcode = parseTypedBarcode(text);
    if (barcode !== null) return barcode;
    context.addIssue(
      text.trim() === ''
        ? t`Enter the numbers under the bars`
        : t`That isn’t a barcode. Check each digit, including the small ones at each end`,
    );
    return z.NEVER;
  }),
});

type TypedBarcodeSheetProps = {
  /** Receives the normalised barcode. */
  onSubmit: (barcode: string) => void;
  onClose: () => void;
};

export function TypedBarcodeSheet({
  onSubmit,
  onClose,
}: TypedBarcodeSheetProps) {
  const dialog = useDialog();
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { barcode: '' },
  });
  const submitForm = () =>
    void handleSubmit(({ barcode }) => onSubmit(barcode))();

  const [requestClose] = useBusyAction(async () => {
    const canClose =
      getValues('barcode').trim() === '' ||
      (await dialog.confirm({
        title: t`Discard this number?`,
        confirmLabel: t`Discard`,
        cancelLabel: t`Keep editing`,
        destructive: true,
      }));
    if (canClose) onClose();
  });

  return (
    <SheetModal
      title={t`Type the barcode`}
      onClose={() => requestClose()}
      footer={<Button label={t`Look up`} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="barcode"
        label={t`Barcode number`}
        hint={t`The 8, 12 or 13 digits under the bars`}
        keyboardType="number-pad"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </SheetModal>
  );
}
