/** Equivalent of `Map.groupBy`, which Hermes lacks. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

interface CreatedRecord {
  id: string;
  createdAt: string;
}

/** A total order, so that the sequence of records in a file has no effect on any list. */
export function compareByCreation(first: CreatedRecord, second: CreatedRecord): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
