import { Platform } from 'react-native';

// NativeWind compiles these variants to unconditional rules on native.
const STRUCTURAL_VARIANT = /(^|:)(first|last|odd|even|only):/;

test('every class in the web stylesheet compiles for native without warnings', () => {
  const { rules } = jest.requireActual(`../build/styles/${Platform.OS}.json`);
  const unsupportedClassNames = jest
    .requireActual('../build/styles/webClassNames.json')
    .filter(
      className =>
        !rules[className] ||
        rules[className].warnings?.length ||
        STRUCTURAL_VARIANT.test(className),
    );
  expect(unsupportedClassNames).toEqual([]);
});
