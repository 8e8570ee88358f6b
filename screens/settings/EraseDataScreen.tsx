import { zodResolver } from '@hookform/resolvers/zod';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast/useToast';
import { useActions } from '../../hooks/useActions';
import { useBusyAction } from '../../hooks/useBusyAction';
import type { ScreenProps } from '../../navigation/routes';
import { DataExportRow } from '../common/backup/DataExportRow';

const CONFIRMATION_WORD = 'ERASE';

const formSchema = z.object({
  confirmation: z
    .string()
    .refine(
      text => text.trim() === CONFIRMATION_WORD,
      `Enter the word ${CONFIRMATION_WORD}, in capitals`,
    ),
});

export function EraseDataScreen({ navigation }: ScreenProps<'EraseData'>) {
  const { eraseRecords } = useActions();
  const { showSuccess } = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { confirmation: '' },
  });
  const [eraseData, isErasing] = useBusyAction(
    handleSubmit(async () => {
      if (await eraseRecords()) showSuccess('All data erased');
    }),
  );

  return (
    <StackScreen
      header={<StackHeader title="Erase all data" onBack={navigation.goBack} />}
      footer={
        <Button
          label="Erase everything"
          variant="danger"
          busy={isErasing}
          onPress={eraseData}
        />
      }
    >
      <Notice
        tone="danger"
        icon={TriangleAlert}
        title="This can’t be undone"
        text="Your household, items, lists, history and reminder will be removed from this phone."
      />
      <Text color="textSecondary">
        Putby can’t bring it back, so export a copy first if you might want it.
      </Text>
      <RowGroup>
        <DataExportRow />
      </RowGroup>
      <FormTextField
        control={control}
        name="confirmation"
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Text variant="caption" color="textSecondary">
        Your subscription is kept, not cancelled.
      </Text>
    </StackScreen>
  );
}
