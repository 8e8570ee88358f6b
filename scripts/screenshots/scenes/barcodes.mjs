async function openStockScanner({ openTab, press }) {
  await openTab('Food');
  await press('Add food');
  await press(/^Scan barcode/);
}

async function simulateScan({ page }) {
  await page
    .getByRole('button', { name: 'Simulate scan' })
    .dispatchEvent('click');
}

const chooseOption = ({ page }, name) =>
  page.getByRole('radio', { name }).first().click();

export const FLOWS = [
  {
    name: 'stock',
    query: { scenario: 'family', code: 'dataMatrix' },
    async run(driver) {
      const { capture, press, waitForText } = driver;
      await openStockScanner(driver);
      await chooseOption(driver, 'Add stock');
      await chooseOption(driver, 'To reserve');
      await simulateScan(driver);
      await waitForText('Add to an item');
      await capture('stock-likely-item');
      await press('Add this pack');
      await press('1 more');
      await capture('stock-tally');
    },
  },
  {
    name: 'use',
    query: { scenario: 'family', code: 'dataMatrix' },
    async run(driver) {
      const { capture, press, waitForText } = driver;
      await openStockScanner(driver);
      await chooseOption(driver, 'Use stock');
      await capture('use-empty');
      await simulateScan(driver);
      await waitForText('Add to an item');
      await press('Add this pack');
      await press('1 more');
      await capture('use-tally');
    },
  },
  {
    name: 'list',
    query: { scenario: 'family', code: 'scaleLabel' },
    async run(driver) {
      const { capture, openTab, press, waitForText } = driver;
      await openTab('Shopping');
      await press('Generate list');
      await capture('list-entry');
      await press('In the store');
      await capture('list-in-shop');
      await press('Scan to check off');
      await simulateScan(driver);
      await waitForText('Which item is it?');
      await capture('list-unknown-code');
      await chooseOption(driver, /^Chopped tomatoes|^Black beans/);
      await capture('list-tally');
    },
  },
  {
    name: 'new-item',
    query: { scenario: 'family', code: 'dataMatrix' },
    async run(driver) {
      await openStockScanner(driver);
      await simulateScan(driver);
      await driver.waitForText('Best before');
      await driver.capture('new-item-dated');
    },
  },
  {
    name: 'other-code',
    query: { scenario: 'family', code: 'webAddress' },
    async run(driver) {
      await openStockScanner(driver);
      await simulateScan(driver);
      await driver.capture('other-code');
    },
  },
];
