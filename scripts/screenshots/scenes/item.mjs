/** Opens the detail screen of a food by searching for it. */
export async function openFood({ page, openTab, press }, name) {
  await openTab('Food');
  await page.getByRole('searchbox', { name: 'Search food' }).fill(name);
  await press(new RegExp(`^${name}.*,`));
}

export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family' },
    async run(driver) {
      const { capture, fillField, press, scroll } = driver;
      await openFood(driver, 'Tuna');
      await capture('detail');
      await press('Move stock');
      await capture('move');
      await fillField('Quantity', '200');
      await capture('move-refused');
      await press('Close');
      await press('Discard');
      await press('Used some');
      await capture('used');
      await press('Close');
      await press('Bought some');
      await capture('bought');
      await press('Close');
      await scroll(2000);
      await capture('batches');
      await press(/stored .*days left/);
      await capture('batch-editor');
      await press('Discard stock');
      await capture('discard');
      await press('Back');
      await openFood(driver, 'Milk');
      await capture('fresh');
    },
  },
  {
    name: 'extreme',
    query: { scenario: 'extreme' },
    async run(driver) {
      const { capture, press } = driver;
      await openFood(driver, 'Organic');
      await capture('extreme');
      await press('Move stock');
      await capture('extreme-move');
      await press('Close');
      await press('Back');
      await openFood(driver, 'Cinnamon');
      await capture('no-weekly-use');
    },
  },
];
