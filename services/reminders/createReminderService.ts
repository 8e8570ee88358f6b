import { t } from '@lingui/core/macro';
import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createTapEmitter } from './createTapEmitter';
import type {
  ReminderPermissionStatus,
  ReminderService,
  WeeklyReminder,
} from './ReminderService';

const NOTIFICATION_ID = 'weekly-reminder';
const CHANNEL_ID = 'weekly-reminder';

async function toPermissionStatus({
  authorizationStatus,
}: NotificationSettings): Promise<ReminderPermissionStatus> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'notDetermined';
  }
  // Android users can block the channel while the app stays authorised.
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

async function scheduleWeeklyReminder({
  firstDate,
  title,
  body,
}: WeeklyReminder): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t`Weekly shopping reminder`,
  });
  // On Android, reusing the id updates the periodic work and keeps its old start time.
  await notifee.cancelTriggerNotification(NOTIFICATION_ID);
  await notifee.createTriggerNotification(
    {
      id: NOTIFICATION_ID,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    // Without `alarmManager`, Android uses WorkManager and needs no exact-alarm permission.
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstDate.getTime(),
      repeatFrequency: RepeatFrequency.WEEKLY,
    },
  );
}

/** Call at module scope in the entry point: notifee needs its background handler before any component mounts. */
export function createReminderService(): ReminderService {
  const { emitTap, subscribeToTaps } = createTapEmitter();

  function handleEvent({ type, detail }: Event) {
    const isReminder = detail.notification?.id === NOTIFICATION_ID;
    if (type === EventType.PRESS && isReminder) emitTap();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  // iOS queues the tap that launched the app as an event; Android can drop it.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => {
      if (initial?.notification.id === NOTIFICATION_ID) emitTap();
    });
  }

  return {
    getPermissionStatus: () =>
      notifee.getNotificationSettings().then(toPermissionStatus),
    requestPermission: () =>
      notifee.requestPermission().then(toPermissionStatus),
    scheduleWeeklyReminder,
    cancelReminder: () => notifee.cancelNotification(NOTIFICATION_ID),
    // notifee.openNotificationSettings does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    subscribeToTaps,
  };
}
