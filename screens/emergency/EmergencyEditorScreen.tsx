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
import { DateField } from '../common/DateField';
import {
  entryFormSchema,
  type EntryFormValues,
  NEW_ENTRY_VALUES,
  toEntryFormValues,
} from './entryForm';
import { EntryPreview } from './EntryPreview';
import { TYPE_LABELS } from '../common/emergency/labels';

const TYPE_OPTIONS = EMERGENCY_TYPES.map(value => ({
  value,
  label: TYPE_LABELS[value],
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
    toast.showSuccess(`${input.name} saved`);
    leaveScreen();
  }
  const [submitForm, isSaving] = useBusyAction(() => handleSubmit(saveEntry)());

  const [deleteEntry] = useBusyAction(async (deletedEntry: EmergencyItem) => {
    const { id, name } = deletedEntry;
    const isConfirmed = await dialog.confirm({
      title: `Delete ${name}?`,
      message: 'It will be removed from your emergency food.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed || !(await actions.deleteEmergencyItem(id))) return;
    toast.showSuccess(`${name} deleted`, {
      label: 'Undo',
      onPress: () => void actions.restoreEmergencyItem(deletedEntry),
    });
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
          title="Emergency food"
          onBack={navigation.goBack}
          action={
            entry && (
              <IconButton
                icon={Trash}
                label={`Delete ${entry.name}`}
                onPress={() => deleteEntry(entry)}
              />
            )
          }
        />
      }
      footer={<Button label="Save" busy={isSaving} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as 30-day family kit"
        {...getNextKeyProps('units')}
      />
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <Field label="Type">
            <ChoiceChips
              label="Type"
              options={TYPE_OPTIONS}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
      <FormDecimalField
        control={control}
        name="units"
        label="Units"
        hint="How many kits, cases or pouches you have"
        keyboardType="number-pad"
        {...getNextKeyProps('peoplePerUnit')}
      />
      <FieldRow>
        <FormDecimalField
          control={control}
          name="peoplePerUnit"
          label="People fed per unit"
          keyboardType="number-pad"
          {...getNextKeyProps('daysPerUnit')}
        />
        <FormDecimalField
          control={control}
          name="daysPerUnit"
          label="Days per unit"
        />
      </FieldRow>
      <Controller
        control={control}
        name="expires"
        render={({ field: { value, onChange } }) => (
          <DateField
            label="Expiry date"
            placeholder="Optional"
            value={value}
            onChange={onChange}
          />
        )}
      />
      <EntryPreview control={control} />
    </StackScreen>
  );
}
