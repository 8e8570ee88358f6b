import type { Suggestion } from '../../domain/catalog/suggestions';

/** A category's name, or one line of its tiles. */
export type TileRow = string | Suggestion[];

/** Groups by category in order of first appearance, so the best search match stays first. */
export function createTileRows(
  suggestions: readonly Suggestion[],
  columnCount: number,
): TileRow[] {
  const rows: TileRow[] = [];
  for (const category of new Set(suggestions.map(tile => tile.category))) {
    const tiles = suggestions.filter(tile => tile.category === category);
    rows.push(category);
    for (let index = 0; index < tiles.length; index += columnCount) {
      rows.push(tiles.slice(index, index + columnCount));
    }
  }
  return rows;
}
