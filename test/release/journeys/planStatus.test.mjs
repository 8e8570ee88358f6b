import { launchApp, testJourney } from '../harness.mjs';

async function setUpHousehold(device) {
  const app = await launchApp(device);
  await app.press('Get started');
  await app.press('Save');
  return app;
}

testJourney('a running trial shows its end date', async device => {
  const app = await setUpHousehold(device);
  await app.press('Start trial');
  await app.relaunch({ time: '2027-01-13T12:00' });
  await app.press('Settings');
  await app.press(/^Free trial/);

  app.assertText('January 18');
});

testJourney(
  'a pending purchase outlasts a relaunch and Restore',
  async device => {
    device.billing.purchaseOutcome = 'pending';
    const app = await setUpHousehold(device);
    await app.press('Start trial');
    await app.relaunch();
    await app.press('Settings');
    await app.press(/free days left/);
    await app.press('Restore');

    app.assertText('Waiting for approval');
  },
);

testJourney(
  'the free days survive a clock that was a month ahead',
  async device => {
    const app = await setUpHousehold(device);
    await app.relaunch({ time: '2027-02-12T12:00' });
    await app.relaunch({ time: '2027-01-12T13:00' });
    await app.press('Settings');

    app.assertText('6 free days left');
  },
);

// StoreKit answers from its cache, so only Google Play can be unreachable here.
testJourney(
  'Try again restores a plan that could not be checked',
  { platforms: ['android'] },
  async device => {
    const app = await setUpHousehold(device);
    await app.press('Start trial');
    device.billing.isReachable = false;
    await app.relaunch({ time: '2027-02-01T12:00' });
    app.assertText('We couldn’t check your plan');

    device.billing.isReachable = true;
    await app.press('Try again');
    app.assertNoText('read-only');
  },
);
