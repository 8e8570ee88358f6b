import { useWindowDimensions } from 'react-native';
import { listSuggestions } from '../../domain/catalog/suggestions';
import { getLocale, memoizeByLocale } from '../../i18n/locale';
import { GUTTER, useFontScale } from '../../theme/layout';

const NARROW_TILE_WIDTH = 106;
const WIDE_TILE_WIDTH = 135;
/** A word that is longer than a narrow tile's line would break without a hyphen. */
const LONG_WORD_PATTERN = /[^\s-]{15}/;

const getMinTileWidth = memoizeByLocale(() =>
  listSuggestions(getLocale().language).some(({ name }) =>
    LONG_WORD_PATTERN.test(name),
  )
    ? WIDE_TILE_WIDTH
    : NARROW_TILE_WIDTH,
);

export function useColumnCount(): number {
  const contentWidth = useWindowDimensions().width - 2 * GUTTER;
  const tileWidth = getMinTileWidth() * Math.max(1, useFontScale());
  return Math.max(1, Math.floor(contentWidth / tileWidth));
}
