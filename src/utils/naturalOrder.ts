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
  const known: { key: Key; item: Item }[] = [];
  const unknown: Item[] = [];
  items.forEach(item => {
    const key = keyOf(item);
    return key === undefined ? unknown.push(item) : known.push({ key, item });
  });
  const after = dir === 'asc' ? 1 : -1;
  return known
    .sort((a, b) => (a.key > b.key ? after : a.key === b.key ? 0 : -after))
    .map(({ item }) => item)
    .concat(unknown);
}
