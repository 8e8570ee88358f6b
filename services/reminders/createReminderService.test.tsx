import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createReminderService } from './createReminderService';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelNotification: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(async () => false),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const notification = { id: 'weekly-reminder' };
const pressEvent = { type: EventType.PRESS, detail: { notification } };
const reminder = {
  firstDate: new Date(2030, 0, 5, 9),
  title: 'Time to shop',
  body: 'Make your list.',
};

const emitEvent = (registration, event) => registration.mock.lastCall[0](event);

beforeEach(() => jest.clearAllMocks());

it.each([
  ['NOT_DETERMINED', 'notDetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports authorization %s as %s', async (name, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[name] };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
  const service = createReminderService();

  expect(await service.getPermissionStatus()).toBe(expected);
  expect(await service.requestPermission()).toBe(expected);
});

it('reports a blocked channel as denied', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  notifee.isChannelBlocked.mockResolvedValueOnce(true);
  expect(await createReminderService().getPermissionStatus()).toBe('denied');
});

it('schedules a weekly trigger with no exact alarm', async () => {
  await createReminderService().scheduleWeeklyReminder(reminder);

  const [content, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(content).toMatchObject({
    id: notification.id,
    title: reminder.title,
    body: reminder.body,
    android: {
      channelId: notifee.createChannel.mock.lastCall[0].id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.firstDate.getTime(),
    repeatFrequency: RepeatFrequency.WEEKLY,
  });
});

it('cancels the previous trigger before creating one', async () => {
  await createReminderService().scheduleWeeklyReminder(reminder);

  const { cancelTriggerNotification, createTriggerNotification } = notifee;
  expect(cancelTriggerNotification).toHaveBeenCalledWith(notification.id);
  expect(cancelTriggerNotification.mock.invocationCallOrder[0]).toBeLessThan(
    createTriggerNotification.mock.invocationCallOrder[0],
  );
});

it('cancels the reminder by its id', async () => {
  await createReminderService().cancelReminder();
  expect(notifee.cancelNotification).toHaveBeenCalledWith(notification.id);
});

it("opens the platform's notification settings", async () => {
  await createReminderService().openNotificationSettings();
  expect(
    Platform.select({
      ios: Linking.openSettings,
      android: notifee.openNotificationSettings,
    }),
  ).toHaveBeenCalled();
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a tap from %s until unsubscribed',
  method => {
    const listener = jest.fn();
    const unsubscribe = createReminderService().subscribeToTaps(listener);
    emitEvent(notifee[method], pressEvent);
    unsubscribe();
    emitEvent(notifee[method], pressEvent);
    expect(listener).toHaveBeenCalledTimes(1);
  },
);

it('ignores events other than a tap', () => {
  const listener = jest.fn();
  createReminderService().subscribeToTaps(listener);
  emitEvent(notifee.onForegroundEvent, {
    ...pressEvent,
    type: EventType.DELIVERED,
  });
  expect(listener).not.toHaveBeenCalled();
});

it('delivers the tap that launched the app to the first subscriber only', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  const service = createReminderService();
  if (Platform.OS === 'ios') emitEvent(notifee.onForegroundEvent, pressEvent);
  await jest.advanceTimersByTimeAsync(0);

  const listeners = [jest.fn(), jest.fn()];
  listeners.forEach(service.subscribeToTaps);
  expect(listeners.map(({ mock }) => mock.calls.length)).toEqual([1, 0]);
});
