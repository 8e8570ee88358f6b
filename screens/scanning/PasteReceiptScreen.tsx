import { zodResolver } from '@hookform/resolvers/zod';
import { plural, t } from '@lingui/core/macro';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { MAX_RECEIPT_LINE_COUNT } from '../../domain/receipt/receipt';
import { splitReceiptText } from '../../domain/receipt/splitReceiptText';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';

const formSchema = z.object({
  text: z
    .string()
    .transform(splitReceiptText)
    .refine(lines => lines.length > 0, {
      error: () => t`Paste the text of your order first`,
    })
    .refine(lines => lines.length <= MAX_RECEIPT_LINE_COUNT, {
      error: () =>
        plural(
          { lineCount: MAX_RECEIPT_LINE_COUNT },
          {
            one: 'That’s more than # line. Paste only the products and the total',
            other:
              'That’s more than # lines. Paste only the products and the total',
          },
        ),
    }),
});

export function PasteReceiptScreen({
  navigation,
}: ScreenProps<'PasteReceipt'>) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '' },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(({ text: lines }) =>
    leaveScreen(() => navigation.replace('ReceiptMatches', { lines })),
  );

  return (
    <StackScreen
      header={
        <StackHeader title={t`Paste an order`} onBack={navigation.goBack} />
      }
      footer={
        <Button label={t`Read order`} onPress={() => void submitForm()} />
      }
    >
      <Text color="textSecondary">
        {t`Copy the products and the total from your order’s email or web page. The text stays on your phone.`}
      </Text>
      <FormTextField
        control={control}
        name="text"
        label={t`Order text`}
        placeholder={t`Touch and hold here, then choose Paste`}
        multiline
        autoFocus
        autoCorrect={false}
      />
    </StackScreen>
  );
}
