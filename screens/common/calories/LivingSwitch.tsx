import { t } from '@lingui/core/macro';
import { useDialog } from '../../../components/dialog/useDialog';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useActions } from '../../../hooks/useActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { selectIsLivingOnReserve } from '../../../store/selectors/calories';
import { selectWeekStatus } from '../../../store/selectors/records';

export function LivingSwitch() {
  const actions = useActions();
  const dialog = useDialog();
  const navigation = useAppNavigation();
  const isLiving = useAppSelector(selectIsLivingOnReserve);
  const hasOverdueWeeks = useAppSelector(selectWeekStatus).overdueWeekCount > 0;

  /** A close uses the mode that is on at the time, so overdue weeks must be closed before it changes. */
  async function offerCatchUp() {
    const isAccepted = await dialog.confirm({
      title: t`Close your open weeks first`,
      message: isLiving
        ? t`You lived on your reserve in those weeks, so their food comes off your stock before you switch this off.`
        : t`Your days left must start from what is on your shelves today.`,
      confirmLabel: t`Catch up`,
      cancelLabel: t`Not now`,
    });
    if (isAccepted) navigation.navigate('CloseWeek');
  }

  async function startLiving() {
    const isConfirmed = await dialog.confirm({
      title: t`Live on your reserve?`,
      message: t`Putby will list each week’s food and count the days left. Extra shopping and reminders pause until you switch this off.`,
      confirmLabel: t`Start`,
    });
    if (isConfirmed && (await actions.setLivingOnReserve(true))) {
      navigation.popTo('Tabs', { screen: 'Dashboard' });
    }
  }

  async function stopLiving() {
    if (!(await actions.setLivingOnReserve(false))) return;
    const isCountAccepted = await dialog.confirm({
      title: t`Count your stock?`,
      message: t`What you ate may differ from the lists. A quick count starts your rebuilding from what is really there.`,
      confirmLabel: t`Count stock`,
      cancelLabel: t`Not now`,
    });
    if (isCountAccepted) navigation.navigate('StockCount', { kind: 'food' });
  }

  const [toggleLiving] = useBusyAction(() => {
    if (hasOverdueWeeks) return offerCatchUp();
    return isLiving ? stopLiving() : startLiving();
  });
  const title = t`Living on the reserve`;
  const caption = isLiving
    ? t`Switch off when you can shop as usual`
    : t`For when you need it: weekly food and days left`;
  return (
    <RowGroup>
      <SwitchRow
        aria-label={title}
        accessibilityHint={caption}
        title={title}
        caption={caption}
        checked={isLiving}
        onChange={() => toggleLiving()}
      />
    </RowGroup>
  );
}
