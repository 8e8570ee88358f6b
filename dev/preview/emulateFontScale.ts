import { Dimensions } from 'react-native';

const MAX_FONT_SIZE = 60;
const TAB_LABEL_FONT_SIZE = 11;
const MIN_SERIF_FONT_SIZE = 19;
const MAX_SERIF_FONT_SCALE = 1.5;

/** Approximates the system text size setting, which browsers do not have. */
export function emulateFontScale(fontScale: number) {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });

  const style = document.createElement('style');
  for (let size = TAB_LABEL_FONT_SIZE + 1; size <= MAX_FONT_SIZE; size++) {
    const scale =
      size < MIN_SERIF_FONT_SIZE
        ? fontScale
        : Math.min(fontScale, MAX_SERIF_FONT_SCALE);
    style.append(
      `.text-\\[${size}px\\] { font-size: ${size * scale}px !important; line-height: 1.3 !important; }`,
    );
  }
  document.head.append(style);
}
