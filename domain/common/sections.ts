/** Returns `heading` followed by `rows`, or no rows for an empty section. */
export function createSection<Row>(heading: Row, rows: readonly Row[]): Row[] {
  return rows.length === 0 ? [] : [heading, ...rows];
}

/** Groups `values` by key. Groups are in order of first appearance. */
export function groupBy<Value, Key>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
