/** Returns a copy of `items` in ascending order of `getKey`. The sort is stable. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  return [...items].sort((left, right) => {
    const leftKey = getKey(left);
    const rightKey = getKey(right);
    if (leftKey === rightKey) return 0;
    return leftKey < rightKey ? -1 : 1;
  });
}

/** Groups `items` by `getKey`, preserving their order. */
export function groupByKey<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += getValue(item);
  return total;
}

/** Returns `NaN` if `values` is empty. */
export function computeMedian(values: readonly number[]): number {
  const sorted = sortByKey(values, (value) => value);
  const middleIndex = (sorted.length - 1) / 2;
  const middleValues = sorted.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return sumValues(middleValues, (value) => value) / middleValues.length;
}

/** Adds `item` to `selectedItems` or removes it. The result is in the order of `allItems`. */
export function toggleSelection<Item>(
  allItems: readonly Item[],
  selectedItems: readonly Item[],
  item: Item,
): Item[] {
  const selection = new Set(selectedItems);
  if (selection.has(item)) selection.delete(item);
  else selection.add(item);
  return allItems.filter((candidate) => selection.has(candidate));
}

/** `Object.keys` with the key type of `record`. */
export function listKeys<Key extends string>(record: Partial<Record<Key, unknown>>): Key[] {
  return Object.keys(record) as Key[];
}
