import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { launchApp, seedHousehold, testJourney } from '../harness.mjs';

const COLOR_TOKENS = JSON.parse(
  readFileSync(
    new URL('../../../theme/colorTokens.json', import.meta.url),
    'utf8',
  ),
);

/** Converts React Native's processed ARGB integer to `#RRGGBB`. */
const formatColor = color =>
  `#${(color & 0xffffff).toString(16).padStart(6, '0').toUpperCase()}`;

function listColorSchemesInUse(app) {
  const colors = app
    .listNodes()
    .flatMap(({ props }) => [props.color, props.backgroundColor])
    .filter(color => typeof color === 'number')
    .map(formatColor);
  return ['light', 'dark'].filter(
    scheme =>
      colors.includes(COLOR_TOKENS[scheme].textPrimary) ||
      colors.includes(COLOR_TOKENS[scheme].background),
  );
}

testJourney('a launch in dark mode uses the dark colours', async device => {
  device.system.colorScheme = 'dark';
  await seedHousehold(device, { items: [{}] });
  const app = await launchApp(device);

  assert.deepEqual(listColorSchemesInUse(app), ['dark']);
  assert.equal(device.system.statusBarStyle, 'light-content');
});

testJourney('an open screen follows a switch to dark mode', async device => {
  await seedHousehold(device, { items: [{}] });
  const app = await launchApp(device);
  assert.deepEqual(listColorSchemesInUse(app), ['light']);
  await device.system.setColorScheme('dark');

  assert.deepEqual(listColorSchemesInUse(app), ['dark']);
  assert.equal(device.system.statusBarStyle, 'light-content');
});
