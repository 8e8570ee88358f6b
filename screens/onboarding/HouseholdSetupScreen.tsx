import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getDefaultBudget } from '../../domain/household/budget';
import { getFirstWeekDay } from '../../domain/weeks/firstWeekDay';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { HouseholdFields } from '../common/household/HouseholdFields';
import { useHouseholdForm } from '../common/household/useHouseholdForm';

function SetupHeader({ onBack }: { onBack: () => void }) {
  return (
    <View className="flex-row items-center gap-3 px-gutter py-1">
      <IconButton icon={ChevronLeft} label={t`Back`} onPress={onBack} />
      <View
        accessible
        role="img"
        aria-label={t`Step 2 of 2`}
        className="flex-1 flex-row gap-1.5"
      >
        <ProgressBar progress={1} className="flex-1" />
        <ProgressBar progress={1} className="flex-1" />
      </View>
    </View>
  );
}

export function HouseholdSetupScreen({
  navigation,
}: ScreenProps<'HouseholdSetup'>) {
  const { setUpHousehold } = useActions();
  const { locale } = useServices();
  const currency = locale.getCurrencyCode();
  // After damage to the household, the history still shows the day on which weeks start.
  const weekStartDay = useAppSelector(
    state =>
      state.records?.household.weekStartDay ??
      getFirstWeekDay(locale.getRegionCode()),
  );
  const { control, formState, handleSubmit } = useHouseholdForm({
    adults: 2,
    children: 0,
    pets: 0,
    targetMonths: 6,
    weeklyExtraBudget: getDefaultBudget(currency),
    weekStartDay,
    currency,
  });
  useDiscardGuard(formState.isDirty);
  const [saveHousehold, isSaving] = useBusyAction(handleSubmit(setUpHousehold));

  return (
    <StackScreen
      header={<SetupHeader onBack={navigation.goBack} />}
      footer={
        <Button label={t`Save`} busy={isSaving} onPress={saveHousehold} />
      }
    >
      <Text variant="title" className="max-w-[260px]">
        {t`Who are you stocking up for?`}
      </Text>
      <HouseholdFields control={control} />
    </StackScreen>
  );
}
