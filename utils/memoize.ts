interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

function memoize<Key, Value extends NonNullable<unknown>>(
  cache: Cache<Key, Value>,
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}

/** Caches `compute` by the identity of its argument, for as long as that argument is reachable. */
export function memoizeByIdentity<Key extends object, Value extends NonNullable<unknown>>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return memoize(new WeakMap<Key, Value>(), compute);
}

/** Caches `compute` without eviction, so the set of keys must be bounded. */
export function memoizeByString<Value extends NonNullable<unknown>>(
  compute: (key: string) => Value,
): (key: string) => Value {
  return memoize(new Map<string, Value>(), compute);
}
