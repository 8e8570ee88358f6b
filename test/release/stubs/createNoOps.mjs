/** Returns methods that do nothing, for calls whose only effect is visual. */
export const createNoOps = (...methodNames) =>
  Object.fromEntries(methodNames.map(name => [name, () => undefined]));
