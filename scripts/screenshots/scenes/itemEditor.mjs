import { openFood } from './item.mjs';

export const FLOWS = [
  {
    name: 'stored',
    query: { scenario: 'family' },
    async run(driver) {
      const { capture, fillField, press, scroll } = driver;
      await openFood(driver, 'Rice');
      await press('Edit');
      await capture('stored');
      await scroll(3000);
      await capture('stored-end');
      await press('Unit, kg');
      await capture('units');
      await press('bag', 'radio');
      await capture('check-amounts');
      await fillField('Name', 'Pasta');
      await press('Save');
      await capture('duplicate');
      await press('Keep editing');
      await press('Delete item');
      await capture('delete');
    },
  },
  {
    name: 'new',
    query: { scenario: 'empty' },
    async run({ capture, fillField, openTab, press }) {
      await openTab('Food');
      await press('Add food');
      await press(/^Manual/);
      await capture('new');
      await fillField('Name', 'bea');
      await capture('suggestions');
      await fillField('Name', '');
      await fillField('Pack size', '0');
      await fillField('Weekly use', '1,2,3');
      await press('Save');
      await capture('errors');
    },
  },
  {
    name: 'long-term',
    query: { scenario: 'empty' },
    async run({ capture, fillField, openTab, press, scroll }) {
      await openTab('Food');
      await press('Add food');
      await press(/^Manual/);
      await fillField('Name', 'long-term whe');
      await press('Fill in Long-term wheat');
      await fillField('Goal', '150');
      await capture('long-term');
      await press(/^Bucket of/);
      await fillField('Price', '42');
      await capture('pack');
      await press('Done');
      await scroll(3000);
      await capture('other-packs');
    },
  },
  {
    name: 'smaller-unit',
    query: { scenario: 'family' },
    async run(driver) {
      await openFood(driver, 'Rice');
      await driver.press('Edit');
      await driver.fillField('Pack size', '0.1');
      await driver.fillField('Or: one pack lasts', '26');
      await driver.scroll(300);
      await driver.capture('smaller-unit');
    },
  },
  {
    name: 'rounded-unit',
    query: { scenario: 'family' },
    async run(driver) {
      await openFood(driver, 'Rice');
      await driver.press('Edit');
      await driver.press('Unit, kg');
      await driver.press('g', 'radio');
      await driver.fillField('Weekly use', '14');
      await driver.press('Save');
      await driver.press('Edit');
      await driver.press('Unit, g');
      await driver.press('kg', 'radio');
      await driver.scroll(200);
      await driver.capture('rounded-unit');
    },
  },
  {
    name: 'second-brand',
    query: { scenario: 'family', lookup: 'found' },
    async run({ capture, fillField, openTab, press, waitForText }) {
      await openTab('Food');
      await press('Add food');
      await press(/^Scan barcode/);
      await press('Type the barcode');
      await fillField('Barcode number', '5012345678900');
      await press('Look up');
      await waitForText('New food');
      await capture('second-brand');
      await press('Add to it');
      await capture('join');
    },
  },
  {
    name: 'extreme',
    query: { scenario: 'extreme' },
    async run(driver) {
      await openFood(driver, 'Organic');
      await driver.press('Edit');
      await driver.capture('extreme');
    },
  },
  ...['found', 'offline'].map(lookup => ({
    name: `lookup-${lookup}`,
    query: { scenario: 'empty', lookup },
    async run({ capture, fillField, openTab, press, waitForText }) {
      await openTab('Food');
      await press('Add food');
      await press(/^Scan barcode/);
      await press('Type the barcode');
      await fillField('Barcode number', '5012345678900');
      await press('Look up');
      await waitForText('New food');
      await capture(`lookup-${lookup}`);
    },
  })),
];
