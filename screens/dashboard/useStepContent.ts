import { plural, t } from '@lingui/core/macro';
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
  const dayCount = countDaysBetween(today, nextWeekStart);
  const daysLeft = plural(dayCount, {
    one: `# day left this week`,
    other: `# days left this week`,
  });
  const createTabAction = (label: string, screen: keyof BottomTabRoutes) => ({
    label,
    onPress: () => navigation.navigate('Tabs', { screen }),
  });

  switch (step) {
    case 'setWeeklyUse':
      return {
        icon: Pencil,
        tone: 'warning',
        title: t`How much do you use?`,
        caption: t`Your list and goal start from weekly use`,
        action: createTabAction(
          t`Set weekly use`,
          hasFood ? 'Food' : 'Supplies',
        ),
      };
    case 'closeOverdueWeeks':
      return {
        icon: CalendarClock,
        tone: 'warning',
        title: t`Time to catch up`,
        caption: plural(overdueWeekCount, {
          one: `Last week still open`,
          other: `# weeks still open`,
        }),
      };
    case 'startList':
      return {
        icon: ShoppingBasket,
        tone: 'accent',
        title: t`Time for this week’s shopping`,
        caption: daysLeft,
        action: createTabAction(t`Start list`, 'Shopping'),
      };
    case 'finishList':
      return {
        icon: ShoppingBasket,
        tone: 'accent',
        title: isListFromEarlierWeek
          ? t`An earlier list is still open`
          : t`Your list is ready`,
        caption: isListFromEarlierWeek
          ? t`Confirm it, or start again`
          : t`Check off what you buy, then confirm`,
        action: createTabAction(t`Open list`, 'Shopping'),
      };
    case 'putAway':
      return {
        icon: PackageOpen,
        tone: 'accent',
        title: t`Put your shopping away`,
        caption: t`Swap old packs for new ones`,
        action: {
          label: t`Put away`,
          onPress: () => navigation.navigate('PutAway'),
        },
      };
    case 'eatRation':
      return {
        icon: CalendarCheck,
        tone: 'accent',
        title: t`Eating from your reserve`,
        caption: daysLeft,
      };
    case 'closeWeek':
      return {
        icon: CalendarCheck,
        tone: 'accent',
        title: t`Shopping done`,
        caption: daysLeft,
      };
    case 'waitForNextWeek':
      return {
        icon: CircleCheck,
        tone: 'primary',
        title: t`Week closed`,
        caption: t`Next starts ${{ date: formatShortDate(getWeekStart(household, currentWeekIndex)) }}`,
      };
  }
}
