import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

testJourney(
  'a list left open for a month is filed today, after a catch-up',
  async device => {
    await seedHousehold(device, {
      household: { weeklyExtraBudget: 0 },
      items: [{ reserveQty: 13 }],
      prepare: session => session.actions.generateList(),
    });
    const app = await launchApp(device);
    await app.relaunch({ time: '2027-02-08T09:00' });
    await app.openTab('Shopping');
    await app.press('Tick all');
    await app.press('Confirm purchases');
    await app.press('We shopped today');
    app.assertText('Your reserve stays at 50%');
    await app.press('Close 4 weeks');
    await app.press('Done');
    await app.openTab('Dashboard');

    app.assertText('Shopping done');
    const [rice] = (await readRecords(device)).items;
    assert.deepEqual([rice.pantryQty, rice.reserveQty], [1, 13]);
  },
);
