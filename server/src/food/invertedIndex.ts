/** Maps each key to the items that have it, in the order of `items`. */
export function buildInvertedIndex<Item>(
  items: readonly Item[],
  listKeys: (item: Item) => Iterable<string>,
): Map<string, Item[]> {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(listKeys(item))) {
      const keyItems = itemsByKey.get(key);
      if (keyItems) keyItems.push(item);
      else itemsByKey.set(key, [item]);
    }
  }
  return itemsByKey;
}

/** Returns "e", "eg" and "egg" for "egg". */
export function listPrefixes(term: string): string[] {
  const prefixes: string[] = [];
  for (let length = 1; length <= term.length; length++) prefixes.push(term.slice(0, length));
  return prefixes;
}
