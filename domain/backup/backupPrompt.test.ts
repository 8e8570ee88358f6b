import { buildHousehold } from '../../test/factories';
import { isBackupOverdue } from './backupPrompt';

const household = buildHousehold();

test.each([
  [null, '2027-03-11', false],
  [null, '2027-03-12', true],
  [new Date(2027, 1, 1, 23), '2027-04-01', false],
  [new Date(2027, 1, 1, 23), '2027-04-02', true],
])(
  'with the last export at %p, overdue on %s is %p',
  (exportDate, today, expected) => {
    const lastExportAt = exportDate?.toISOString() ?? null;
    expect(isBackupOverdue(household, lastExportAt, today)).toBe(expected);
  },
);

test('an export from before the setup does not make a new household overdue', () => {
  const lastExportAt = new Date(2026, 0, 1).toISOString();
  expect(isBackupOverdue(household, lastExportAt, '2027-01-12')).toBe(false);
});
