import type { Sort } from '../types/paging';

/** Text that sorts as people count: `web-2` before `WEB-10`, and `4.9` before `4.10`. */
export const naturalKey = (text: string): string =>
  text
    .toLowerCase()
    // A longer number is a larger one, so each is led by its length.
    .replace(
      /0*(\d+)/g,
      (_, digits: string) => `0${String.fromCharCode(digits.length)}${digits}`,
    );

/** Items without a key go last in both directions, and ties keep their order. */
export function orderBy<Item, Key extends string | number>(
  items: readonly Item[],
  keyOf: (item: Item) => Key | undefined,
  dir: Sort<string>['dir'] = 'asc',
): Item[] {
  // Sorting places in a list of keys makes no object for each item, which tells at 100,000 of them.
  const keys: Key[] = [];
  const known: Item[] = [];
  const unknown: Item[] = [];
  items.forEach(item => {
    const key = keyOf(item);
    if (key === undefined) {
      unknown.push(item);
    } else {
      keys.push(key);
      known.push(item);
    }
  });
  const after = dir === 'asc' ? 1 : -1;
  return keys
    .map((_, place) => place)
    .sort((a, b) =>
      keys[a]! > keys[b]! ? after : keys[a] === keys[b] ? 0 : -after,
    )
    .map<Item>(place => known[place]!)
    .concat(unknown);
}
