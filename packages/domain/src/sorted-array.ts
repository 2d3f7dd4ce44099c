/** Above this count, one pass over the array is faster than a splice for each item. */
const MAX_SPLICE_COUNT = 64;

/** Binary search. `isMatch` must be false for a prefix of `items` and true for the remainder. */
export function findFirstIndex<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isMatch(items[middleIndex])) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Returns a sorted copy of `items`. `compare` must be a total order with no ties. */
export function updateSortedArray<Item>(
  items: readonly Item[],
  { removedItems, addedItems }: { removedItems: readonly Item[]; addedItems: readonly Item[] },
  compare: (left: Item, right: Item) => number,
): Item[] {
  if (removedItems.length + addedItems.length > MAX_SPLICE_COUNT) {
    const removedSet = new Set(removedItems);
    return items
      .filter((item) => !removedSet.has(item))
      .concat(addedItems)
      .sort(compare);
  }

  const updatedItems = items.slice();
  const findIndex = (target: Item): number =>
    findFirstIndex(updatedItems, (item) => compare(item, target) >= 0);
  for (const item of removedItems) updatedItems.splice(findIndex(item), 1);
  for (const item of addedItems) updatedItems.splice(findIndex(item), 0, item);
  return updatedItems;
}
