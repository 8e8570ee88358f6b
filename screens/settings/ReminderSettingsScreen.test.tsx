import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from '../../test/renderApp';

const SWITCH_NAME = 'Remind me to shop';
const DENIED_TEXT = 'Notifications are off for Putby';

async function openReminder(reminderState = {}) {
  const app = await renderApp({
    configure: ({ reminders }) => Object.assign(reminders, reminderState),
  });
  await press('Settings');
  await press('Weekly reminder');
  return { ...app, reminders: app.services.reminders };
}

const toggleReminder = () => press(SWITCH_NAME, 'switch');

test('turning it on schedules 9:00 on the week start day', async () => {
  const { reminders } = await openReminder();
  await toggleReminder();
  expect(reminders.scheduledReminder.firstDate).toEqual(
    new Date(2027, 0, 18, 9),
  );
});

test('a chosen day and time are scheduled', async () => {
  const { reminders } = await openReminder();
  await toggleReminder();
  await press('Friday', 'radio');
  await press(/^Time/);
  await fillField('Time (HH:MM)', '17:30');
  await press('Done');
  expect(reminders.scheduledReminder.firstDate).toEqual(
    new Date(2027, 0, 15, 17, 30),
  );
});

test('turning it off cancels the reminder', async () => {
  const { reminders } = await openReminder();
  await toggleReminder();
  await toggleReminder();
  expect(reminders.scheduledReminder).toBeNull();
});

test('no denial is shown before permission has been requested', async () => {
  await openReminder({ permissionStatus: 'denied' });
  expect(screen.queryByText(DENIED_TEXT)).toBeNull();
});

test('a denial leaves it off and links to the system settings', async () => {
  const { reminders } = await openReminder({ promptResult: 'denied' });
  await toggleReminder();
  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  await press('Open settings');
  expect(reminders.settingsOpenCount).toBe(1);
});

test('the explanation goes once permission is granted', async () => {
  const app = await openReminder({ promptResult: 'denied' });
  await toggleReminder();
  app.reminders.permissionStatus = 'granted';
  await app.setAppState('active');
  expect(screen.queryByText(DENIED_TEXT)).toBeNull();
});

test('permission withdrawn later is shown here and in Settings', async () => {
  const app = await openReminder();
  await toggleReminder();
  app.reminders.permissionStatus = 'denied';
  await app.setAppState('active');
  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
});
