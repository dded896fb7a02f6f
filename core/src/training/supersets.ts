/** Splits `items` into runs that are performed in alternation. A lone item is a run of one. */
export function groupSupersets<Item extends { isSupersetWithNext: boolean }>(
  items: readonly Item[],
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1)?.isSupersetWithNext) lastGroup.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** Returns the run of `items` that contains `item`. */
export function findSuperset<Item extends { isSupersetWithNext: boolean }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return groupSupersets(items).find((group) => group.includes(item)) ?? [item];
}
