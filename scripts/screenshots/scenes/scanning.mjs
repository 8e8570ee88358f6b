const LIST_END = 100_000;
const ORDER_LINES = [
  'Your order from Greenfield',
  'Long grain rice 5kg $8.20',
  'Free range eggs 18ct $5.10',
  '2 x Penne rigate 500g $2.38',
  'Chopped tomatoes 400g $6.54',
  'Bananas $1.79',
  '1.20 kg @ 1.49/kg',
  'Delivery $3.00',
  'Total $29.50',
];

async function openBarcodeScanner({ openTab, press }) {
  await openTab('Food');
  await press('Add food');
  await press(/^Scan barcode/);
}

async function openReceiptScanner({ openTab, press }) {
  await openTab('Shopping');
  await press('Scan receipt');
}

async function readReceipt({ press, waitForText }) {
  await press('Take photo');
  await press('Done');
  await waitForText('lines matched');
}

async function pasteOrder({ fillField, press }, lines) {
  await press('Scan receipt');
  await press('Paste');
  await fillField('Order text', lines.join('\n'));
}

function createCameraProblemFlow(camera, openScanner) {
  return {
    name: `camera-${camera}`,
    query: { scenario: 'family', camera },
    async run(driver) {
      await openScanner(driver);
      await driver.capture(`camera-${camera}`);
    },
  };
}

function createPhotoFailureFlow(receipt) {
  return {
    name: `photo-${receipt}`,
    query: { scenario: 'family', receipt },
    async run(driver) {
      await openReceiptScanner(driver);
      await driver.press('Take photo');
      await driver.capture(`photo-${receipt}`);
    },
  };
}

export const FLOWS = [
  {
    name: 'barcode',
    query: { scenario: 'family' },
    async run(driver) {
      const { capture, fillField, press } = driver;
      await openBarcodeScanner(driver);
      await capture('barcode');
      await press('Type the barcode');
      await fillField('Barcode number', '5012345678901');
      await press('Look up');
      await capture('barcode-typed');
    },
  },
  {
    name: 'receipt',
    query: { scenario: 'family' },
    async run(driver) {
      const { capture, press, scroll } = driver;
      await openReceiptScanner(driver);
      await capture('receipt');
      await press('Turn flashlight on');
      await press('Take photo');
      await press('Take photo');
      await capture('receipt-photos');
      await press(/^Photo 2/);
      await capture('receipt-photo-menu');
      await press('Remove');
      await press('Done');
      await capture('review');
      await driver.pressInList(/PNT BTR/);
      await capture('review-line');
      await press('Done');
      await press(/^Review \d+ new price/);
      await press('Use all');
      await capture('review-prices');
      await press('Done');
      await scroll(LIST_END);
      await scroll(LIST_END);
      await capture('review-end');
      await driver.pressInList(/BIRTHDAY CARD/);
      await capture('review-picker');
      await press('Always ignore');
      await driver.pressInList(/^Show \d+ other lines/);
      await scroll(400);
      await capture('review-other-lines');
      await press(/^Apply/);
      await press('Scan receipt');
      await readReceipt(driver);
      await capture('review-repeat');
    },
  },
  {
    name: 'order',
    query: { scenario: 'family' },
    async run(driver) {
      const { capture, openTab, press } = driver;
      await openTab('Shopping');
      await press('Generate list');
      await press('Tick all');
      await pasteOrder(driver, ORDER_LINES);
      await capture('paste');
      await press('Read order');
      await capture('order-review');
      await press(/^Apply/);
      await capture('order-question');
      await press(/^It’s the same shopping/);
      await capture('order-applied');
      await press(/^Receipt of/);
      await capture('order-reopened');
    },
  },
  {
    name: 'amounts',
    query: { scenario: 'family' },
    async run(driver) {
      const { capture, openTab, press } = driver;
      await openTab('Shopping');
      await press('Generate list');
      await pasteOrder(driver, [
        'Breakfast cereal $37.90',
        'Pasta 500g $1.19',
        'Pasta 750g $1.79',
        'Total $40.88',
      ]);
      await press('Read order');
      await capture('review-unusual-amount');
      await press(/^Apply/);
      await capture('mixed-sizes');
    },
  },
  {
    name: 'large',
    query: { scenario: 'large' },
    async run(driver) {
      await openReceiptScanner(driver);
      await readReceipt(driver);
      await driver.capture('review-uncertain');
      await driver.scroll(LIST_END);
      await driver.press(/BIRTHDAY CARD/);
      await driver.page.getByRole('searchbox').last().fill('rice 1');
      await driver.capture('review-large-picker');
    },
  },
  createCameraProblemFlow('denied', openReceiptScanner),
  createCameraProblemFlow('restricted', openBarcodeScanner),
  createCameraProblemFlow('absent', openBarcodeScanner),
  createPhotoFailureFlow('blank'),
  createPhotoFailureFlow('failed'),
];
