import { readFile } from 'node:fs/promises';

export const FLOWS = [
  {
    name: 'corrupt',
    query: { scenario: 'corrupt' },
    async run({ capture, page, pickFile, press, waitForText }) {
      await capture('dashboard');
      await press('Details');
      await capture('set-aside');
      await press('Got it');
      await press('Settings');
      const download = page.waitForEvent('download');
      await press(/^Export backup/);
      const text = await readFile(await (await download).path(), 'utf8');
      await capture('exported');
      await press(/^Import backup/);
      await page.getByText('Backup exported').waitFor({ state: 'hidden' });
      await pickFile('Choose a file', 'backup.json', text);
      await waitForText('Backup from');
      await capture('preview');
      await press('Replace my data');
      await waitForText('Backup restored');
      await capture('restored');
    },
  },
  {
    name: 'household',
    query: { scenario: 'corruptHousehold' },
    async run({ capture }) {
      await capture('set-up-again');
    },
  },
  {
    name: 'newerVersion',
    query: { scenario: 'newerVersion' },
    async run({ capture, press }) {
      await capture('recovery');
      await press(/^Erase all data/);
      await capture('erase');
    },
  },
  {
    name: 'deletedItems',
    query: { scenario: 'corrupt' },
    async run({ capture, page, press }) {
      await page.getByRole('tab', { name: 'Food' }).click();
      await press(/^Pasta/);
      await press('Edit');
      await press('Delete item');
      await press('Delete');
      await capture('undo');
      await page.getByRole('tab', { name: 'Dashboard' }).click();
      await press('Settings');
      await page.getByText(/^Couldn’t be read/).scrollIntoViewIfNeeded();
      await capture('settings');
      await press(/^Deleted items/);
      await capture('list');
      await press(/^Restore Pasta/);
      await capture('empty');
    },
  },
];
