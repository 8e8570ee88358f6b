import { plural, t } from '@lingui/core/macro';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Coins from 'lucide-react-native/icons/coins';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { RowGroup } from '../../components/RowGroup';
import { formatTime, formatWeekDay } from '../../i18n/dates';
import { formatBudget } from '../../i18n/numbers';
import { formatMembers } from '../../i18n/settings';
import type { Reminder } from '../../domain/weeks/reminder';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectHousehold,
  selectPreferences,
} from '../../store/selectors/records';
import { SettingsRow } from '../../components/SettingsRow';
import { formatCurrencyName } from '../../i18n/currencies';
import { useIsNotificationDenied } from './useIsNotificationDenied';

function describeReminder(reminder: Reminder | null, isDenied: boolean) {
  if (!reminder) return t({ message: 'Off', context: 'the reminder' });
  if (isDenied) return t`Notifications are off for Putby`;
  const weekDay = formatWeekDay(reminder.weekDay);
  const time = formatTime(reminder);
  return t`Every ${weekDay} at ${time}`;
}

export function HouseholdGroup() {
  const navigation = useAppNavigation();
  const household = useAppSelector(selectHousehold);
  const { reminder } = useAppSelector(selectPreferences);
  const isDenied = useIsNotificationDenied(reminder !== null);
  const { currency, targetMonths, weeklyExtraBudget } = household;
  const budget = formatBudget(weeklyExtraBudget, currency);
  const goalText = plural(targetMonths, {
    one: `#-month goal, ${budget} a week`,
    other: `#-month goal, ${budget} a week`,
  });
  const locationCount = household.locations.length;

  return (
    <RowGroup>
      <SettingsRow
        icon={Users}
        title={t`Household`}
        caption={`${formatMembers(household)}\n${goalText}`}
        chevron
        onPress={() => navigation.navigate('HouseholdEditor')}
      />
      <SettingsRow
        icon={MapPin}
        title={t`Locations`}
        caption={
          locationCount > 0
            ? plural(locationCount, { one: '# location', other: '# locations' })
            : t`Name where you keep things`
        }
        chevron
        onPress={() => navigation.navigate('Locations')}
      />
      <SettingsRow
        icon={Coins}
        title={t`Currency`}
        caption={formatCurrencyName(currency)}
        chevron
        onPress={() => navigation.navigate('CurrencyPicker')}
      />
      <SettingsRow
        icon={isDenied ? BellOff : Bell}
        tone={isDenied ? 'warning' : 'primary'}
        title={t`Weekly reminder`}
        caption={describeReminder(reminder, isDenied)}
        chevron
        onPress={() => navigation.navigate('ReminderSettings')}
      />
    </RowGroup>
  );
}
