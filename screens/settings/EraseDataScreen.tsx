import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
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

function createFormSchema(word: string) {
  return z.object({
    confirmation: z
      .string()
      .refine(
        text => text.trim() === word,
        t`Enter the word ${word}, in capitals`,
      ),
  });
}

export function EraseDataScreen({ navigation }: ScreenProps<'EraseData'>) {
  const { eraseRecords } = useActions();
  const { showSuccess } = useToast();
  const word = t({
    message: 'ERASE',
    comment:
      'The user types this to confirm. One word in capitals, without accents',
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createFormSchema(word)),
    defaultValues: { confirmation: '' },
  });
  const [eraseData, isErasing] = useBusyAction(
    handleSubmit(async () => {
      if (await eraseRecords()) showSuccess(t`All data erased`);
    }),
  );

  return (
    <StackScreen
      header={
        <StackHeader title={t`Erase all data`} onBack={navigation.goBack} />
      }
      footer={
        <Button
          label={t`Erase everything`}
          variant="danger"
          busy={isErasing}
          onPress={eraseData}
        />
      }
    >
      <Notice
        tone="danger"
        icon={TriangleAlert}
        title={t`This can’t be undone`}
        text={t`Your household, items, lists, history and reminder will be removed from this phone.`}
      />
      <Text color="textSecondary">
        {t`Putby can’t bring it back, so export a copy first if you might want it.`}
      </Text>
      <RowGroup>
        <DataExportRow />
      </RowGroup>
      <FormTextField
        control={control}
        name="confirmation"
        label={t`Type ${word} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Text variant="caption" color="textSecondary">
        {t`Your subscription is kept, not canceled.`}
      </Text>
    </StackScreen>
  );
}
