import { createSession } from '../../test/factories';
import { createItemInput } from './createItemInput';
import { findSuggestion } from './suggestions';

const createInput = (suggestion, adults, unitSystem = 'metric') =>
  createItemInput(suggestion, { adults, children: 0, pets: 0 }, unitSystem);

test.each([
  ['Bananas', 1, 'metric', 3],
  ['Bananas', 4, 'metric', 6],
  ['Pears', 1, 'metric', 1],
  ['Bell peppers', 1, 'metric', 1],
  ['Bagels', 2, 'us', 2],
  ['Carrots', 1, 'metric', 0.6],
  ['Chicken breast', 1, 'metric', 0.25],
  ['Lamb', 1, 'metric', 100],
  ['Lamb', 1, 'us', 0.25],
  ['Strawberries', 1, 'metric', 400],
  ['Hot dogs', 1, 'metric', 8],
])(
  '%s for %i in %s units have a packSize of %p',
  (name, adults, unitSystem, expectedSize) => {
    expect(createInput(findSuggestion(name), adults, unitSystem).packSize).toBe(
      expectedSize,
    );
  },
);

test('one adult has no bananas left to discard at a close', async () => {
  const session = await createSession({
    items: [createInput(findSuggestion('Bananas'), 1)],
  });
  await session.buyList();
  const { pantryQty, weeklyUse } = session.getItem('Bananas');
  expect(pantryQty).toBe(weeklyUse);
});
