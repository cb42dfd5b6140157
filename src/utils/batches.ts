/** Cuts a list, in order, into batches whose weights add up to at most `most`. A heavier item is a batch by itself. */
export function batchesOf<Item>(
  items: Item[],
  most: number,
  weightOf: (item: Item) => number = () => 1,
): Item[][] {
  const batches: Item[][] = [];
  let weight = Infinity;
  for (const item of items) {
    weight += weightOf(item);
    if (weight > most) {
      batches.push([]);
      weight = weightOf(item);
    }
    batches.at(-1)?.push(item);
  }
  return batches;
}
