import { plural, t } from '@lingui/core/macro';

/** "rice", "rice and oats", "rice, oats and salt". Hermes has no `Intl.ListFormat`. */
export function formatList(names: readonly string[]): string {
  const last = names.at(-1) ?? '';
  if (names.length < 2) return last;
  const others = names.slice(0, -1).join(', ');
  return t`${others} and ${last}`;
}

/** As `formatList`, with at most `maxNameCount` names: "rice, oats and 3 more". */
export function formatTruncatedList(
  names: readonly string[],
  maxNameCount: number,
): string {
  const hiddenCount = names.length - maxNameCount;
  if (hiddenCount <= 0) return formatList(names);
  const shownNames = names.slice(0, maxNameCount).join(', ');
  return plural(hiddenCount, {
    one: `${shownNames} and # more`,
    other: `${shownNames} and # more`,
  });
}

type Phrase = string | false | null | undefined;

/** Joins phrases that each stand alone, for a caption: "2 cans · $1.98". */
export function joinCaptions(phrases: readonly Phrase[]): string {
  return phrases.filter(Boolean).join(' · ');
}

/** Joins phrases that each stand alone, for an accessible name: "Rice, 2 kg, $1.98". */
export function joinLabels(phrases: readonly Phrase[]): string {
  return phrases.filter(Boolean).join(', ');
}
