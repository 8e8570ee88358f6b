const CLEAN_SHEET = `Item,Quantity,Unit,Best before,Price
Basmati rice,12.5,kg,2028-06-30,
Chopped tomatoes,24,cans,2028-03-31,0.89
Rolled oats,6,kg,2027-11-30,
Honey,4,jars,,5.49
Toilet paper,48,rolls,,
`;

const UNTIDY_SHEET = `Our food storage

Item;Amount;Where;Use by;Notes
Rice;30 kg;reserve;03/04/2028;In the blue bins
Tuna;12 cans;garage;;
Organic stone-ground wholemeal spelt flour from Northumbria;12345 g;pantry;;
Lentils;a few;reserve;;
Sugar;1.250 kg;reserve;soon;
;3;;;
Total;58;;;
`;

async function openImport({ press }) {
  await press('Settings');
  await press(/^Import spreadsheet/);
}

export const FLOWS = [
  {
    name: 'clean',
    query: { scenario: 'empty' },
    async run(driver) {
      const { capture, pickFile, press, waitForText } = driver;
      await openImport(driver);
      await capture('introduction');
      await pickFile('Choose a file', 'pantry.json', '{"items": []}');
      await waitForText('JSON file');
      await capture('file-problem');
      await pickFile('Choose another file', 'pantry.csv', CLEAN_SHEET);
      await waitForText('Import 5 items');
      await capture('review');
      await press(/^Columns/);
      await capture('columns');
      await press(/^Price, /);
      await capture('column-options');
      await press('Close');
      await press('Import 5 items');
      await capture('result');
    },
  },
  {
    name: 'untidy',
    query: { scenario: 'family' },
    async run(driver) {
      const { capture, page, pickFile, press, scroll, waitForText } = driver;
      await openImport(driver);
      await pickFile('Choose a file', 'Food storage 2027.csv', UNTIDY_SHEET);
      await waitForText('Which date');
      await capture('questions');
      await press(/^3 April 2028/, 'radio');
      await press(/^1\.25,/, 'radio');
      const { height } = page.viewportSize();
      await scroll(height * 0.75);
      await capture('skipped');
      await scroll(10_000);
      await capture('changes');
      await scroll(-10_000);
      await pickFile('Change file', 'headings.csv', 'Name,Quantity\n');
      await waitForText('Nothing to import');
      await capture('nothing-to-import');
    },
  },
];
