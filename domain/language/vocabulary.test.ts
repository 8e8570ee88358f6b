import { createItemInput } from '../catalog/createItemInput';
import {
  BROWSABLE_SUGGESTIONS,
  findSuggestion,
  listSuggestions,
  searchSuggestions,
} from '../catalog/suggestions';
import { createSearchPredicate, normalizeText } from '../common/text';
import { itemInputSchema } from '../items/item';
import { estimateCaloriesPerUnit } from '../nutrition/estimate';
import { parseTypedUnit } from '../units/typedUnit';
import { findKnownUnit } from '../units/unitNames';
import { findCategoryByLabel } from './labelLookup';
import { getCatalogTerms, getVocabulary, LANGUAGES } from './vocabulary';

const MEMBERS = { adults: 2, children: 0, pets: 0 };
const CATALOG_KEYS = BROWSABLE_SUGGESTIONS.map(({ key }) => key);
const toItem = suggestion => createItemInput(suggestion, MEMBERS, 'metric');

describe.each(LANGUAGES)('%s', language => {
  const { catalog, categories, units } = getVocabulary(language);
  const suggestions = listSuggestions(language);

  test('the catalogue has no unknown key, and outside English no missing one', () => {
    const keys = Object.keys(catalog);
    expect(CATALOG_KEYS).toEqual(expect.arrayContaining(keys));
    if (!language.startsWith('en'))
      expect(keys).toHaveLength(CATALOG_KEYS.length);
  });

  test('each name and alias identifies its own entry', () => {
    const misreadTerms = suggestions.flatMap(({ key, name, isLongTerm }) =>
      (isLongTerm ? [name] : getCatalogTerms(language, key))
        .filter(term => findSuggestion(term)?.key !== key)
        .map(term => `${term}: ${findSuggestion(term)?.key}`),
    );
    expect(misreadTerms).toEqual([]);
  });

  test('each name finds its entry first', () => {
    const unfoundNames = suggestions
      .filter(
        ({ key, name }) =>
          searchSuggestions(name, undefined, language)[0].key !== key,
      )
      .map(({ name }) => name);
    expect(unfoundNames).toEqual([]);
  });

  test('each entry makes a valid item', () => {
    const invalidItems = suggestions
      .map(toItem)
      .filter(item => !itemInputSchema.safeParse(item).success);
    expect(invalidItems).toEqual([]);
  });

  test("each food has the calorie estimate of the entry's own name", () => {
    const estimateAll = entries =>
      entries
        .filter(({ kind }) => kind === 'food')
        .map(
          entry => `${entry.key}: ${estimateCaloriesPerUnit(toItem(entry))}`,
        );
    expect(estimateAll(suggestions)).toEqual(
      estimateAll(BROWSABLE_SUGGESTIONS),
    );
  });

  test('each unit label reads back as its id', () => {
    for (const [unit, labels] of Object.entries(units)) {
      for (const label of Object.values(labels)) {
        expect([label, findKnownUnit(label, [language])]).toEqual([
          label,
          unit,
        ]);
        expect(parseTypedUnit(label, language)).toBe(unit);
      }
    }
  });

  test('each category label reads back as its id', () => {
    expect(
      Object.values(categories).map(label => findCategoryByLabel(label)),
    ).toEqual(Object.keys(categories));
  });
});

test('a size after a translated name counts', () => {
  expect(
    estimateCaloriesPerUnit({ name: 'Reis 5 kg', unit: 'bag' }),
  ).toBeCloseTo(5 * estimateCaloriesPerUnit({ name: 'Rice', unit: 'kg' }));
});

test("another language's unit stays as typed", () => {
  expect(parseTypedUnit('Glas', 'en-US')).toBe('Glas');
});

test.each([
  ['strasse', 'Straße'],
  ['Straße', 'STRASSE'],
  ['oeufs', 'Œufs'],
  ['rodgrod', 'Rødgrød'],
  ['maslo', 'Masło'],
])('%s finds %s', (query, text) => {
  expect(createSearchPredicate(query)(normalizeText(text))).toBe(true);
});
