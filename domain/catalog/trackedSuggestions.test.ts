import { buildItem } from '../../test/factories';
import { SUGGESTION_CATALOG } from './suggestions';
import { findTrackedSuggestionKeys } from './trackedSuggestions';

test('matches every suggestion by its own name, so none can be added twice', () => {
  const items = SUGGESTION_CATALOG.map(({ name }) => buildItem({ name }));
  expect(findTrackedSuggestionKeys(items).size).toBe(SUGGESTION_CATALOG.length);
});

test('matches an alias in any case', () => {
  const items = [buildItem({ name: 'RED LENTILS' })];
  expect([...findTrackedSuggestionKeys(items)]).toEqual(['lentils']);
});

test('ignores archived items and names outside the catalogue', () => {
  const items = [buildItem({ archived: true }), buildItem({ name: 'Haggis' })];
  expect(findTrackedSuggestionKeys(items).size).toBe(0);
});
