/**
 * Matches text up to the next bracket outside a string. The repetition is
 * bounded because each one adds to the engine's backtracking stack.
 */
const TEXT_BEFORE_BRACKET = /(?:[^"[\]{}]+|"[^"\\]*(?:\\.[^"\\]*)*"){0,1000}/y;
const TRAILING_KEY = /"(\w+)"\s*:\s*$/;

export type LazyJson = {
  /** The document, in which each deferred element is a placeholder. */
  value: unknown;
  /** Returns the JSON that `placeholder` stands for, or null for an element that was a primitive. */
  getText(placeholder: unknown): string | null;
};

/** Returns the index of the next bracket outside a string, or -1 when there is none. */
function findBracket(text: string, startIndex: number): number {
  for (let index = startIndex; ;) {
    TEXT_BEFORE_BRACKET.lastIndex = index;
    TEXT_BEFORE_BRACKET.test(text);
    const endIndex = TEXT_BEFORE_BRACKET.lastIndex;
    if (endIndex === text.length) return -1;
    if ('[]{}'.includes(text.charAt(endIndex))) return endIndex;
    if (endIndex === index) return -1;
    index = endIndex;
  }
}

const isOpeningBracket = (text: string, index: number) =>
  text[index] === '{' || text[index] === '[';

/** Returns the index after the object or array at `startIndex`. */
function findValueEnd(text: string, startIndex: number): number {
  let index = startIndex;
  for (let depth = 1; depth > 0;) {
    index = findBracket(text, index + 1);
    if (index < 0)
      throw new SyntaxError(`the value at ${startIndex} has no end`);
    depth += isOpeningBracket(text, index) ? 1 : -1;
  }
  return index + 1;
}

/**
 * Parses `text` except the elements of the arrays at `deferredPaths`, such as
 * `records.weekCloses`. `JSON.parse` of a whole file needs several times its
 * size in memory. Throws a `SyntaxError` for invalid JSON outside those elements.
 */
export function parseJsonLazily(
  text: string,
  deferredPaths: readonly string[],
): LazyJson {
  const parts: string[] = [];
  /** The path of each object or array that is open at `index`. */
  const openPaths: string[] = [];
  let copiedLength = 0;
  let index = 0;

  for (;;) {
    const bracketIndex = findBracket(text, index);
    if (bracketIndex < 0) break;
    const parentPath = openPaths.at(-1);
    let endIndex = bracketIndex + 1;
    if (!isOpeningBracket(text, bracketIndex)) {
      openPaths.pop();
    } else if (parentPath === undefined) {
      openPaths.push('');
    } else if (deferredPaths.includes(parentPath)) {
      endIndex = findValueEnd(text, bracketIndex);
      parts.push(
        text.slice(copiedLength, bracketIndex),
        `[${bracketIndex},${endIndex}]`,
      );
      copiedLength = endIndex;
    } else {
      const key =
        TRAILING_KEY.exec(text.slice(index, bracketIndex))?.[1] ?? '*';
      const path = parentPath ? `${parentPath}.${key}` : key;
      if (deferredPaths.some(deferredPath => deferredPath.startsWith(path))) {
        openPaths.push(path);
      } else {
        endIndex = findValueEnd(text, bracketIndex);
      }
    }
    index = endIndex;
  }
  parts.push(text.slice(copiedLength));

  return {
    // trim also removes a byte-order mark.
    value: JSON.parse(parts.join('').trim()),
    getText: placeholder =>
      Array.isArray(placeholder)
        ? text.slice(...(placeholder as [number, number]))
        : null,
  };
}
