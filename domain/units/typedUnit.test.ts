import { formatWithUnit } from '../../i18n/numbers';
import { parseTypedUnit } from './typedUnit';

test.each(['Glas', 'mg', 'dozen', 'Stück', 'tins'])(
  'the own unit %p is stored and shown as typed',
  text => {
    expect(formatWithUnit(3, parseTypedUnit(` ${text} `))).toBe(`3 ${text}`);
  },
);

test.each([
  ['Pounds', 'lb'],
  ['litres', 'L'],
  ['Tubs', 'tub'],
  ['loaves', 'loaf'],
  ['#10 cans', '#10 can'],
])('%p names the built-in unit %p', (text, expected) => {
  expect(parseTypedUnit(text)).toBe(expected);
});
