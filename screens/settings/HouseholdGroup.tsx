import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Coins from 'lucide-react-native/icons/coins';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { RowGroup } from '../../components/RowGroup';
import { getCurrency } from '../../domain/household/currencyList';
import { formatTime, formatWeekDay } from '../../i18n/dates';
import { formatBudget, formatCount } from '../../i18n/numbers';
import { formatMembers } from '../../i18n/settings';
import type { Reminder } from '../../domain/weeks/reminder';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectHousehold,
  selectPreferences,
} from '../../store/selectors/records';
import { SettingsRow } from '../../components/SettingsRow';
import { useIsNotificationDenied } from './useIsNotificationDenied';

function describeReminder(reminder: Reminder | null, isDenied: boolean) {
  if (!reminder) return 'Off';
  if (isDenied) return 'Notifications are off for Putby';
  return `${formatWeekDay(reminder.weekDay)}s at ${formatTime(reminder)}`;
}

export function HouseholdGroup() {
  const navigation = useAppNavigation();
  const household = useAppSelector(selectHousehold);
  const { reminder } = useAppSelector(selectPreferences);
  const isDenied = useIsNotificationDenied(reminder !== null);
  const { currency, targetMonths, weeklyExtraBudget } = household;

  return (
    <RowGroup>
      <SettingsRow
        icon={Users}
        title="Household"
        caption={`${formatMembers(household)}\n${targetMonths}-month goal, ${formatBudget(weeklyExtraBudget, currency)} a week`}
        chevron
        onPress={() => navigation.navigate('HouseholdEditor')}
      />
      <SettingsRow
        icon={MapPin}
        title="Locations"
        caption={
          household.locations.length > 0
            ? formatCount(household.locations.length, 'location')
            : 'Name where you keep things'
        }
        chevron
        onPress={() => navigation.navigate('Locations')}
      />
      <SettingsRow
        icon={Coins}
        title="Currency"
        caption={getCurrency(currency).name}
        chevron
        onPress={() => navigation.navigate('CurrencyPicker')}
      />
      <SettingsRow
        icon={isDenied ? BellOff : Bell}
        tone={isDenied ? 'warning' : 'primary'}
        title="Weekly reminder"
        caption={describeReminder(reminder, isDenied)}
        chevron
        onPress={() => navigation.navigate('ReminderSettings')}
      />
    </RowGroup>
  );
}
