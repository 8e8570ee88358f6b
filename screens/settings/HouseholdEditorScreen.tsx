import { plural, t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/dialog/useDialog';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../components/toast/useToast';
import { getWeekStartChangeDate } from '../../domain/weeks/calendar';
import { formatWeekDayAndDate } from '../../i18n/dates';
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
import { useLowerGoalsOffer } from './useLowerGoalsOffer';

export function HouseholdEditorScreen({
  navigation,
}: ScreenProps<'HouseholdEditor'>) {
  const { updateHousehold } = useActions();
  const dialog = useDialog();
  const offerLowerGoals = useLowerGoalsOffer();
  const { showSuccess } = useToast();
  const household = useAppSelector(selectHousehold);
  const items = useAppSelector(selectActiveItems);
  const today = useAppSelector(selectToday);
  const { control, formState, handleSubmit } = useHouseholdForm(household);
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const weekStartDay = useWatch({ control, name: 'weekStartDay' });
  const changeDate = getWeekStartChangeDate(household, weekStartDay, today);
  const weekStartHint = changeDate
    ? t`This takes effect on ${{ date: formatWeekDayAndDate(changeDate) }}. The current week runs until then.`
    : undefined;

  /** Resolves null when the user cancels. */
  async function chooseScaling(peopleCount: number) {
    const previousCount = countPeople(household);
    const itemCount = items.filter(isScaledByPeople).length;
    if (peopleCount === previousCount || itemCount === 0) return 'keep';
    return dialog.choose({
      title: plural(peopleCount, {
        one: `Adjust from ${previousCount} to # person?`,
        other: `Adjust from ${previousCount} to # people?`,
      }),
      message:
        peopleCount > previousCount
          ? plural(itemCount, {
              one: 'Putby can raise the weekly use of # item to match. Pet supplies stay the same.',
              other:
                'Putby can raise the weekly use of # items to match. Pet supplies stay the same.',
            })
          : plural(itemCount, {
              one: 'Putby can lower the weekly use of # item to match. Pet supplies stay the same.',
              other:
                'Putby can lower the weekly use of # items to match. Pet supplies stay the same.',
            }),
      actions: [
        { value: 'scale', label: t`Adjust weekly use` },
        { value: 'keep', label: t`Keep as it is` },
      ],
    });
  }

  async function submitHousehold(input: HouseholdInput) {
    const scaling = await chooseScaling(countPeople(input));
    if (scaling === null) return;
    const scalesWeeklyUse = scaling === 'scale';
    if (await updateHousehold(input, { scalesWeeklyUse })) {
      await offerLowerGoals(household);
      showSuccess(t`Household saved`);
      leaveScreen();
    }
  }

  const [saveHousehold, isSaving] = useBusyAction(
    handleSubmit(submitHousehold),
  );

  return (
    <StackScreen
      header={<StackHeader title={t`Household`} onBack={navigation.goBack} />}
      footer={
        <Button label={t`Save`} busy={isSaving} onPress={saveHousehold} />
      }
    >
      <HouseholdFields control={control} weekStartHint={weekStartHint} />
    </StackScreen>
  );
}
