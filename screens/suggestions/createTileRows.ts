import { t } from '@lingui/core/macro';
import type { Suggestion } from '../../domain/catalog/suggestions';
import { createSection, groupBy } from '../../domain/common/sections';
import { formatCategory } from '../../i18n/labels';

/** A heading, or one line of its tiles. */
export type TileRow = string | Suggestion[];

function getHeading({ category, isLongTerm }: Suggestion): string {
  return isLongTerm ? t`Long-term storage` : formatCategory(category);
}

function splitIntoLines(tiles: readonly Suggestion[], columnCount: number) {
  return Array.from(
    { length: Math.ceil(tiles.length / columnCount) },
    (_, index) => tiles.slice(index * columnCount, (index + 1) * columnCount),
  );
}

/** Groups by heading in order of first appearance, so the best search match stays first. */
export function createTileRows(
  suggestions: readonly Suggestion[],
  columnCount: number,
): TileRow[] {
  return [...groupBy(suggestions, getHeading)].flatMap(([heading, tiles]) =>
    createSection<TileRow>(heading, splitIntoLines(tiles, columnCount)),
  );
}
