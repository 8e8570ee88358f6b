import { t } from '@lingui/core/macro';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormDecimalField } from '../../components/FormDecimalField';
import { SheetPanel } from '../../components/SheetPanel';
import { DAILY_KCAL } from '../../domain/household/household';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatNumber } from '../../i18n/numbers';
import type { ScreenProps } from '../../navigation/routes';
import { selectHousehold } from '../../store/selectors/records';
import { createNumberTextSchema } from '../common/formSchemas';

const kcalTextSchema = createNumberTextSchema({
  integer: true,
  max: DAILY_KCAL.max,
}).refine(kcal => kcal >= DAILY_KCAL.min, {
  error: () =>
    t`Can’t be less than ${{ minimum: formatNumber(DAILY_KCAL.min) }}`,
});

const needFormSchema = z.object({
  adultKcal: kcalTextSchema,
  childKcal: kcalTextSchema,
});

const getFields = () =>
  [
    { name: 'adultKcal', label: t`Each adult`, usualKcal: DAILY_KCAL.adult },
    { name: 'childKcal', label: t`Each child`, usualKcal: DAILY_KCAL.child },
  ] as const;

export function DailyNeedScreen({ navigation }: ScreenProps<'DailyNeed'>) {
  const actions = useActions();
  const { adultKcal, childKcal } = useAppSelector(selectHousehold);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(needFormSchema),
    defaultValues: { adultKcal: `${adultKcal}`, childKcal: `${childKcal}` },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const [saveNeeds, isSaving] = useBusyAction(() =>
    handleSubmit(async needs => {
      if (await actions.setDailyNeeds(needs)) leaveScreen();
    })(),
  );

  return (
    <SheetPanel
      title={t`Daily need`}
      caption={t`Pets are not counted`}
      onClose={navigation.goBack}
      footer={<Button label={t`Save`} busy={isSaving} onPress={saveNeeds} />}
    >
      {getFields().map(({ name, label, usualKcal }) => (
        <FormDecimalField
          key={name}
          control={control}
          name={name}
          label={label}
          suffix={t`kcal a day`}
          keyboardType="number-pad"
          hint={t`${{ kcal: formatNumber(usualKcal) }} is a usual planning figure.`}
        />
      ))}
    </SheetPanel>
  );
}
