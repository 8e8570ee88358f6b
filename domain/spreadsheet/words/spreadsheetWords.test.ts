import { buildItem, createSession } from '../../../test/factories';
import {
  importCsv,
  parseWorkbook,
  reviewCsv,
  reviewForSession,
} from '../../../test/spreadsheets';
import { normalizeKeyword } from '../../common/keywords';
import { CATEGORIES } from '../../items/categories';
import { itemInputSchema } from '../../items/item';
import { LANGUAGES } from '../../language/vocabulary';
import { COUNTED_UNITS, RARE_COUNTED_UNITS } from '../../units/units';
import { parseDateCell } from '../cells/dateCells';
import { parseAmountCell, parsePriceCell } from '../cells/numberCells';
import { SPREADSHEET_FIELDS } from '../columns';
import { exportSpreadsheet, exportWorkbook } from '../exportSpreadsheet';
import { parseSpreadsheet } from '../parseSpreadsheet';
import { matchHeading } from '../parsing/headings';
import { ALL_WORDS } from './spreadsheetWords';

const UNITS = [...COUNTED_UNITS, ...RARE_COUNTED_UNITS];
const KIND_CATEGORIES = Object.entries(CATEGORIES).flatMap(([kind, names]) =>
  names.map(category => ({ kind, category })),
);

/** Between them, the items have every built-in category and unit. */
const ITEMS = KIND_CATEGORIES.map((kindAndCategory, index) => {
  const unit = UNITS[index % UNITS.length];
  return buildItem({
    ...kindAndCategory,
    name: `Zorbo ${index}`,
    unit,
    packPrice: 1.25,
    pantryQty: 1.5,
    buyEvery: [1, 2, 4][index % 3],
    keepsReserve: index % 2 === 0,
    shelfLifeMonths: index % 2 === 0 ? null : 18,
    calorieLabel: {
      source: 'user',
      kcal: 420,
      proteinGrams: null,
      fatGrams: null,
      quantity: 1,
      unit,
    },
  });
});

const indexByName = items =>
  Object.fromEntries(
    items.map(item => [item.name, itemInputSchema.parse(item)]),
  );

describe.each(LANGUAGES)('an export in %s', language => {
  test('imports into an empty app with the same values', async () => {
    const session = await createSession();
    const { text } = exportSpreadsheet(ITEMS, ',', [], language);
    const { bytes } = await exportWorkbook(ITEMS, [], language);
    for (const rows of [parseSpreadsheet(text), await parseWorkbook(bytes)]) {
      const review = reviewForSession(session, rows);
      expect(indexByName(review.newItems)).toEqual(indexByName(ITEMS));
      expect(review).toMatchObject({ noteGroups: [], newLocations: [] });
    }
  });

  test('changes nothing about its own items', () => {
    const { text } = exportSpreadsheet(ITEMS, ',', [], language);
    expect(reviewCsv(text, ITEMS).unchangedItems).toEqual(ITEMS);
  });
});

test('a German export has German headings and labels', () => {
  const { text } = exportSpreadsheet(
    [buildItem({ unit: 'can' })],
    ',',
    [],
    'de',
  );
  expect(text).toMatch(
    /Einheit;Lagerort;Haltbar bis;.*\r\nRice;0;0;Dose;;;Getreide;Lebensmittel;.*;Wöchentlich;Ja;Nein;/,
  );
});

test('an edit in another language applies to a German export', async () => {
  const session = await createSession({ items: [{}] });
  const { text } = exportSpreadsheet(session.records.items, ',', [], 'de');
  const { updates } = await importCsv(
    session,
    text.replace('Wöchentlich', 'Mensual').replace('Getreide', 'Céréales'),
  );
  expect(updates.map(({ changes }) => changes)).toEqual([{ buyEvery: 4 }]);
});

test('each translated heading names its own field', () => {
  const mismatches = ALL_WORDS.flatMap(({ headings }) =>
    SPREADSHEET_FIELDS.flatMap(field =>
      (headings?.[field].split(',') ?? [])
        .map(normalizeKeyword)
        .filter(heading => matchHeading(heading)?.field !== field),
    ),
  );
  expect(mismatches).toEqual([]);
});

test.each([
  'Unser Vorrat\nArtikel;Anzahl;MHD;Haltbarkeit;Kalorien pro Dose\nKeller\nZorbo;6 Dosen à 400 g;25. März 2028;2 Jahre;420\nSumme;6',
  'Producto;Cantidad;Caducidad;Vida útil;Calorías por lata\nSótano\nZorbo;6 latas de 400 g;25 de marzo de 2028;2 años;420\nTotal;6',
  "Produit;Nombre;Date d'expiration;Conservation (en années);Calories par conserve\nCave\nZorbo;6 conserves de 400 g;25 mars 2028;2;420\nTotal général;6",
])('reads %j', text => {
  expect(reviewCsv(text)).toMatchObject({
    skippedRows: [],
    newLocations: [{}],
    newItems: [
      {
        name: 'Zorbo',
        unit: 'can',
        shelfLifeMonths: 24,
        calorieLabel: { kcal: 420 },
        reserveBatches: [{ quantity: 6, bestBefore: '2028-03-25' }],
      },
    ],
  });
});

test.each([
  ['1er août 2028', '2028-08-01'],
  ['juil.-28', '2028-07-31'],
  ['Mrz 2028', '2028-03-31'],
  ['dic-28', '2028-12-31'],
  ['jui 2028', undefined],
])('reads the date %s as %s', (cell, date) => {
  expect(parseDateCell(cell).value).toBe(date);
});

test.each(['Im Vorrat', 'Vorrat'])(
  'reads %s beside Speisekammer as the reserve',
  heading => {
    const text = `Artikel;Speisekammer;${heading}\nZorbo;2;5`;
    expect(reviewCsv(text).newItems).toMatchObject([
      { pantryQty: 2, reserveQty: 5 },
    ]);
  },
);

test('reads a size with a word for each', () => {
  expect(parseAmountCell('4 Gläser je 250 g', ',', ['de']).value).toEqual({
    quantity: 4,
    unit: 'jar',
    unitSize: { quantity: 250, unit: 'g' },
  });
});

test('reads a price with a word for each', () => {
  expect(parsePriceCell('1,50 € c/u')).toEqual({ value: 1.5 });
});

test('canned stock of a fresh item is named in the app’s language', () => {
  const fresh = buildItem({ name: 'Tomaten', keepsReserve: false });
  const text = 'Artikel;Anzahl\nTomaten;6 Dosen';
  expect(reviewCsv(text, [fresh], { language: 'de' }).newItems).toMatchObject([
    { name: 'Tomaten (Dose)', keepsReserve: true },
  ]);
});
