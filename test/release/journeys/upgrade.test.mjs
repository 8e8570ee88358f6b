import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { launchApp, testJourney } from '../harness.mjs';

const FORMAT_1_ENTRIES = Object.entries(
  JSON.parse(
    readFileSync(
      new URL(
        '../../../store/format/fixtures/storage-v1.json',
        import.meta.url,
      ),
      'utf8',
    ),
  ),
);

testJourney(
  'storage in format 1 opens, also on the second launch',
  { time: '2027-02-01T12:00' },
  async device => {
    device.storage.entries = new Map(FORMAT_1_ENTRIES);
    device.billing.startSubscription();
    const app = await launchApp(device);
    await app.openTab('Food');
    app.assertText(/^Rice$/m);
    const firstText = app.getText();
    await app.relaunch();
    await app.openTab('Food');

    assert.equal(app.getText(), firstText);
  },
);
