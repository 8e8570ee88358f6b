import { createContext } from 'react';

type ScreenInsets = {
  /** The bottom padding that keeps scrolled content clear of the tab bar and the home indicator. */
  contentPadding: number;
  /** The height of the pinned footer, which rests on the keyboard while that is open. */
  footerHeight: number;
  /** False when the keyboard never opens over the screen's own content. */
  hasInputs: boolean;
};

export const ScreenInsetsContext = createContext<ScreenInsets>({
  contentPadding: 0,
  footerHeight: 0,
  hasInputs: true,
});
