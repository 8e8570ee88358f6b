// Lingui's macros import this module: see `runtimeConfigModule` in lingui.config.js.
import { i18n as coreI18n, type MessageDescriptor } from '@lingui/core';

/** After interpolation, Lingui 5 decodes `\xHH` and `\uHHHH`, and replaces its `%…%` token for a plural's `#`. */
const INTERPRETED_CHARACTERS = /[\\%]/g;

const toHexEscape = (character: string) =>
  // eslint-disable-next-line lingui/no-unlocalized-strings -- An escape sequence is not user text.
  `\\x${character.charCodeAt(0).toString(16)}`;

/** Lingui decodes in one pass, which restores each string in `values` exactly. */
function escapeValues(values: Record<string, unknown>) {
  const escapedValues = { ...values };
  for (const [name, value] of Object.entries(values)) {
    if (typeof value === 'string') {
      escapedValues[name] = value.replace(INTERPRETED_CHARACTERS, toHexEscape);
    }
  }
  return escapedValues;
}

/** Translates `descriptor` and interpolates its string values verbatim. */
function translateMessage(descriptor: MessageDescriptor): string {
  const { values } = descriptor;
  return coreI18n._(
    values ? { ...descriptor, values: escapeValues(values) } : descriptor,
  );
}

/** Every macro compiles to `i18n._(descriptor)`. */
export const i18n = { _: translateMessage };
