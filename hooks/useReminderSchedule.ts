import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useToast } from '../components/toast/useToast';
import { getNextReminderDate } from '../domain/weeks/reminder';
import type { AppState as StoreState } from '../store/AppState';
import { selectIsReady } from '../store/selectors/records';
import { useAppSelector } from './useAppSelector';
import { useServices } from './useServices';

/** A household that lives on its reserve has no weekly shop to be reminded of. */
const selectActiveReminder = ({ records, preferences }: StoreState) =>
  records?.household.isLivingOnReserve ? null : preferences.reminder;

/**
 * Keeps the system's reminder equal to the preference. Rescheduling at launch and in
 * the foreground corrects daylight-saving drift and follows a restored permission.
 */
export function useReminderSchedule(): void {
  const { clock, reminders } = useServices();
  const { showError } = useToast();
  const isReady = useAppSelector(selectIsReady);
  const reminder = useAppSelector(selectActiveReminder);

  useEffect(() => {
    if (!isReady) return;
    function updateSchedule() {
      const update = reminder
        ? reminders.scheduleWeeklyReminder({
            firstDate: getNextReminderDate(reminder, clock.getNow()),
            title: t`Time for the weekly shopping`,
            body: t`Open your list and put a little extra by.`,
          })
        : reminders.cancelReminder();
      update.catch(() =>
        showError(
          t`Your weekly reminder couldn’t be updated. Check it in Settings.`,
        ),
      );
    }

    updateSchedule();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active' && reminder) updateSchedule();
    });
    return () => subscription.remove();
  }, [clock, isReady, reminder, reminders, showError]);
}
