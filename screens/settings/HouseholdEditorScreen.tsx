import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/dialog/useDialog';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../components/toast/useToast';
import { getWeekStartChangeDate } from '../../domain/weeks/calendar';
import { formatWeekDayAndDate } from '../../i18n/dates';
import { formatCount } from '../../i18n/numbers';
import {
  countPeople,
  type HouseholdInput,
} from '../../domain/household/household';
import { isScaledByPeople } from '../../domain/household/householdOperations';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import {
  selectActiveItems,
  selectHousehold,
  selectToday,
} from '../../store/selectors/records';
import { HouseholdFields } from '../common/household/HouseholdFields';
import { useHouseholdForm } from '../common/household/useHouseholdForm';

export function HouseholdEditorScreen({
  navigation,
}: ScreenProps<'HouseholdEditor'>) {
  const { updateHousehold } = useActions();
  const dialog = useDialog();
  const { showSuccess } = useToast();
  const household = useAppSelector(selectHousehold);
  const items = useAppSelector(selectActiveItems);
  const today = useAppSelector(selectToday);
  const { control, formState, handleSubmit } = useHouseholdForm(household);
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const weekStartDay = useWatch({ control, name: 'weekStartDay' });
  const changeDate = getWeekStartChangeDate(household, weekStartDay, today);
  const weekStartHint = changeDate
    ? `This takes effect on ${formatWeekDayAndDate(changeDate)}. The current week runs until then.`
    : undefined;

  /** Resolves null when the user cancels. */
  async function chooseScaling(peopleCount: number) {
    const previousCount = countPeople(household);
    const itemCount = items.filter(isScaledByPeople).length;
    if (peopleCount === previousCount || itemCount === 0) return 'keep';
    const verb = peopleCount > previousCount ? 'raise' : 'lower';
    return dialog.choose({
      title: `Adjust from ${previousCount} to ${formatCount(peopleCount, 'person')}?`,
      message: `Putby can ${verb} the weekly use of ${formatCount(itemCount, 'item')} to match. Pet supplies stay the same.`,
      actions: [
        { value: 'scale', label: 'Adjust weekly use' },
        { value: 'keep', label: 'Keep as it is' },
      ],
    });
  }

  async function submitHousehold(input: HouseholdInput) {
    const scaling = await chooseScaling(countPeople(input));
    if (scaling === null) return;
    const scalesWeeklyUse = scaling === 'scale';
    if (await updateHousehold(input, { scalesWeeklyUse })) {
      showSuccess('Household saved');
      leaveScreen();
    }
  }

  const [saveHousehold, isSaving] = useBusyAction(
    handleSubmit(submitHousehold),
  );

  return (
    <StackScreen
      header={<StackHeader title="Household" onBack={navigation.goBack} />}
      footer={<Button label="Save" busy={isSaving} onPress={saveHousehold} />}
    >
      <HouseholdFields control={control} weekStartHint={weekStartHint} />
    </StackScreen>
  );
}
