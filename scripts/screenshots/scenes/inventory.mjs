async function swipeRowLeft(page, name) {
  const row = await page.getByRole('button', { name }).boundingBox();
  const y = row.y + row.height / 2;
  await page.mouse.move(row.x + row.width - 10, y);
  await page.mouse.down();
  await page.mouse.move(row.x + row.width - 130, y, { steps: 8 });
  await page.mouse.up();
}

export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family' },
    async run({ page, capture, openTab, press, waitForText }) {
      await openTab('Food');
      await capture('food');
      await press('Reserve', 'radio');
      await press('Sort');
      await capture('sort');
      await press('Furthest from goal', 'radio');
      await capture('by-coverage');
      await press('Add food');
      await capture('add-menu');
      await press('Close');
      const searchField = page.getByRole('searchbox', { name: 'Search food' });
      await searchField.fill('quince jelly');
      await capture('no-results');
      await searchField.fill('tuna');
      await page
        .getByRole('button', { name: /^Tuna,/ })
        .evaluate(row => row.scrollIntoView({ block: 'center' }));
      await swipeRowLeft(page, /^Tuna,/);
      await waitForText('Reserve to pantry');
      await capture('swiped');
      await press('Close');
      await searchField.fill('');
      await openTab('Supplies');
      await capture('supplies');
    },
  },
  {
    name: 'empty',
    query: { scenario: 'empty' },
    async run({ capture, openTab }) {
      await openTab('Food');
      await capture('empty-food');
      await openTab('Supplies');
      await capture('empty-supplies');
    },
  },
  ...['extreme', 'goalReached', 'lapsed', 'large'].map(scenario => ({
    name: scenario,
    query: { scenario },
    async run({ capture, openTab }) {
      await openTab('Food');
      await capture(scenario);
    },
  })),
];
