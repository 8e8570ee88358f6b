import { Dimensions } from 'react-native';

const TAB_LABEL_FONT_SIZE = 11;
const MIN_SERIF_FONT_SIZE = 19;
const MAX_SERIF_FONT_SCALE = 1.5;

/** Returns the atomic rules of Tailwind and react-native-web that set a font size. */
function listFontSizeRules() {
  return [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule)
    .filter(({ style }) => style.length === 1 && style.fontSize.endsWith('px'));
}

/** Approximates the system text size setting, which browsers do not have. */
export function emulateFontScale(fontScale: number) {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });

  for (const { style } of listFontSizeRules()) {
    const size = parseFloat(style.fontSize);
    if (size <= TAB_LABEL_FONT_SIZE) continue;
    const scale =
      size < MIN_SERIF_FONT_SIZE
        ? fontScale
        : Math.min(fontScale, MAX_SERIF_FONT_SCALE);
    style.fontSize = `${size * scale}px`;
    style.setProperty('line-height', '1.3', 'important');
  }
}
