/** Caches `compute` by the identity of its argument, for as long as that argument is reachable. */
export function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, compute(key));
    return valuesByKey.get(key) as Value;
  };
}

/** Caches `compute` without eviction, so the set of keys must be bounded. */
export function memoizeByString<Value>(compute: (key: string) => Value): (key: string) => Value {
  const valuesByKey = new Map<string, Value>();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, compute(key));
    return valuesByKey.get(key) as Value;
  };
}
