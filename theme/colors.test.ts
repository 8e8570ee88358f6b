import tokens from './colorTokens.json';
import { TONE_COLORS } from './tones';

const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(channelHex => {
    const channel = parseInt(channelHex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combineTokens = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );

const tones = Object.values(TONE_COLORS);
const TEXT_PAIRS = [
  ...combineTokens(
    ['textPrimary', ...tones.map(tone => tone.foreground)],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...tones.flatMap(tone =>
    combineTokens(
      [tone.foreground, 'textPrimary', 'textSecondary'],
      [tone.background],
    ),
  ),
  ...combineTokens(
    ['onHero', 'onHeroMuted', 'heroAccent', 'heroInfoAccent'],
    ['hero', 'heroInfo', 'scrim'],
  ),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['textPrimary', 'surfaceRaised'],
  ['background', 'textPrimary'],
];

test('calculateContrast returns 21 for black on white', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('the light and dark schemes define the same tokens', () => {
  expect(Object.keys(tokens.dark)).toEqual(Object.keys(tokens.light));
});

test.each(['light', 'dark'])('every %s text pair reaches 4.5:1', scheme => {
  const colors = { ...tokens[scheme], ...tokens.constant };
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) =>
      calculateContrast(colors[foreground], colors[background]) <
      MIN_TEXT_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});
