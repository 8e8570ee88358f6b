import assert from 'node:assert/strict';
import { launchApp, testJourney } from '../harness.mjs';

testJourney(
  'the database is in system backups after each launch',
  { platforms: ['ios'] },
  async device => {
    const app = await launchApp(device);
    assert.deepEqual([...device.fileSystem.backupExclusions], []);

    await app.relaunch();
    assert.deepEqual([...device.fileSystem.backupExclusions], []);
  },
);
