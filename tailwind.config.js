const plugin = require('tailwindcss/plugin');
const { light, dark, constant } = require('./theme/colorTokens.json');

// Tailwind also extracts these words from identifiers and prose. Blocking them keeps the preview equal to the phone.
const BROWSER_ONLY_CLASSES = `
  block blur collapse container contents ease-out filter fixed grid inline
  invisible isolate ordinal outline overline resize ring static sticky table
  transform transition truncate visible
`
  .trim()
  .split(/\s+/);

const toKebabCase = token =>
  token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
const toVariableName = token => `--color-${toKebabCase(token)}`;
const toRgbChannels = hex =>
  hex
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16))
    .join(' ');

const mapColors = (colors, toEntry) =>
  Object.fromEntries(Object.entries(colors).map(toEntry));
const createVariables = colors =>
  mapColors(colors, ([token, hex]) => [
    toVariableName(token),
    toRgbChannels(hex),
  ]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [
    './App.tsx',
    './{components,navigation,screens,services,dev}/**/*.tsx',
    '!./**/*.test.tsx',
  ],
  presets: [require('nativewind/preset')],
  blocklist: BROWSER_ONLY_CLASSES.flatMap(name => [name, `!${name}`]),
  // Shadows come from theme/shadows.ts: NativeWind remounts a view that gains a shadow class.
  // Fonts come from theme/typography.ts.
  corePlugins: { boxShadow: false, fontFamily: false },
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      ...mapColors(constant, ([token, hex]) => [toKebabCase(token), hex]),
      ...mapColors(light, ([token]) => [
        toKebabCase(token),
        `rgb(var(${toVariableName(token)}) / <alpha-value>)`,
      ]),
    },
    extend: {
      spacing: { gutter: '20px' },
      borderRadius: { field: '14px', card: '20px', hero: '24px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createVariables(light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createVariables(dark),
        },
      }),
    ),
  ],
};
