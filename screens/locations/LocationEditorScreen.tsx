import { plural, t } from '@lingui/core/macro';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/dialog/useDialog';
import { FormTextField } from '../../components/FormTextField';
import { SheetPanel } from '../../components/SheetPanel';
import { useToast } from '../../components/toast/useToast';
import type { StorageLocation } from '../../domain/household/household';
import { MAX_LOCATION_NAME_LENGTH } from '../../domain/limits';
import { findLocationByName } from '../../domain/stock/locations';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { selectLocations } from '../../store/selectors/locations';

function createFormSchema(otherLocations: readonly StorageLocation[]) {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, t`Enter a name`)
      .max(
        MAX_LOCATION_NAME_LENGTH,
        plural(
          { characterCount: MAX_LOCATION_NAME_LENGTH },
          { one: 'Use up to # character', other: 'Use up to # characters' },
        ),
      )
      .refine(
        name => !findLocationByName(otherLocations, name),
        t`You already have a location with that name`,
      ),
  });
}

export function LocationEditorScreen({
  navigation,
  route,
}: ScreenProps<'LocationEditor'>) {
  const actions = useActions();
  const dialog = useDialog();
  const toast = useToast();
  // Read once, so that the sheet does not redraw for its own save.
  const [locations] = useState(useAppSelector(selectLocations));
  const location = locations.find(({ id }) => id === route.params.locationId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      createFormSchema(locations.filter(other => other !== location)),
    ),
    defaultValues: { name: location?.name ?? '' },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const [saveLocation, isSaving] = useBusyAction(() =>
    handleSubmit(async ({ name }) => {
      const isSaved = await (location
        ? actions.renameLocation(location.id, name)
        : actions.addLocation(name));
      if (isSaved) leaveScreen();
    })(),
  );

  const [removeLocation] = useBusyAction(
    async ({ id, name }: StorageLocation) => {
      const isConfirmed = await dialog.confirm({
        title: t`Remove ${{ locationName: name }}?`,
        message: t`Anything kept there stays in your stock, with no location.`,
        confirmLabel: t`Remove`,
        destructive: true,
      });
      if (!isConfirmed || !(await actions.removeLocation(id))) return;
      leaveScreen();
      toast.showSuccess(t`${{ locationName: name }} removed`);
    },
  );

  return (
    <SheetPanel
      title={location ? t`Edit location` : t`New location`}
      onClose={navigation.goBack}
      footer={<Button label={t`Save`} busy={isSaving} onPress={saveLocation} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t`Name`}
        placeholder={t`Basement`}
        autoFocus={!location}
        returnKeyType="done"
        onSubmitEditing={() => saveLocation()}
      />
      {location && (
        <Button
          label={t`Remove location`}
          variant="dangerText"
          size="compact"
          onPress={() => removeLocation(location)}
        />
      )}
    </SheetPanel>
  );
}
