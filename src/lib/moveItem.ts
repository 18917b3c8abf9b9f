/** Returns a copy of `items` that holds `item` once, at `index`. */
export function moveItem<Item>(items: readonly Item[], item: Item, index: number): Item[] {
  'worklet';
  const others = items.filter((other) => other !== item);
  return [...others.slice(0, index), item, ...others.slice(index)];
}
