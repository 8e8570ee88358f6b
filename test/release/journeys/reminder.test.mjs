import assert from 'node:assert/strict';
import { launchApp, seedHousehold, testJourney } from '../harness.mjs';

const WEEKLY_REPEAT_FREQUENCY = 2;

async function enableReminder(device) {
  await seedHousehold(device, { items: [{}] });
  const app = await launchApp(device);
  await app.press('Settings');
  await app.press(/^Weekly reminder/);
  await app.press('Remind me to shop', 'switch');
  return app;
}

const listTriggers = device =>
  [...device.notifications.scheduled.values()].map(({ trigger }) => ({
    firstInstant: new Date(trigger.timestamp).toISOString(),
    repeatFrequency: trigger.repeatFrequency,
  }));

testJourney(
  'the reminder repeats weekly at the picked local time',
  { timeZone: 'Europe/Istanbul' },
  async device => {
    const app = await enableReminder(device);
    await app.press(/^Time/);
    await device.datePicker.selectTime('18:30');
    if (device.isIos) await app.press('Done');
    await app.relaunch();

    assert.deepEqual(listTriggers(device), [
      {
        firstInstant: '2027-01-11T15:30:00.000Z',
        repeatFrequency: WEEKLY_REPEAT_FREQUENCY,
      },
    ]);
  },
);

testJourney('turning the reminder off cancels it', async device => {
  const app = await enableReminder(device);
  assert.equal(listTriggers(device).length, 1);
  await app.press('Remind me to shop', 'switch');

  assert.deepEqual(listTriggers(device), []);
});

testJourney('a tap on the reminder opens Shopping', async device => {
  const app = await enableReminder(device);
  await device.notifications.pressNotification('weekly-reminder');

  app.assertText('Generate list');
});

testJourney('a tap that launches the app opens Shopping', async device => {
  const app = await enableReminder(device);
  await device.notifications.launchFromNotification('weekly-reminder');

  app.assertText('Generate list');
  assert.ok(
    app.findByRole('tab', /^Shopping/).props.accessibilityState.selected,
  );
});

testJourney(
  'a refused permission schedules nothing and says why',
  async device => {
    device.notifications.isPermissionGranted = false;
    const app = await enableReminder(device);

    app.assertText('Notifications are off for Putby');
    assert.deepEqual(listTriggers(device), []);
  },
);
