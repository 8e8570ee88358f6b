// Simulates three weeks of the sample family in Chromium, through the preview.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createDriver } from '../../scripts/browser/createDriver.mjs';
import { startPreview } from '../../scripts/browser/startPreview.mjs';

const NEXT_WEEK_DATES = ['2027-01-20', '2027-01-27', '2027-02-03'];

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

async function readProgress(page) {
  const ring = page.getByRole('progressbar', { name: 'Reserve progress' });
  return parseInt(await ring.textContent());
}

async function shopAndCloseWeek({ openTab, press, waitForText }) {
  await openTab('Shopping');
  await press('Generate list');
  await press('Tick all');
  await press('Confirm purchases');
  await press('Done');
  await openTab('Dashboard');
  await press('Close week');
  await press('Close week');
  await waitForText('Week closed');
}

test('three weeks raise the reserve, survive each reload and log no error', async () => {
  const { page, problems } = await preview.openPage({ scenario: 'family' });
  const driver = createDriver(page);
  const initialProgress = await readProgress(page);

  for (const date of NEXT_WEEK_DATES) {
    await shopAndCloseWeek(driver);
    const progress = await readProgress(page);
    await driver.relaunchOn(date);
    assert.equal(await readProgress(page), progress);
  }

  assert.ok((await readProgress(page)) > initialProgress);
  await driver.waitForText('Week of February 1');
  assert.deepEqual(problems, []);
});

test('Close week opens the Paywall in the lapsed scenario', async () => {
  const { page, problems } = await preview.openPage({ scenario: 'lapsed' });
  const { press, waitForText } = createDriver(page);
  await press('Close week');
  await waitForText('Pick up where you left off');
  assert.deepEqual(problems, []);
});

test('a new installation keeps its household and its trial across a reload', async () => {
  const { page, problems } = await preview.openPage({});
  const { press, relaunchOn, waitForText } = createDriver(page);
  await press('Get started');
  await press('Save');
  await press('Start trial');
  await waitForText('Add foods your family eats');
  await relaunchOn('2027-01-14');
  await press('Settings');
  await waitForText('Free trial');
  assert.deepEqual(problems, []);
});

test('the second tap of a double tap on a sheet reaches nothing beneath it', async () => {
  const { page } = await preview.openPage({ scenario: 'family' });
  const { findByRole, openTab, press } = createDriver(page);
  await openTab('Emergency');
  await press(/water/i);
  // The button lies over the tab bar.
  const saveButton = findByRole('button', 'Save');
  await saveButton.click({ trial: true });
  const { x, y, width, height } = await saveButton.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await saveButton.waitFor({ state: 'detached' });
  await page.mouse.click(x + width / 2, y + height / 2);

  const tab = findByRole('tab', 'Emergency');
  assert.equal(await tab.getAttribute('aria-selected'), 'true');
});
