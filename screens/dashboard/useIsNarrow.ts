import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../theme/layout';

const MIN_FULL_LAYOUT_WIDTH = 375;

/** Returns true when the window, at the current font scale, is too narrow for the full-size cards. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_FULL_LAYOUT_WIDTH;
}
