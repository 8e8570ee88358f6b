import type { ColorToken } from './colors';

export type Tone =
  'primary' | 'accent' | 'info' | 'warning' | 'danger' | 'neutral';

/** The foreground and tinted background tokens of each tone. */
export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorToken; background: ColorToken }
> = {
  primary: { foreground: 'primary', background: 'primarySubtle' },
  accent: { foreground: 'accent', background: 'accentSubtle' },
  info: { foreground: 'info', background: 'infoSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
};
