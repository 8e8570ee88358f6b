import { openFood } from './item.mjs';

export const FLOWS = [
  {
    name: 'none',
    query: { scenario: 'family' },
    async run({ capture, press }) {
      await press('Settings');
      await press(/^Locations/);
      await capture('none');
    },
  },
  {
    name: 'storeroom',
    query: { scenario: 'storeroom' },
    async run(driver) {
      const { capture, fillField, openTab, press, scroll } = driver;
      await scroll(2000);
      await capture('dashboard');
      await press(/^Use soon/);
      await capture('use-soon');
      await press(/^Discard/);
      await capture('discard');
      await press('Close');
      await press('Back');
      await press('Settings');
      await press(/^Locations/);
      await capture('list');
      await press(/^Garage/);
      await capture('edit');
      await press('Close');
      await press('Back');
      await press('Back');
      await openTab('Food');
      await press('Freezer', 'radio');
      await capture('food-empty');
      await press('Basement', 'radio');
      await capture('food');
      await press('Count stock');
      await fillField('Reserve, Wheat', '4');
      await capture('count');
      await press('Save 1 change');
      await capture('count-saved');
      await openFood(driver, 'Wheat');
      await capture('item');
      await press('Bought some');
      await capture('bought');
      await press('Close');
      await press('Move stock');
      await capture('move');
      await press('Close');
      await scroll(2000);
      await capture('item-batches');
      await press(/stored .*Garage/);
      await press('Save');
      await capture('batch-prompt');
    },
  },
];
