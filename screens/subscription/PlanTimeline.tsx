import { t } from '@lingui/core/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import {
  addCalendarDays,
  type CalendarDate,
  toCalendarDate,
} from '../../domain/common/dates';
import { formatLongDate } from '../../i18n/dates';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { AppState } from '../../store/AppState';
import { selectAccessStatus, selectToday } from '../../store/selectors/records';

function createSteps(trialEndDate: CalendarDate | null, today: CalendarDate) {
  const billingStep =
    trialEndDate === null
      ? { title: t`Every month`, text: t`Your plan renews. Cancel any time` }
      : {
          title: formatLongDate(trialEndDate, today),
          // The App Store charges up to 24 hours before a trial ends.
          text: t`Your plan starts. Cancel by the day before`,
        };
  return [
    {
      icon: LockOpen,
      title: t`Today`,
      text: t`Weekly lists, scanners and your goal date`,
    },
    { icon: CalendarCheck, ...billingStep },
    {
      icon: ShieldCheck,
      title: t`Always yours`,
      text: t`With no plan, you can still read and export`,
    },
  ];
}

/** Returns the end of the running trial, or null when there is none. */
function selectTrialEndDate(state: AppState): CalendarDate | null {
  const trialEndsAt = state.access.entitlement?.trialEndsAt;
  return trialEndsAt && selectAccessStatus(state) === 'trial'
    ? toCalendarDate(new Date(trialEndsAt))
    : null;
}

/** `trialDayCount` is the length of the trial on offer. */
export function PlanTimeline({
  trialDayCount,
}: {
  trialDayCount: number | null;
}) {
  const today = useAppSelector(selectToday);
  const runningTrialEndDate = useAppSelector(selectTrialEndDate);
  const offeredTrialEndDate =
    trialDayCount === null ? null : addCalendarDays(today, trialDayCount);
  const steps = createSteps(runningTrialEndDate ?? offeredTrialEndDate, today);
  return (
    <Card>
      {steps.map(({ icon, title, text }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <View key={title} accessible className="flex-row gap-3">
            <View className="items-center">
              <IconTile icon={icon} tone="primary" />
              {hasNextStep && (
                <View className="my-1 min-h-3 w-0.5 grow rounded-full bg-border" />
              )}
            </View>
            <View className={hasNextStep ? 'flex-1 pb-3' : 'flex-1'}>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="caption" color="textSecondary">
                {text}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
