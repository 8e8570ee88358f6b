import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../theme/layout';

const MIN_REGULAR_WIDTH = 372;

/** Returns true when the window, relative to the font scale, is too narrow for a full row of labels. */
export function useIsCompactLayout(): boolean {
  const { width } = useWindowDimensions();
  return width / useFontScale() < MIN_REGULAR_WIDTH;
}
