export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`Index ${index} is outside 0..${items.length - 1}.`);
  }
  return item;
}
