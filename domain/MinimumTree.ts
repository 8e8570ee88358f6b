const NO_INDEX = -1;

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
    const size = values.length;
    this.values = [...values];
    this.nodes = new Array<number>(2 * size).fill(NO_INDEX);
    for (let index = 0; index < size; index++) this.nodes[size + index] = index;
    for (let node = size - 1; node > 0; node--) this.updateNode(node);
  }

  setValue(index: number, value: number): void {
    this.values[index] = value;
    for (let node = (this.values.length + index) >> 1; node > 0; node >>= 1) {
      this.updateNode(node);
    }
  }

  /** Returns the index of the lowest value in `[startIndex, endIndex)`, or -1. */
  findLowestIndex(startIndex: number, endIndex: number): number {
    let lowestIndex = NO_INDEX;
    let left = startIndex + this.values.length;
    let right = endIndex + this.values.length;
    for (; left < right; left >>= 1, right >>= 1) {
      if (left & 1) lowestIndex = this.pickLower(lowestIndex, left++);
      if (right & 1) lowestIndex = this.pickLower(lowestIndex, --right);
    }
    return this.values[lowestIndex] === Infinity ? NO_INDEX : lowestIndex;
  }

  private updateNode(node: number): void {
    const leftIndex = this.nodes[2 * node] ?? NO_INDEX;
    this.nodes[node] = this.pickLower(leftIndex, 2 * node + 1);
  }

  /** Returns `index` or the index held by `node`, whichever has the lower value. */
  private pickLower(index: number, node: number): number {
    const nodeIndex = this.nodes[node] ?? NO_INDEX;
    if (index === NO_INDEX) return nodeIndex;
    const value = this.values[index] ?? Infinity;
    const nodeValue = this.values[nodeIndex] ?? Infinity;
    if (value === nodeValue) return index < nodeIndex ? index : nodeIndex;
    return value < nodeValue ? index : nodeIndex;
  }
}
