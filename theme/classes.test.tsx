import { Platform } from 'react-native';

const UPGRADE_FLAGS = [
  'active',
  'animation',
  'container',
  'focus',
  'hover',
  'variables',
];

// NativeWind remounts a view that gains such a class after its first render, and its
// warning about that throws inside a navigator.
test('no class makes NativeWind upgrade a component', () => {
  const { rules } = jest.requireActual(`../build/styles/${Platform.OS}.json`);
  const upgradingClassNames = Object.keys(rules).filter(className =>
    UPGRADE_FLAGS.some(flag => rules[className][flag]),
  );
  expect(upgradingClassNames).toEqual([]);
});
