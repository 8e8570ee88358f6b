/** Returns the first key of a `FakeStorage` that matches `pattern`. */
export function findKey(storage, pattern) {
  const key = [...storage.entries.keys()].find(other => pattern.test(other));
  if (!key) throw new Error(`no storage key matches ${pattern}`);
  return key;
}

export const DAMAGED_TEXT = '{"name":"Ri';

export function damageKey(storage, pattern, text = DAMAGED_TEXT) {
  storage.entries.set(findKey(storage, pattern), text);
}
