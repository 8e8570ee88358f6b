import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Equals the `gutter` spacing class. */
export const GUTTER = 20;
/** Equals the `rounded-field` class. */
export const FIELD_RADIUS = 14;
export const TAB_BAR_HEIGHT = 62;
export const MAX_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.3;
const MIN_BOTTOM_INSET = 12;
const MIN_REGULAR_WIDTH = 372;
const MIN_REGULAR_HEIGHT = 760;

export const FontScaleContext = createContext(1);

/** Returns the system font scale, capped at `MAX_FONT_SCALE` as the app's text is. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

/** Returns true when the font scale requires side-by-side content to stack. */
export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE;
}

/** Returns the distance that pinned controls keep from the bottom of the window. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

/** Returns the distance from the bottom of the window to the top of the tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT;
}

/** Returns true when the window, relative to the font scale, is too narrow for a full row of labels. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}

/** Returns true when a full-size illustration would push the screen's content out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
