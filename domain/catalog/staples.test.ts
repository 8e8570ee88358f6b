import { buildItem } from '../../test/factories';
import { itemInputSchema } from '../items/item';
import { findContainer } from './containers';
import { createItemInput } from './createItemInput';
import { STAPLE_SUGGESTIONS } from './staples';
import { findSuggestion, searchSuggestions } from './suggestions';
import { findTrackedSuggestionKeys } from './trackedSuggestions';

const FAMILY = { adults: 2, children: 2, pets: 0 };
const findStaple = query =>
  searchSuggestions(query).find(suggestion => suggestion.isLongTerm);

test.each([
  ['wheat', 360],
  ['white rice', 360],
  ['beans', 360],
  ['oats', 360],
  ['sugar', null],
  ['dry milk', 240],
])('%p finds a long-term entry that keeps %p months', (query, expected) => {
  expect(findStaple(query).shelfLifeMonths).toBe(expected);
});

test.each([
  ['us', [5, 37]],
  ['metric', [2.3, 16.8]],
])('wheat in %s units has a #10 can and a bucket', (unitSystem, sizes) => {
  const item = createItemInput(findStaple('wheat'), FAMILY, unitSystem);
  expect(item.otherPacks.map(pack => pack.size)).toEqual(sizes);
  expect(sizes.map(size => findContainer(item, size))).toEqual([
    '#10 can',
    'bucket',
  ]);
});

test.each(['us', 'metric'])(
  'every entry makes a long-term item in %s units, whose usual pack is no container',
  unitSystem => {
    for (const staple of STAPLE_SUGGESTIONS) {
      const item = createItemInput(staple, FAMILY, unitSystem);
      expect(itemInputSchema.parse(item)).toMatchObject({
        isLongTerm: true,
        weeklyUse: 0,
      });
      expect(findContainer(item, item.packSize)).toBeUndefined();
    }
  },
);

test('an everyday name never takes a long-term shelf life', () => {
  const aliases = STAPLE_SUGGESTIONS.flatMap(staple => staple.aliases);
  expect(aliases.filter(alias => findSuggestion(alias)?.isLongTerm)).toEqual(
    [],
  );
});

test('a renamed long-term item still tracks its entry', () => {
  const item = buildItem({
    name: 'Basement buckets',
    isLongTerm: true,
    catalogKey: 'long-term-wheat',
  });
  expect([...findTrackedSuggestionKeys([item])]).toEqual(['long-term-wheat']);
});
