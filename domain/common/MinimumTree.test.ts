import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { MinimumTree } from './MinimumTree';

const value = fc.constantFrom(0, 0.5, 1, 2, Infinity);

test('findLowestIndex equals a linear scan after an update', () => {
  fc.assert(
    fc.property(
      fc.array(value, { minLength: 1, maxLength: 40, size: 'max' }),
      fc.nat(),
      fc.nat(),
      fc.nat(),
      value,
      (values, first, second, updated, newValue) => {
        const tree = new MinimumTree(values);
        const updatedIndex = updated % values.length;
        tree.setValue(updatedIndex, newValue);
        const [start, end] = [first, second]
          .map(bound => bound % (values.length + 1))
          .sort((left, right) => left - right);
        const range = values.with(updatedIndex, newValue).slice(start, end);
        const lowest = Math.min(...range);

        expect(tree.findLowestIndex(start, end)).toBe(
          lowest === Infinity ? -1 : start + range.indexOf(lowest),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('an empty tree has no lowest index', () => {
  expect(new MinimumTree([]).findLowestIndex(0, 0)).toBe(-1);
});
