import { STAPLE_SUGGESTIONS } from '../../catalog/staples';
import { SUGGESTION_CATALOG } from '../../catalog/suggestions';
import { STOP_WORDS } from '../../receipt/lexicon';
import { extractWords, normalizeReceiptText } from '../../receipt/tokenizeText';
import { estimateCaloriesPerUnit, estimateNutrients } from '../estimate';
import { identifyListedFood } from '../identifyFood';
import { parseFoodName } from '../parseFoodName';
import { indexFoodTable, parseFood } from './foodTable';

test('every catalogue food has an estimate with a USDA number, in both of its units', () => {
  const foodsWithoutEstimate = SUGGESTION_CATALOG.filter(
    ({ kind, name, unit, usUnit }) =>
      kind === 'food' &&
      [unit, usUnit].some(
        unit => !/^\d{5}$/.test(estimateNutrients({ name, unit })?.usdaNumber),
      ),
  );
  expect(foodsWithoutEstimate.map(food => food.name)).toEqual([]);
});

test('the table names every catalogue food exactly, so that launch builds no vocabulary for one', () => {
  const table = indexFoodTable();
  const missingFoods = SUGGESTION_CATALOG.filter(
    ({ kind, name }) =>
      kind === 'food' && !table.has(parseFoodName(name).productText.trim()),
  );
  expect(missingFoods.map(food => food.name)).toEqual([]);
});

test('the category of a catalogue food does not make it another food', () => {
  const changedFoods = SUGGESTION_CATALOG.filter(
    ({ kind, name, category }) =>
      kind === 'food' &&
      identifyListedFood(name, category).food !==
        identifyListedFood(name, '').food,
  );
  expect(changedFoods.map(food => food.name)).toEqual([]);
});

test('the names of the table are normalised, as the recognizer requires', () => {
  const names = [...indexFoodTable().keys()];
  expect(names.filter(name => name !== normalizeReceiptText(name))).toEqual([]);
});

test('no name of the table has a word that parsing removes, which could never match', () => {
  const names = [...indexFoodTable().keys()];
  expect(
    names.filter(name => parseFoodName(name).productText !== name),
  ).toEqual([]);
});

test('no two foods of the table have names that differ only in words that the recognizer drops', () => {
  const entriesByWords = new Map();
  const conflictingNames = [];
  for (const [name, entry] of indexFoodTable()) {
    const words = extractWords(name)
      .filter(word => !STOP_WORDS.has(word))
      .join(' ');
    if (!entriesByWords.has(words)) entriesByWords.set(words, entry);
    if (entriesByWords.get(words) !== entry) conflictingNames.push(name);
  }
  expect(conflictingNames).toEqual([]);
});

test('no row of the table has more energy in its protein and fat than in all', () => {
  const names = [...indexFoodTable()]
    .map(([name, entry]) => [name, parseFood(entry)])
    .filter(([, food]) =>
      [food.defaultForm, ...food.otherForms.values()].some(
        ({ per100Grams: { kcal, proteinGrams, fatGrams } }) =>
          !(4 * proteinGrams + 9 * fatGrams <= 1.1 * kcal),
      ),
    )
    .map(([name]) => name);
  expect(names).toEqual([]);
});

test.each(['#10 can', 'bucket'])(
  'a %s of each staple has the weight that the catalogue gives it, within 10%',
  container => {
    const deviatingStaples = STAPLE_SUGGESTIONS.filter(
      ({ name, containerPounds }) => {
        if (!containerPounds) return false;
        const pounds =
          estimateCaloriesPerUnit({ name, unit: container }) /
          estimateCaloriesPerUnit({ name, unit: 'lb' });
        return !(Math.abs(pounds / containerPounds[container] - 1) <= 0.1);
      },
    );
    expect(deviatingStaples.map(staple => staple.name)).toEqual([]);
  },
);
