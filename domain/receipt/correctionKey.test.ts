import { getCorrectionKey } from './correctionKey';
import { parseRow } from './parsing/parseRow';

const getLineKey = line => getCorrectionKey(parseRow(line));

test.each([
  ['price and tax flag', 'ZING MIX 2.49 F', 'Zing Mix $2.79'],
  ['count', '2 x ZING MIX 4.98', '1 ZING MIX 2.49'],
  ['product code', '0123456789 ZING MIX 2.49', 'ZING MIX 2.49'],
  ['misread letters', 'ZO0M MIX 2.49', 'ZOOM MIX 2.49'],
])('ignores the %s', (_, firstLine, secondLine) => {
  expect(getLineKey(firstLine)).toBe(getLineKey(secondLine));
});

test.each([
  ['MILK 1% 2.49', 'MILK 2% 2.49'],
  ['RICE 1KG 2.49', 'RICE 5KG 2.49'],
])('distinguishes %s from %s', (firstLine, secondLine) => {
  expect(getLineKey(firstLine)).not.toBe(getLineKey(secondLine));
});
