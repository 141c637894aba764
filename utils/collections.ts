export function uniqueBy<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Item[] {
  const seenKeys = new Set<unknown>();
  return items.filter((item) => {
    const key = getKey(item);
    const isNew = !seenKeys.has(key);
    seenKeys.add(key);
    return isNew;
  });
}

export function uniqueWith<Item>(items: readonly Item[], isEqual: (first: Item, second: Item) => boolean): Item[] {
  const uniqueItems: Item[] = [];
  for (const item of items) {
    if (!uniqueItems.some((uniqueItem) => isEqual(uniqueItem, item))) uniqueItems.push(item);
  }
  return uniqueItems;
}

/** Returns the first item with the highest score. */
export function maxBy<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  if (items.length === 0) throw new RangeError('items must not be empty');
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

export function minBy<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  return maxBy(items, (item) => -getScore(item));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns a stable-sorted copy, in ascending order of the score. */
export function sortBy<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map((item, index) => ({ item, index, score: getScore(item) }))
    .sort((first, second) => first.score - second.score || first.index - second.index)
    .map(({ item }) => item);
}

export function isDefined<Value>(value: Value | undefined): value is Value {
  return value !== undefined;
}
