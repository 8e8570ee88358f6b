import { msg, t } from '@lingui/core/macro';
import { zodResolver } from '@hookform/resolvers/zod';
import Droplets from 'lucide-react-native/icons/droplets';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormDecimalField } from '../../components/FormDecimalField';
import { Notice } from '../../components/Notice';
import { SheetPanel } from '../../components/SheetPanel';
import { formatWithUnit } from '../../i18n/numbers';
import {
  calculateWaterDays,
  fromLitres,
  getTargetWaterLitres,
  toLitres,
  WATER_TARGET_DAYS,
} from '../../domain/emergency/water';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDecimalInputFormat } from '../../hooks/useDecimalInputFormat';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { selectHousehold } from '../../store/selectors/records';
import {
  createNumberTextSchema,
  QUANTITY_RULES,
  readNumberText,
} from '../common/formSchemas';
import { formatDays } from '../common/formatDays';
import { useWaterUnit } from './useWaterUnit';

const UNIT_NAMES = { L: msg`liters`, gal: msg`gallons` };

const waterFormSchema = z.object({
  quantity: createNumberTextSchema(QUANTITY_RULES),
});

export function WaterEditorScreen({ navigation }: ScreenProps<'WaterEditor'>) {
  const actions = useActions();
  const household = useAppSelector(selectHousehold);
  const unit = useWaterUnit();
  const formatInput = useDecimalInputFormat();
  const storedQuantity = fromLitres(household.storedWaterLitres, unit);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(waterFormSchema),
    defaultValues: {
      quantity: storedQuantity > 0 ? formatInput(storedQuantity) : '',
    },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const [saveWater, isSaving] = useBusyAction(() =>
    handleSubmit(async ({ quantity }) => {
      if (await actions.setStoredWater(toLitres(quantity, unit))) leaveScreen();
    })(),
  );

  const quantityText = useWatch({ control, name: 'quantity' });
  const { value: quantity } = readNumberText(quantityText, QUANTITY_RULES);
  const formatLitres = (litres: number) =>
    formatWithUnit(fromLitres(litres, unit), unit);
  const targetLitres = getTargetWaterLitres(household);

  return (
    <SheetPanel
      title={t`Drinking water`}
      caption={t`Counted apart from your food`}
      onClose={navigation.goBack}
      footer={<Button label={t`Save`} busy={isSaving} onPress={saveWater} />}
    >
      <FormDecimalField
        control={control}
        name="quantity"
        label={t`Water stored`}
        placeholder="0"
        suffix={t(UNIT_NAMES[unit])}
        autoFocus
        onSubmitEditing={() => saveWater()}
      />
      <Notice
        tone="info"
        icon={Droplets}
        prominent
        title={
          quantity
            ? t`Lasts ${{ duration: formatDays(calculateWaterDays(household, toLitres(quantity, unit))) }}`
            : t`Aim for ${{ duration: formatDays(WATER_TARGET_DAYS) }}`
        }
        text={t`At ${{ dailyQuantity: formatLitres(toLitres(1, 'gal')) }} a person each day, your household needs ${{ quantity: formatLitres(targetLitres) }} for ${{ duration: formatDays(WATER_TARGET_DAYS) }}.`}
      />
    </SheetPanel>
  );
}
