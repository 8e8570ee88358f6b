import assert from 'node:assert/strict';
import { launchApp, testJourney } from '../harness.mjs';

const AFTER_TRIAL = '2027-01-20T12:00';

async function requestTrial(device) {
  const app = await launchApp(device);
  await app.press('Get started');
  await app.fillField('Extra to spend each week', '20');
  await app.press('Save');
  await app.press('Start trial');
  return app;
}

testJourney('a trial is still running after a relaunch', async device => {
  const app = await requestTrial(device);
  await app.relaunch({ time: '2027-01-13T12:00' });
  await app.press('Settings');

  app.assertText('Free trial');
});

testJourney('a trial renews into the monthly plan', async device => {
  const app = await requestTrial(device);
  await app.relaunch({ time: AFTER_TRIAL });
  await app.press('Settings');

  app.assertText('Subscribed');
});

testJourney('a pending purchase starts the plan on approval', async device => {
  device.billing.purchaseOutcome = 'pending';
  const app = await requestTrial(device);
  app.assertText('Waiting for approval');
  await device.billing.approvePendingPurchase();
  await app.press('Settings');

  app.assertText('Free trial');
});

testJourney(
  'a cancelled trial lapses, and subscribing opens the editor',
  async device => {
    const app = await requestTrial(device);
    device.billing.cancelRenewal();
    await app.relaunch({ time: AFTER_TRIAL });
    await app.press('Add item');
    app.assertText('Pick up where you left off');
    await app.press(/^Subscribe/);

    assert.equal(app.getFieldValue('Name'), '');
  },
);
