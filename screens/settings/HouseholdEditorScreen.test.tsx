import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from '../../test/renderApp';

const ITEMS = [
  { name: 'Rice', weeklyUse: 3 },
  { name: 'Dog food', kind: 'supply', category: 'Pet', weeklyUse: 3 },
];

async function openEditor(items = ITEMS) {
  const app = await renderApp({ items });
  await press('Settings');
  await press('Household');
  return app;
}

test('a changed budget is saved and shown in Settings', async () => {
  await openEditor();
  await fillField('Extra to spend each week', '35');
  await press('Save');
  expect(screen.getByText(/6-month goal, \$35 a week/)).toBeOnTheScreen();
});

test.each([
  ['Adjust weekly use', 2, [4, 3]],
  ['Keep as it is', 2, [3, 3]],
  ['Cancel', 1, [3, 3]],
])(
  'after adding a child, "%s" stores children %i and weekly uses %j',
  async (choice, expectedChildren, expectedUses) => {
    const app = await openEditor();
    await press('Increase Children');
    await press('Save');
    await press(choice);
    const { household, items } = await app.readRecords();
    expect(household.children).toBe(expectedChildren);
    expect(items.map(item => item.weeklyUse)).toEqual(expectedUses);
  },
);

test('scaling is not offered when no item would be scaled', async () => {
  const app = await openEditor([]);
  await press('Increase Adults');
  await press('Save');
  expect((await app.readRecords()).household.adults).toBe(3);
});

test('a new week start day shows the date on which it applies', async () => {
  await openEditor();
  await press('Saturday', 'radio');
  expect(
    screen.getByText(/takes effect on Saturday, January 16/),
  ).toBeOnTheScreen();
});

test('leaving with edits asks first', async () => {
  await openEditor();
  await press('Increase Pets');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Pets')).toHaveDisplayValue('1');
});

test('a shorter target offers to lower the goal of a staple', async () => {
  const app = await openEditor([
    {
      name: 'Long-term white rice',
      catalogKey: 'long-term-rice',
      isLongTerm: true,
      weeklyUse: 0,
      longTermGoal: 300,
    },
  ]);
  await press(/^3 months/, 'radio');
  await press('Save');
  await press('Lower the goals');
  expect((await app.readRecords()).items[0].longTermGoal).toBe(150);
});
