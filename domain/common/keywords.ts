import { normalizeText } from './text';

/** Reduces a heading or keyword to lower-case words: `Use-by` and `useBy` both give `use by`. */
export function normalizeKeyword(text: string): string {
  return normalizeText(
    text
      .normalize('NFKC')
      .replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2')
      .replace(/[-_.,:;#*?'’"/()[\]]/g, ' '),
  );
}

/** Indexes values by keyword. Each entry holds a value and its comma-separated keywords. */
export function createKeywordMap<const Value>(
  entries: readonly (readonly [Value, string])[],
): ReadonlyMap<string, Value> {
  return new Map(
    entries.flatMap(([value, keywords]) =>
      keywords
        .split(',')
        .map(keyword => [normalizeKeyword(keyword), value] as const),
    ),
  );
}
