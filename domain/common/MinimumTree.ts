const NO_INDEX = -1;
const ROOT_NODE = 1;

/**
 * A segment tree over numbers. Updating a value and finding the lowest value
 * in a range each take O(log n). Ties go to the lowest index, and a value of
 * Infinity is never returned.
 */
export class MinimumTree {
  private readonly values: number[];
  /** Node `n` holds the index of the lowest value under nodes `2n` and `2n + 1`. Leaves start at `values.length`. */
  private readonly nodes: number[];

  constructor(values: readonly number[]) {
    this.values = [...values];
    const indexes = values.map((_, index) => index);
    this.nodes = indexes.concat(indexes);
    for (let node = values.length - 1; node >= ROOT_NODE; node--) {
      this.nodes[node] = this.pickLower(
        this.nodes[2 * node],
        this.nodes[2 * node + 1],
      );
    }
  }

  setValue(index: number, value: number): void {
    const { nodes, values } = this;
    values[index] = value;
    let lowestIndex = index;
    let lowestValue = value;
    for (let node = values.length + index; node > ROOT_NODE; node >>= 1) {
      const siblingIndex = nodes[node ^ 1] ?? NO_INDEX;
      const siblingValue = values[siblingIndex] ?? Infinity;
      // This runs for every pack of a forecast, and most siblings lose without a call.
      if (siblingValue <= lowestValue) {
        lowestIndex = this.pickLower(lowestIndex, siblingIndex);
        lowestValue = siblingValue;
      }
      nodes[node >> 1] = lowestIndex;
    }
  }

  /** Returns the index of the lowest value in `[startIndex, endIndex)`, or -1. */
  findLowestIndex(startIndex: number, endIndex: number): number {
    const rootIndex = this.nodes[ROOT_NODE] ?? NO_INDEX;
    const lowestIndex =
      rootIndex >= startIndex && rootIndex < endIndex
        ? rootIndex
        : this.searchRange(startIndex, endIndex);
    return this.values[lowestIndex] === Infinity ? NO_INDEX : lowestIndex;
  }

  private searchRange(startIndex: number, endIndex: number): number {
    const { nodes, values } = this;
    let lowestIndex = NO_INDEX;
    let left = startIndex + values.length;
    let right = endIndex + values.length;
    for (; left < right; left >>= 1, right >>= 1) {
      if (left & 1) lowestIndex = this.pickLower(lowestIndex, nodes[left++]);
      if (right & 1) lowestIndex = this.pickLower(lowestIndex, nodes[--right]);
    }
    return lowestIndex;
  }

  private pickLower(first = NO_INDEX, second = NO_INDEX): number {
    const firstValue = this.values[first] ?? Infinity;
    const secondValue = this.values[second] ?? Infinity;
    if (firstValue === secondValue) return first < second ? first : second;
    return firstValue < secondValue ? first : second;
  }
}
