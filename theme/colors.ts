import { createContext, useContext } from 'react';
import tokens from './colorTokens.json';

export const LIGHT_COLORS = { ...tokens.light, ...tokens.constant };
export const DARK_COLORS = { ...tokens.dark, ...tokens.constant };

export type ColorToken = keyof typeof LIGHT_COLORS;

export const ThemeColorsContext = createContext(LIGHT_COLORS);

/** Returns the colours of the system colour scheme, for props that take no class name. */
export function useThemeColors(): Record<ColorToken, string> {
  return useContext(ThemeColorsContext);
}
