/** Binary search: returns the length of the prefix of `items` for which `isInPrefix` is true. */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  isInPrefix: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isInPrefix(items[middleIndex] as Item)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
