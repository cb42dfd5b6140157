import { delay } from './cancellation';

const SLICE = 1000;

/** Maps a long list a slice at a time, so that touches and frames are served in between. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
  signal?: AbortSignal,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += SLICE) {
    if (start > 0) {
      await delay(0, signal);
    }
    results.push(...items.slice(start, start + SLICE).map(convert));
  }
  return results;
}
