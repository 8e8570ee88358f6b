import { readFile } from 'node:fs/promises';

export const FLOWS = [
  {
    name: 'import',
    query: { scenario: 'family' },
    async run({ capture, page, pickFile, press, waitForText }) {
      await press('Settings');
      const download = page.waitForEvent('download');
      await press(/^Export backup/);
      const text = await readFile(await (await download).path(), 'utf8');
      await capture('exported');

      await press(/^Import backup/);
      await page.getByText('Backup exported').waitFor({ state: 'hidden' });
      await capture('pick');
      await pickFile('Choose a file', 'backup.json', text.slice(0, 500));
      await capture('truncated');
      await pickFile('Choose another file', 'backup.json', text);
      await waitForText('Backup from');
      await capture('preview');
    },
  },
];
