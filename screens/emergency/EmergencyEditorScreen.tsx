import { t } from '@lingui/core/macro';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { useDialog } from '../../components/dialog/useDialog';
import { Field } from '../../components/Field';
import { FieldRow } from '../../components/FieldRow';
import { FormDecimalField } from '../../components/FormDecimalField';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../components/toast/useToast';
import {
  EMERGENCY_TYPES,
  type EmergencyItem,
  type EmergencyItemInput,
} from '../../domain/emergency/emergency';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDecimalInputFormat } from '../../hooks/useDecimalInputFormat';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { selectEmergencyItems } from '../../store/selectors/records';
import { createUndoAction } from '../common/createUndoAction';
import { DateField } from '../common/DateField';
import {
  entryFormSchema,
  type EntryFormValues,
  NEW_ENTRY_VALUES,
  toEntryFormValues,
} from './entryForm';
import { EntryPreview } from './EntryPreview';
import { TYPE_LABELS } from '../common/emergency/labels';

const getTypeOptions = () =>
  EMERGENCY_TYPES.map(value => ({
    value,
    label: t(TYPE_LABELS[value]),
  }));

export function EmergencyEditorScreen({
  navigation,
  route,
}: ScreenProps<'EmergencyEditor'>) {
  const actions = useActions();
  const toast = useToast();
  const formatInput = useDecimalInputFormat();
  const dialog = useDialog();
  const entries = useAppSelector(selectEmergencyItems);
  // Read once, so that the screen does not change between its own delete and closing.
  const [entry] = useState(() =>
    entries.find(({ id }) => id === route.params?.emergencyItemId),
  );
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: entry
      ? toEntryFormValues(entry, formatInput)
      : NEW_ENTRY_VALUES,
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  async function saveEntry(input: EmergencyItemInput) {
    const isSaved = await (entry
      ? actions.updateEmergencyItem(entry.id, input)
      : actions.addEmergencyItem(input));
    if (!isSaved) return;
    toast.showSuccess(t`${{ name: input.name }} saved`);
    leaveScreen();
  }
  const [submitForm, isSaving] = useBusyAction(() => handleSubmit(saveEntry)());

  const [deleteEntry] = useBusyAction(async (deletedEntry: EmergencyItem) => {
    const { id, name } = deletedEntry;
    const isConfirmed = await dialog.confirm({
      title: t`Delete ${name}?`,
      message: t`It will be removed from your emergency food.`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (!isConfirmed || !(await actions.deleteEmergencyItem(id))) return;
    toast.showSuccess(
      t`${name} deleted`,
      createUndoAction(() => actions.restoreEmergencyItem(deletedEntry)),
    );
    leaveScreen();
  });

  const getNextKeyProps = (nextField: keyof EntryFormValues) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextField),
    }) as const;

  return (
    <StackScreen
      header={
        <StackHeader
          title={t`Emergency food`}
          onBack={navigation.goBack}
          action={
            entry && (
              <IconButton
                icon={Trash}
                label={t`Delete ${{ name: entry.name }}`}
                onPress={() => deleteEntry(entry)}
              />
            )
          }
        />
      }
      footer={<Button label={t`Save`} busy={isSaving} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t`Name`}
        placeholder={t`Such as 30-day food kit`}
        {...getNextKeyProps('units')}
      />
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <Field label={t`Type`}>
            <ChoiceChips
              label={t`Type`}
              options={getTypeOptions()}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
      <FormDecimalField
        control={control}
        name="units"
        label={t({ message: 'Units', context: 'number of kits or pouches' })}
        hint={t`How many kits, cases or pouches you have`}
        keyboardType="number-pad"
        {...getNextKeyProps('peoplePerUnit')}
      />
      <FieldRow>
        <FormDecimalField
          control={control}
          name="peoplePerUnit"
          label={t`People fed per unit`}
          keyboardType="number-pad"
          {...getNextKeyProps('daysPerUnit')}
        />
        <FormDecimalField
          control={control}
          name="daysPerUnit"
          label={t`Days per unit`}
        />
      </FieldRow>
      <Controller
        control={control}
        name="expires"
        render={({ field: { value, onChange } }) => (
          <DateField
            label={t`Expiry date`}
            placeholder={t`Optional`}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <EntryPreview control={control} />
    </StackScreen>
  );
}
