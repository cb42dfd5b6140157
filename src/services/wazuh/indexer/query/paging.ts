import type { Cursor, Page } from '../../../../types/paging';

export const PAGE_SIZE = 50;

export const pageOf = <Item>(items: Item[], next?: object): Page<Item> =>
  next ? { items, next: JSON.stringify(next) } : { items };

/** Decodes a cursor made by `pageOf`. */
export const cursorStateOf = <CursorState extends object>(
  from?: Cursor,
): CursorState | undefined =>
  from === undefined ? undefined : JSON.parse(from);

/** Reads on past pages that came out empty, so that only the last page can be. */
export async function firstFilledPage<Item>(
  read: (from?: Cursor) => Promise<Page<Item>>,
  from?: Cursor,
): Promise<Page<Item>> {
  const page = await read(from);
  return page.items.length === 0 && page.next
    ? firstFilledPage(read, page.next)
    : page;
}

/** Asks about a long list one part after another, to stay inside the limits of one query. */
export async function inParts<Item, Result>(
  items: Item[],
  size: number,
  ask: (part: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const answers: Result[][] = [];
  for (let start = 0; start < items.length; start += size) {
    answers.push(await ask(items.slice(start, start + size)));
  }
  return answers.flat();
}
