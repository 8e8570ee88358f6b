import { useColorScheme } from 'react-native';
import tokens from './colorTokens.json';

const LIGHT_COLORS = { ...tokens.light, ...tokens.constant };
const DARK_COLORS = { ...tokens.dark, ...tokens.constant };

export type ColorToken = keyof typeof LIGHT_COLORS;

/** Returns the colours of the system colour scheme, for props that take no class name. */
export function useThemeColors(): Record<ColorToken, string> {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
