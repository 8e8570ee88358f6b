import { msg, plural, t } from '@lingui/core/macro';
import fc from 'fast-check';

const NAMES = [
  String.raw`Rice \x41`,
  String.raw`Rice \u0041`,
  String.raw`Rice \\x41`,
  String.raw`Rice \x5cx41`,
  String.raw`C:\rice`,
  'Milk 3.5%',
  '%__lingui_octothorpe__%',
  "{name} # $& 'n'",
];

test.each(NAMES)('t interpolates %s verbatim', name => {
  expect(t`Test ${name}`).toBe(`Test ${name}`);
});

test.each(NAMES)('plural interpolates %s verbatim', name => {
  const count = 2;
  expect(plural(count, { one: `# ${name}`, other: `# of ${name}` })).toBe(
    `2 of ${name}`,
  );
});

test('a descriptor keeps its values for a second translation', () => {
  const name = String.raw`\x41`;
  const descriptor = msg`Test ${name}`;
  expect([t(descriptor), t(descriptor)]).toEqual([
    `Test ${name}`,
    `Test ${name}`,
  ]);
});

test('adjacent values and nested messages are verbatim', () => {
  const text = fc.string({
    unit: fc.constantFrom('\\', 'x', 'u', '00', '41', '5c', '%'),
  });
  fc.assert(
    fc.property(text, text, (first, second) => {
      const inner = t`(${first}${second})`;
      expect(t`Test ${inner}`).toBe(`Test (${first}${second})`);
    }),
    { seed: 1 },
  );
});
