import fc from 'fast-check';
import { parseSpreadsheet } from './parseSpreadsheet';

const getQuantities = (text, options?) =>
  parseSpreadsheet(text, options).rows.map(row => [row.name, row.quantity]);
const getFields = text =>
  parseSpreadsheet(text).columns.map(({ field }) => field);
const getFirstRow = (text, options?) => parseSpreadsheet(text, options).rows[0];

describe('layout', () => {
  test.each([
    ['commas', 'Name,Amount\nRice,1.5\nCrème,2\n'],
    ['semicolons and decimal commas', 'Name;Amount\nRice;1,5\nCrème;2'],
    ['tabs', 'Name\tAmount\nRice\t1,5\nCrème\t2'],
    ['pipes', 'Name|Amount\nRice|1.5\nCrème|2'],
    ['a byte-order mark', '\uFEFF"Name",Amount\nRice,1.5\nCrème,2'],
    ['a sep= line', '\uFEFFsep=;\r\nName;Amount\r\nRice;1,5\r\nCrème;2'],
    ['mixed line ends', 'Name,Amount\r\nRice,1.5\rCrème,2\n'],
    ['spaces around quotes', ' ITEM , qty \n "Rice" , "1,5"\nCrème, 2'],
    ['decomposed accents', 'Name,Amount\nRice,1.5\nCre\u0300me,2'],
    ['title rows', 'Food\nKitchen, 2027\n\nName;Qty\nRice;1,5\nCrème;2'],
    ['empty rows and columns', ',Name,Qty,\n,Rice,1.5,\n,,,\n \n,Crème,2,'],
    ['reversed columns', 'Qty,Name\n1.5,Rice\n2,Crème'],
    ['a total row', 'Name,Qty\nRice,1.5\nCrème,2\nTotal:,3.5'],
    ['a repeated heading', 'Name,Qty\nRice,1.5\nNAME,QTY\nCrème,2'],
    ['section rows', 'Name,Qty\nGRAINS,\nRice,1.5\nChilled:,\nCrème,2'],
    ['a code fence', '```csv\nName,Qty\nRice,1.5\nCrème,2\n```'],
    ['no heading row', 'Rice,1.5\nCrème,2'],
    ['no heading row and decimal commas', 'Rice;1,5\nCrème;2,0'],
    ['no heading row and a title', 'Food\nRice,1.5\nCrème,2'],
    ['no heading row and a padded title', 'Our stores,\n,\nRice,1.5\nCrème,2'],
    ['no heading row and row numbers', '1,Rice,1.5\n2,Crème,2'],
    ['headings in another language', 'Nazwa;Ilość\nRice;1,5\nCrème;2'],
    ['one unknown heading', 'Zutat;Menge\nRice;1,5\nCrème;2'],
  ])('reads a sheet with %s', (_description, text) => {
    expect(getQuantities(text)).toEqual([
      ['Rice', 1.5],
      ['Crème', 2],
    ]);
    expect(parseSpreadsheet(text).unreadableRows).toEqual([]);
  });

  test('describes each column', () => {
    expect(parseSpreadsheet('Item,Shop\nRice,Aldi\nOats,').columns).toEqual([
      { heading: 'Item', samples: ['Rice', 'Oats'], field: 'name' },
      { heading: 'Shop', samples: ['Aldi'], field: null },
    ]);
  });

  test('lists the lines that are not items', () => {
    const text = 'Our food\n\nName,Qty\nRice,1\nName,Qty\nTotal,1';
    expect(parseSpreadsheet(text).ignoredLines).toEqual([
      { lineNumber: 1, text: 'Our food', code: 'title' },
      { lineNumber: 5, text: 'Name,Qty', code: 'repeated-heading' },
      { lineNumber: 6, text: 'Total,1', code: 'total' },
    ]);
  });

  test.each([
    'Stock,2,cans\nRice,1,bag',
    'Rice,2,kg,Food\nOats,1,kg,Food',
    'Rice,,bag,pantry\nOats,1,kg,pantry',
  ])('keeps the first row of %j, whose cells resemble headings', text => {
    expect(getQuantities(text)).toHaveLength(2);
  });

  test('infers columns from their values', () => {
    expect(getFields('Rice,2,kg,$1.50,2027-03-25,reserve')).toEqual([
      'name',
      'quantity',
      'unit',
      'packPrice',
      'bestBefore',
      'location',
    ]);
  });

  test.each([
    ['Description,Item,Qty\nLong grain,Rice,1', [null, 'name', 'quantity']],
    ['Name,Type\nSoap,Supply', ['name', 'kind']],
    ['Name,Kind\nRice,Grains', ['name', 'category']],
    ['Name,Qty,Reserve\nRice,1,yes', ['name', 'quantity', 'keepsReserve']],
    ['Name,Qty,Unit\nRice,3,500g', ['name', 'quantity', 'unit']],
    ['#,Item,Qty,2026\n1,Rice,3,4', [null, 'name', 'quantity', null]],
    ['Name,Units\nRice,3', ['name', 'quantity']],
    [
      'Name,Pantry,Reserve,Qty\nRice,1,2,3',
      ['name', 'pantryQty', 'reserveQty', null],
    ],
  ])('maps the headings of %j', (text, fields) => {
    expect(getFields(text)).toEqual(fields);
  });

  test('uses the mapping in the options', () => {
    const options = { columnFields: ['name', null, 'quantity'] };
    expect(getQuantities('Name,Qty,Left\nRice,5,2', options)).toEqual([
      ['Rice', 2],
    ]);
  });

  test('uses the heading choice in the options', () => {
    const text = 'Rice,1\nOats,2';
    expect(getQuantities(text, { hasHeadingRow: true })).toEqual([['Oats', 2]]);
    expect(getQuantities('Food\nRice', { hasHeadingRow: false })).toHaveLength(
      2,
    );
  });

  test("reads Grocy's stock overview", () => {
    const { rows } = parseSpreadsheet(
      [
        '\tProduct\tProduct group\tAmount\tValue\tNext due date\tLast price\tMin. stock amount',
        '1 All\tBeans\tTinned food\t5 Tins 1 opened\t$4.00\t2027-06-01 in 5 months\t$0.80\t2',
        '1 All\tSalt\t\t500 Grams\t$1.00\t2999-12-31 Never\t\t0',
      ].join('\n'),
    );
    expect(rows).toMatchObject([
      {
        name: 'Beans',
        quantity: 5,
        unit: 'can',
        bestBefore: '2027-06-01',
        details: { category: 'Canned', packPrice: 0.8 },
      },
      { name: 'Salt', quantity: 500, unit: 'g', bestBefore: undefined },
    ]);
  });
});

describe('values', () => {
  test.each([
    ['Name,Quantity (kg)\nRice,6', 6, 'kg'],
    ['Name,Weight in lbs\nRice,6', 6, 'lb'],
    ['Name,# of cans\nBeans,6', 6, 'can'],
    ['Name,Qty,Unit\nRice,500 g,kg', 0.5, 'kg'],
    ['Name,Qty,Size\nRice,3,2 kg', 6, 'kg'],
    ['Name,Qty,Size,Unit\nRice,3,2,kg', 6, 'kg'],
    ['Name,Qty,Size,Unit\nRice,3,2 kg,kg', 3, 'kg'],
    ['Name,Qty,Size,Unit\nRice,3,,kg', 3, 'kg'],
    ['Name,Qty,Unit,Pack size\nRice,3,kg,2', 3, 'kg'],
    ['Name,Qty,Unit,Size\nBeans,3,cans,400 g', 3, 'can'],
  ])('reads %j as %d %s', (text, quantity, unit) => {
    expect(getFirstRow(text)).toMatchObject({ quantity, unit });
  });

  test.each([
    ['Name,Qty,Location\nRice,2,Fridge', { pantry: 2 }],
    ['Name,Qty,Location\nRice,2,long-term', { reserve: 2 }],
    ['Name,Qty,Location\nRice,2,garage', { unassigned: 2 }],
    ['Name,Qty,Reserve\nRice,2,5', { pantry: 2, reserve: 5 }],
  ])('locates the stock of %j', (text, stock) => {
    expect(getFirstRow(text).stock).toEqual(stock);
  });

  test.each([
    ['Shelf life', '18', 18],
    ['Shelf life', '2 years', 24],
    ['Shelf life (years)', '25', 300],
    ['shelf_life_days', '91', 3],
    ['Shelf life', 'None', null],
  ])('reads %s %s as %s months', (heading, cell, months) => {
    const { details } = getFirstRow(`Name,Qty,${heading}\nRice,1,${cell}`);
    expect(details.shelfLifeMonths).toBe(months);
  });

  test.each([
    ['Rice,,', 0, 'blank-quantity', 'quantity', ''],
    ['Rice,0.6667,', 0.67, 'rounded', 'quantity', '0.6667'],
    ['Rice,2,5.01E+12', 2, 'truncated-barcode', 'barcode', '5.01E+12'],
  ])('imports %s with a note', (line, quantity, code, field, value) => {
    const { rows, notes } = parseSpreadsheet(`Name,Qty,Barcode\n${line}`);
    expect(rows).toMatchObject([{ quantity }]);
    expect(rows[0].details.barcode).toBeUndefined();
    expect(notes).toEqual([
      { lineNumber: 2, name: 'Rice', code, field, value },
    ]);
  });

  test.each([
    ['Yogurt,large tub,', 'invalid-number', 'large tub'],
    ['Rice,$2,kg', 'invalid-number', '$2'],
    ['Rice,-2,kg', 'out-of-range', '-2'],
    ['Rice,2 cans,kg', 'unit-mismatch', '2 cans'],
    ['#REF!,2,kg', 'unknown-value', '#REF!'],
    [',2,kg', 'missing-name', ''],
    ['Rice,1,5,kg', 'extra-cells', 'kg'],
    ['Cr\uFFFDme,1,', 'damaged-text', 'Cr\uFFFDme'],
    ['"Rice,1,kg', 'unclosed-quote', '"Rice,1,kg'],
    [`${'a'.repeat(81)},1,`, 'too-long', 'a'.repeat(81)],
  ])('lists %s as unreadable and reads the other rows', (line, code, value) => {
    const { rows, unreadableRows } = parseSpreadsheet(
      `Name,Qty,Unit\n"Oats,\nrolled",1,kg\n\n${line}\n"Salt",1,kg`,
    );
    expect(unreadableRows).toMatchObject([
      { lineNumber: 5, text: line, code, value },
    ]);
    expect(rows.map(row => row.lineNumber)).toEqual([2, 6]);
  });
});

describe('questions', () => {
  const DATE_SHEET = 'Name,Qty,Use by\nRice,1,03/04/2027';
  const NUMBER_SHEET = 'Name;Qty\nRice;1.250';

  test('asks for the date order and omits the date until it is answered', () => {
    const { questions, rows } = parseSpreadsheet(DATE_SHEET);
    expect(questions).toEqual([
      { id: 'dateOrder', lineNumber: 2, value: '03/04/2027' },
    ]);
    expect(rows[0].bestBefore).toBeUndefined();
  });

  test.each([
    ['', { dateOrder: 'day-first' }, '2027-04-03'],
    ['', { dateOrder: 'month-first' }, '2027-03-04'],
    ['\nOats,1,25/04/2027', {}, '2027-04-03'],
    ['\nOats,1,04/25/2027', {}, '2027-03-04'],
  ])('settles the date order from %j and %j', (line, options, bestBefore) => {
    const { questions, rows } = parseSpreadsheet(DATE_SHEET + line, options);
    expect(questions).toEqual([]);
    expect(rows[0].bestBefore).toBe(bestBefore);
  });

  test('asks for the date order when the rows disagree', () => {
    const text = `${DATE_SHEET}\nOats,1,25/04/2027\nSalt,1,04/25/2027`;
    expect(parseSpreadsheet(text).questions).toHaveLength(1);
  });

  test('asks for the decimal separator and omits the row until it is answered', () => {
    const { questions, rows } = parseSpreadsheet(NUMBER_SHEET);
    expect(questions).toEqual([
      { id: 'decimalSeparator', lineNumber: 2, value: '1.250' },
    ]);
    expect(rows).toEqual([]);
  });

  test.each([
    ['', { decimalSeparator: '.' }, 1.25],
    ['', { decimalSeparator: ',' }, 1250],
    ['\nOats;0.5', {}, 1.25],
    ['\nOats;0,5 kg', {}, 1250],
  ])(
    'settles the decimal separator from %j and %j',
    (line, options, quantity) => {
      expect(getFirstRow(NUMBER_SHEET + line, options).quantity).toBe(quantity);
    },
  );
});

test.each([
  ['empty', '\uFEFF \n,,\n'],
  ['too-many-columns', 'a,'.repeat(300)],
])('refuses a sheet as %s', (error, text) => {
  expect(parseSpreadsheet(text)).toMatchObject({ error, rows: [] });
});

test('a long run of combining marks is damaged text', () => {
  const name = `a${'\u0301\u0323'.repeat(50_000)}`;
  expect(parseSpreadsheet(`Name,Qty\n${name},1`).unreadableRows).toMatchObject([
    { code: 'damaged-text', value: 'a\uFFFD' },
  ]);
});

test('accounts for every line of an arbitrary sheet', () => {
  const cell = fc.constantFrom(
    'Rice',
    'Name',
    'Qty',
    'Total',
    '2',
    '1.234',
    '2 cans',
    '-',
    '',
    '1/2/27',
    'kg',
    ';',
    '$3',
  );
  const line = fc
    .array(cell, { maxLength: 4 })
    .map(cells => ['a', ...cells].join(','));
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), lines => {
      const { rows, unreadableRows, ignoredLines, hasHeadingRow } =
        parseSpreadsheet(lines.join('\n'));
      const reportedLines = [...rows, ...unreadableRows, ...ignoredLines];
      expect(reportedLines).toHaveLength(lines.length - Number(hasHeadingRow));
    }),
    { seed: 1, numRuns: 300 },
  );
});
