import { screen } from '@testing-library/react-native';
import { fillField, openTab, press, renderApp } from '../../test/renderApp';
import { light } from '../../theme/colorTokens.json';

async function openEmergency(options) {
  const app = await renderApp(options);
  await openTab('Emergency');
  return app;
}

const MEALS = { name: 'Meals', units: 3, peoplePerUnit: 3, daysPerUnit: 2 };

describe('the total', () => {
  test('starts as an empty state that opens the editor', async () => {
    await openEmergency();
    expect(screen.getByText('No emergency food yet')).toBeOnTheScreen();
    await press('Add your first entry');
    expect(screen.getByLabelText('Days per unit')).toBeOnTheScreen();
  });

  test('is split by entry, in words too', async () => {
    await openEmergency({ emergencyItems: [MEALS, {}] });
    expect(screen.getByText('46 days')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Made up of: Family kit, 40 days; Meals, 6 days'),
    ).toBeOnTheScreen();
  });

  test('says when it next drops', async () => {
    await openEmergency({
      emergencyItems: [{}, { ...MEALS, expires: '2027-03-01' }],
    });
    expect(screen.getByText('Drops to 40 days on March 2')).toBeOnTheScreen();
  });

  test('flags an entry that expires soon', async () => {
    await openEmergency({
      emergencyItems: [{ ...MEALS, expires: '2027-03-01' }],
    });
    expect(screen.getByText('Expires Mar 1')).toBeOnTheScreen();
  });

  test('leaves out an expired entry, which is red and says so', async () => {
    await openEmergency({
      emergencyItems: [{}, { ...MEALS, expires: '2027-01-10' }],
    });
    expect(screen.queryByText('46 days')).toBeNull();
    expect(screen.getByText('Meals')).toHaveStyle({ color: light.danger });
    expect(screen.getByText('Expired Jan 10')).toBeOnTheScreen();
  });

  test('equals the sum of entries that last part of a day', async () => {
    const entry = { peoplePerUnit: 3, daysPerUnit: 1.5 };
    await openEmergency({
      emergencyItems: [entry, { ...entry, name: 'Bars' }],
    });
    expect(screen.getByText('3 days')).toBeOnTheScreen();
    expect(screen.getAllByText('1.5 days')).toHaveLength(2);
  });

  test('does not round part of a day to nothing', async () => {
    await openEmergency({
      emergencyItems: [{ peoplePerUnit: 1, daysPerUnit: 1 }],
    });
    expect(screen.getAllByText('under 1 day')).toHaveLength(2);
  });
});

describe('Used one', () => {
  test.each([3, 1])('takes one of %i units, and can be undone', async units => {
    const app = await openEmergency({ emergencyItems: [{ ...MEALS, units }] });
    const countUnits = async () =>
      (await app.readRecords()).emergencyItems[0]?.units ?? 0;
    await press(/^Meals/);
    await press('Used one');
    expect(await countUnits()).toBe(units - 1);
    await press('Undo');
    expect(await countUnits()).toBe(units);
  });

  test('changes nothing while read-only', async () => {
    const app = await openEmergency({
      emergencyItems: [MEALS],
      configure: ({ billing }) => (billing.subscription = 'lapsed'),
    });
    expect(screen.getByText('Read-only for now')).toBeOnTheScreen();
    await press(/^Meals/);
    await press('Used one');
    expect((await app.readRecords()).emergencyItems).toMatchObject([MEALS]);
  });
});

describe('an expired entry', () => {
  async function openExpiredEntry() {
    const app = await openEmergency({
      emergencyItems: [{ ...MEALS, expires: '2027-01-10' }],
    });
    await press(/^Meals/);
    return app;
  }

  test('cannot be used', async () => {
    await openExpiredEntry();
    expect(screen.getByText('Replace')).toBeOnTheScreen();
    expect(screen.queryByText('Used one')).toBeNull();
  });

  test('is replaced in the editor', async () => {
    await openExpiredEntry();
    await press('Replace');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Meals');
  });

  test('is discarded whole, which can be undone', async () => {
    await openExpiredEntry();
    await press('Discard');
    expect(screen.queryByText('Meals')).toBeNull();
    await press('Undo');
    expect(screen.getByText('Meals')).toBeOnTheScreen();
  });
});

describe('drinking water', () => {
  test('is entered in gallons in the US', async () => {
    const app = await openEmergency({ emergencyItems: [{}] });
    await press(/^Drinking water/);
    await fillField('Water stored', '42');
    expect(screen.getByText('Lasts 14 days')).toBeOnTheScreen();
    await press('Save');
    expect(
      screen.getByText('42 gal stored · covers 14 days'),
    ).toBeOnTheScreen();
    expect((await app.readRecords()).household.storedWaterLitres).toBe(159.18);
  });

  test('stays out of the food total', async () => {
    await openEmergency({ emergencyItems: [{}] });
    await press(/^Drinking water/);
    await fillField('Water stored', '42');
    await press('Save');
    expect(screen.getByText(/^42 gal stored/)).toBeOnTheScreen();
    expect(screen.getAllByText('40 days')).toHaveLength(2);
  });

  test('is entered in litres elsewhere', async () => {
    await openEmergency({
      configure: ({ locale }) => (locale.regionCode = 'GB'),
    });
    await press(/^Drinking water/);
    await fillField('Water stored', '80');
    await press('Save');
    expect(screen.getByText('80 L stored · aim for 14 days')).toBeOnTheScreen();
    expect(screen.getByText('7 days')).toBeOnTheScreen();
  });

  test('refuses a negative amount beside the field', async () => {
    await openEmergency();
    await press(/^Drinking water/);
    await fillField('Water stored', '-5');
    await press('Save');
    expect(screen.getByText('Can’t be less than 0')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  async function fillNewKit() {
    await press('Add emergency food');
    await fillField('Name', 'Family kit');
    await fillField('People fed per unit', '4');
    await fillField('Days per unit', '30');
  }

  test('previews and saves a kit for 4 people and 30 days as 40 days', async () => {
    await openEmergency();
    await fillNewKit();
    expect(
      screen.getByText('Feeds your household for 40 days'),
    ).toBeOnTheScreen();
    await press('Save');
    expect(
      screen.getByLabelText('Family kit, 1 × 4 people × 30 days, 40 days'),
    ).toBeOnTheScreen();
  });

  test('flags a past expiry date and still saves it', async () => {
    await openEmergency();
    await fillNewKit();
    await press('Expiry date, Optional');
    await fillField('Date (YYYY-MM-DD)', '2026-11-03');
    await press('Done');
    expect(screen.getByText('This has expired')).toBeOnTheScreen();
    await press('Save');
    expect(screen.getByText('Everything here has expired')).toBeOnTheScreen();
  });

  test('keeps invalid text, with its message', async () => {
    await openEmergency();
    await fillNewKit();
    await fillField('Units', '1.5');
    await press('Save');
    expect(screen.getByText(/^Enter a whole number/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Units')).toHaveDisplayValue('1.5');
  });

  test('asks before discarding edits', async () => {
    await openEmergency();
    await fillNewKit();
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('changes an entry', async () => {
    const app = await openEmergency({ emergencyItems: [MEALS] });
    await press(/^Meals/);
    await press('Edit');
    await press('MRE', 'radio');
    await fillField('Days per unit', '0,5');
    await press('Save');
    expect((await app.readRecords()).emergencyItems).toMatchObject([
      { ...MEALS, type: 'MRE', daysPerUnit: 0.5 },
    ]);
  });

  test('undoes a deletion from the toast', async () => {
    await openEmergency({ emergencyItems: [MEALS] });
    await press(/^Meals/);
    await press('Edit');
    await press('Delete Meals');
    await press('Delete');
    await press('Undo');
    expect(screen.getByText('Meals')).toBeOnTheScreen();
  });

  test('deletes an entry only after confirmation', async () => {
    const app = await openEmergency({ emergencyItems: [MEALS] });
    await press(/^Meals/);
    await press('Edit');
    await press('Delete Meals');
    expect(
      (await app.readRecords()).emergencyItems[0].deletedOn,
    ).toBeUndefined();
    await press('Delete');
    expect(screen.getByText('No emergency food yet')).toBeOnTheScreen();
  });
});
