/** Caches `createValue(key)` for as long as the object `key` is reachable. */
export const memoizeByObject = createValue => {
  const values = new WeakMap();
  return key => {
    if (!values.has(key)) {
      values.set(key, createValue(key));
    }
    return values.get(key);
  };
};
