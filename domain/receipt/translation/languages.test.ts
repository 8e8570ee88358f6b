import { getCatalogTerms } from '../../language/vocabulary';
import { SUGGESTION_CATALOG } from '../../catalog/suggestions';
import { getCatalogLexicon } from '../catalogLexicon';
import { toStems } from '../lexicon';
import { isPreselected, matchReceiptLines } from '../matchReceiptLines';
import { readReceipt } from '../parseReceipt';
import { GRAMMAR_WORDS } from '../resolveTokens';
import { getGlossary } from './getGlossary';

const LANGUAGES = ['de', 'es', 'fr'];

const listCatalogItems = language =>
  SUGGESTION_CATALOG.map(({ key }) => ({
    id: key,
    name: getCatalogTerms(language, key)[0],
  }));

function matchNames(names, items, language) {
  const lines = names.map(name => `${name} 1,99`);
  return matchReceiptLines(lines, items, {}, new Set(), language).map(match =>
    isPreselected(match) ? match.itemId : null,
  );
}

test.each([
  ['de', 'KAESE GERIEBEN', 'cheese'],
  ['de', 'Bergkäse', 'cheese'],
  ['de', 'SÜßKARTOFFELN', 'sweet-potatoes'],
  ['de', 'SPEISEKARTOFFELN FESTK.', 'potatoes'],
  ['de', 'SONNENBLUMENOEL', 'vegetable-oil'],
  ['de', 'WILDLACHS', 'salmon'],
  ['de', 'BIO FRISCHMILCH 3,8%', 'milk'],
  ['de', 'H-MILCH 1,5%', 'long-life-milk'],
  ['de', 'VOLLMILCHSCHOKOLADE', 'chocolate'],
  ['de', 'AVOCADO VORGER.', 'avocados'],
  ['de', 'KARTOFFELSALAT', null],
  ['de', 'MILCHSCHNITTE', null],
  ['de', 'PEANUT BUTTER', 'peanut-butter'],
  ['es', 'ACEITE DE OLIVA VIRGEN', 'olive-oil'],
  ['es', 'ALUBIA PINTA', 'pinto-beans'],
  ['es', 'LECHE S/LACTOSA', 'milk'],
  ['es', 'PIZZA ATUN', 'frozen-pizza'],
  ['es', 'LECHE GALLETA', null],
  ['es', 'GALLETA SIN AZUCAR', 'cookies'],
  ['es', 'COLA', 'soft-drinks'],
  ['fr', "HUILE D'OLIVE VIERGE", 'olive-oil'],
  ['fr', 'POMMES DE TERRE', 'potatoes'],
  ['fr', 'POMME GOLDEN', 'apples'],
  ['fr', '12 ŒUFS CRF BIO', 'eggs'],
  ['fr', 'RAISIN BLANC', 'grapes'],
  ['fr', 'THE VERT', 'tea'],
  ['fr', 'TARAMA OEUF', null],
])('in %s, %s is %s', (language, name, expectedKey) => {
  expect(matchNames([name], listCatalogItems(language), language)).toEqual([
    expectedKey,
  ]);
});

test.each(LANGUAGES)('each catalogue name in %s matches its item', language => {
  const items = listCatalogItems(language);
  const itemIds = matchNames(
    items.map(item => item.name),
    items,
    language,
  );
  expect(items.filter((item, index) => itemIds[index] !== item.id)).toEqual([]);
});

test('an item with an English name matches a German line', () => {
  const items = [{ id: 'oats', name: 'Rolled oats' }];
  expect(matchNames(['HAFERFLOCKEN ZART'], items, 'de')).toEqual(['oats']);
});

test('an item that no vocabulary has matches its truncated name', () => {
  const items = [{ id: 'own', name: 'Kasseler' }];
  expect(matchNames(['KASSELE'], items, 'de')).toEqual(['own']);
});

test.each(LANGUAGES)('%s translates only to known words', language => {
  const { words } = getCatalogLexicon(SUGGESTION_CATALOG);
  const unknownWords = [...getGlossary(language).termsByFirstWord.values()]
    .flat()
    .flatMap(term => toStems(term.englishWords))
    .filter(word => !words.has(word) && !GRAMMAR_WORDS.has(word));
  expect([...new Set(unknownWords)]).toEqual([]);
});

describe('layouts', () => {
  test.each([
    ['MILCH 2,18 B|2 Stk x 1,09|SUMME EUR 2,18', 2, 2.18],
    ['2 x 1,09 €|Milch 2,18 € A|ZU ZAHLEN 2,18 €', 2, 2.18],
    ['Milch 1,09 € x 2 2,18 AW|SUMME € 2,18', 2, 2.18],
    ['2x 1,09 Milch 2,18 2|SUMME EUR 2,18', 2, 2.18],
    ['WASSER 0,49*A|PFAND 0,25 A|Rabatt -0,10|Summe 0,64', 1, 0.49],
    ['2 LECHE 0,89 1,78|TOTAL (€) 1,78', 2, 1.78],
    ['2LECHE ENTERA 0,89 1,78|TOTAL (€) 1,78', 2, 1.78],
    ['LECHE|6 x ( 0,89 ) 5,34|6 ART. TOTAL A PAGAR : 5,34', 6, 5.34],
    ['LECHE 2 ud 0,89 € 1,78 €|Total a pagar 1,78 €', 2, 1.78],
    ['BATIDO 7,98|Precio unitario 3,99|TOTAL COMPRA EUR 7,98', 2, 7.98],
    ['LAIT|2 X 1.23€ 2.46 1|Total 2 articles 2.46', 2, 2.46],
    ['LAIT|2 x 1,17 EUR 2,34 EUR A|MONTANT DU 2,34 EUR', 2, 2.34],
    [
      '5.5% LAIT 2 x 1.05 2.10|Remise immédiate -0.50|TOTAL A PAYER 1.60',
      2,
      2.1,
    ],
  ])('%s is %d for %d, and adds up', (text, packCount, price) => {
    const { rows, sumCheck } = readReceipt(text.split('|'));
    expect(rows.filter(row => row.isProduct)).toMatchObject([
      { packCount, price },
    ]);
    expect(sumCheck.unaccountedAmount).toBe(0);
  });

  test.each([
    'BANANE 1,49 B|0,750 kg x 1,99 EUR/kg',
    '1 PLATANO|0,750 kg 1,99 €/kg 1,49',
    'BANANE|0,750 kg X 1,99EUR/kg 1,49 EUR A',
    'BANANE|0,750 kg x 1,99 EURO/kg 1,49',
  ])('%s weighs 0.75 kg', text => {
    expect(readReceipt(text.split('|')).rows[0]).toMatchObject({
      price: 1.49,
      weight: { amount: 0.75, unit: 'kg' },
    });
  });
});
