const PLACEHOLDER_PATTERN = /^([-–—?]*|n\/?a|null)$/i;

/** Returns true for an empty cell and for a placeholder such as `-` or `n/a`. */
export function isBlankCell(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell);
}
