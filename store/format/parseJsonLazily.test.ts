import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { parseJsonLazily } from './parseJsonLazily';

const textArbitrary = fc.string({ unit: fc.constantFrom(...'"\\[]{},: a\n') });
const elementArbitrary = fc.record({
  name: textArbitrary,
  log: fc.array(fc.array(textArbitrary)),
});

test('any spacing and any text give what JSON.parse gives', () => {
  fc.assert(
    fc.property(
      fc.array(elementArbitrary),
      elementArbitrary,
      fc.constantFrom('', '\t'),
      (log, other, spacing) => {
        const text = JSON.stringify(
          { other, records: { other, log } },
          null,
          spacing,
        );
        const { value, getText } = parseJsonLazily(text, ['records.log']);
        value.records.log = value.records.log.map(placeholder =>
          JSON.parse(getText(placeholder)),
        );
        expect(value).toEqual(JSON.parse(text));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('an object with thousands of fields is skipped whole', () => {
  const fields = Object.fromEntries(
    Array.from({ length: 5000 }, (_, index) => [`key${index}`, '}']),
  );
  const { value, getText } = parseJsonLazily(
    JSON.stringify({ log: [fields] }),
    ['log'],
  );
  expect(JSON.parse(getText(value.log[0]))).toEqual(fields);
});

test('every prefix of a document is refused', () => {
  const text = JSON.stringify({ log: [{ name: 'a"]' }, { lines: [] }] });
  for (let length = 0; length < text.length; length++) {
    expect(() => parseJsonLazily(text.slice(0, length), ['log'])).toThrow();
  }
});
