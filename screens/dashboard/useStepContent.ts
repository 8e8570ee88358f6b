import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { getWeekStart } from '../../domain/weeks/calendar';
import { countDaysBetween } from '../../domain/common/dates';
import { formatShortDate } from '../../i18n/dates';
import { formatCount, formatNumber } from '../../i18n/numbers';
import type { NextStep } from '../../domain/weeks/nextStep';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { BottomTabRoutes } from '../../navigation/routes';
import {
  selectHousehold,
  selectToday,
  selectWeekStatus,
} from '../../store/selectors/records';
import type { Tone } from '../../theme/tones';
import { selectIsListFromEarlierWeek } from '../../store/selectors/shopping';
import { selectHasFood } from './selectors';

type StepContent = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  caption: string;
  /** Absent when the step is to close the week or to wait. */
  action?: { label: string; onPress: () => void };
};

export function useStepContent(step: NextStep): StepContent {
  const navigation = useAppNavigation();
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const hasFood = useAppSelector(selectHasFood);
  const isListFromEarlierWeek = useAppSelector(selectIsListFromEarlierWeek);
  const { currentWeekIndex, overdueWeekCount } =
    useAppSelector(selectWeekStatus);

  const nextWeekStart = getWeekStart(household, currentWeekIndex + 1);
  const daysLeft = `${formatCount(countDaysBetween(today, nextWeekStart), 'day')} left this week`;
  const createTabAction = (label: string, screen: keyof BottomTabRoutes) => ({
    label,
    onPress: () => navigation.navigate('Tabs', { screen }),
  });

  switch (step) {
    case 'setWeeklyUse':
      return {
        icon: Pencil,
        tone: 'warning',
        title: 'How much do you use?',
        caption: 'Your list and goal start from weekly use',
        action: createTabAction(
          'Set weekly use',
          hasFood ? 'Food' : 'Supplies',
        ),
      };
    case 'closeOverdueWeeks':
      return {
        icon: CalendarClock,
        tone: 'warning',
        title: 'Time to catch up',
        caption:
          overdueWeekCount === 1
            ? 'Last week still open'
            : `${formatNumber(overdueWeekCount)} weeks still open`,
      };
    case 'startList':
      return {
        icon: ShoppingBasket,
        tone: 'accent',
        title: 'Time for this week’s shop',
        caption: daysLeft,
        action: createTabAction('Start list', 'Shopping'),
      };
    case 'finishList':
      return {
        icon: ShoppingBasket,
        tone: 'accent',
        title: isListFromEarlierWeek
          ? 'An earlier list is still open'
          : 'Your list is ready',
        caption: isListFromEarlierWeek
          ? 'Confirm it, or start again'
          : 'Tick what you buy, then confirm',
        action: createTabAction('Open list', 'Shopping'),
      };
    case 'putAway':
      return {
        icon: PackageOpen,
        tone: 'accent',
        title: 'Put your shopping away',
        caption: 'Swap old packs for new ones',
        action: {
          label: 'Put away',
          onPress: () => navigation.navigate('PutAway'),
        },
      };
    case 'eatRation':
      return {
        icon: CalendarCheck,
        tone: 'accent',
        title: 'Eating from your reserve',
        caption: daysLeft,
      };
    case 'closeWeek':
      return {
        icon: CalendarCheck,
        tone: 'accent',
        title: 'Shopping done',
        caption: daysLeft,
      };
    case 'waitForNextWeek':
      return {
        icon: CircleCheck,
        tone: 'primary',
        title: 'Week closed',
        caption: `Next starts ${formatShortDate(getWeekStart(household, currentWeekIndex))}`,
      };
  }
}
