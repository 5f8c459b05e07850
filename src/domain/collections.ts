/** Keeps the first item of each key, in the order of `items`. */
export function removeDuplicates<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Item[] {
  return groupItems(items, getKey).map(([firstItem]) => firstItem);
}

/**
 * Groups items of equal key, in order of first occurrence. With `isSameGroup`,
 * an item joins a group only when that holds for the group's first item.
 */
export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  isSameGroup: (item: Item, firstItem: Item) => boolean = () => true,
): Item[][] {
  const groups: Item[][] = [];
  const groupsByKey = new Map<string, Item[][]>();
  for (const item of items) {
    const key = getKey(item);
    const candidates = groupsByKey.get(key) ?? [];
    const group = candidates.find(([first]) => isSameGroup(item, first));
    if (group) {
      group.push(item);
    } else {
      const newGroup = [item];
      groups.push(newGroup);
      groupsByKey.set(key, [...candidates, newGroup]);
    }
  }
  return groups;
}
