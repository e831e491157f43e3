/** Returns the items with the given ids, in the order of `ids`, or all items if `ids` is undefined. */
export function selectByIds<Item>(
  items: Item[],
  ids: string[] | undefined,
  getId: (item: Item) => string,
): Item[] {
  if (!ids) return items;
  return [...new Set(ids)].map((id) => {
    const item = items.find((candidate) => getId(candidate) === id);
    if (!item) throw new Error(`Unknown track id "${id}"`);
    return item;
  });
}
