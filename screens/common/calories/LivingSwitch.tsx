import { useDialog } from '../../../components/dialog/useDialog';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useActions } from '../../../hooks/useActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { selectIsLivingOnReserve } from '../../../store/selectors/calories';
import { selectWeekStatus } from '../../../store/selectors/records';

const TITLE = 'Living on the reserve';

export function LivingSwitch() {
  const actions = useActions();
  const dialog = useDialog();
  const navigation = useAppNavigation();
  const isLiving = useAppSelector(selectIsLivingOnReserve);
  const hasOverdueWeeks = useAppSelector(selectWeekStatus).overdueWeekCount > 0;

  /** A close uses the mode that is on at the time, so overdue weeks must be closed before it changes. */
  async function offerCatchUp() {
    const isAccepted = await dialog.confirm({
      title: 'Close your open weeks first',
      message: isLiving
        ? 'You lived on your reserve in those weeks, so their food comes off your stock before you switch this off.'
        : 'Your days left must start from what is on your shelves today.',
      confirmLabel: 'Catch up',
      cancelLabel: 'Not now',
    });
    if (isAccepted) navigation.navigate('CloseWeek');
  }

  async function startLiving() {
    const isConfirmed = await dialog.confirm({
      title: 'Live on your reserve?',
      message:
        'Putby will list each week’s food and count the days left. Extra shopping and reminders pause until you switch this off.',
      confirmLabel: 'Start',
    });
    if (isConfirmed && (await actions.setLivingOnReserve(true))) {
      navigation.popTo('Tabs', { screen: 'Dashboard' });
    }
  }

  async function stopLiving() {
    if (!(await actions.setLivingOnReserve(false))) return;
    const isCountAccepted = await dialog.confirm({
      title: 'Count your stock?',
      message:
        'What you ate may differ from the lists. A quick count starts your rebuilding from what is really there.',
      confirmLabel: 'Count stock',
      cancelLabel: 'Not now',
    });
    if (isCountAccepted) navigation.navigate('StockCount', { kind: 'food' });
  }

  const [toggleLiving] = useBusyAction(() => {
    if (hasOverdueWeeks) return offerCatchUp();
    return isLiving ? stopLiving() : startLiving();
  });
  const caption = isLiving
    ? 'Switch off when you can shop as usual'
    : 'For when you need it: weekly food and days left';
  return (
    <RowGroup>
      <SwitchRow
        aria-label={TITLE}
        accessibilityHint={caption}
        title={TITLE}
        caption={caption}
        checked={isLiving}
        onChange={() => toggleLiving()}
      />
    </RowGroup>
  );
}
