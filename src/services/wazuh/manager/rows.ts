import * as v from 'valibot';
import { mapInSlices } from '../../../utils/async';
import { ManagerRefusal } from './refusals';

/** The `data` of a list reply. It comes with HTTP 200 even when items failed. */
export const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({
    affected_items: v.array(item),
    total_affected_items: v.number(),
    failed_items: v.array(
      v.object({ error: v.object({ code: v.number(), message: v.string() }) }),
    ),
  });

interface List<Item> {
  affected_items: Item[];
  failed_items: { error: { code: number; message: string } }[];
}

/** The items of a list reply. Throws a `ManagerRefusal` if any item failed. */
export function itemsOf<Item>(list: List<Item>): Item[] {
  const error = list.failed_items[0]?.error;
  if (error) {
    throw new ManagerRefusal(
      { kind: 'serverError', detail: error.message },
      error.code,
    );
  }
  return list.affected_items;
}

/** The item of a list reply that always has exactly one. */
export function soleItemOf<Item>(list: List<Item>): Item {
  const [item] = itemsOf(list);
  if (item === undefined) {
    throw new ManagerRefusal({ kind: 'malformed' });
  }
  return item;
}

const NO_SUCH_AGENT = 1701;
const END_OF_TIME = Date.UTC(9999, 0);

/** A list reply whose rows are still to be checked, by `mapRows`. */
export const Rows = listOf(v.unknown());
type RowList = v.InferOutput<typeof Rows>;

/** Text that is all digits can arrive as a number. Any other odd value counts as absent. */
export const Text = v.fallback(
  v.nullish(v.union([v.string(), v.pipe(v.number(), v.transform(String))])),
  undefined,
);

export const lacksAgent = (rows: RowList): boolean =>
  rows.failed_items.some(({ error }) => error.code === NO_SUCH_AGENT);

/** Checks and maps thousands of rows without holding up the screen. */
export const mapRows = <Schema extends v.GenericSchema, Item>(
  rows: RowList,
  schema: Schema,
  convert: (row: v.InferOutput<Schema>) => Item,
  signal?: AbortSignal,
): Promise<Item[]> =>
  mapInSlices(
    itemsOf(rows),
    row => {
      const checked = v.safeParse(schema, row);
      if (!checked.success) {
        throw new ManagerRefusal({ kind: 'malformed' });
      }
      return convert(checked.output);
    },
    signal,
  );

/** Where it has no value, the manager may send a space, `unknown` or `N/A`. */
export function knownText(text?: string | null): string | undefined {
  const value = text?.trim();
  return value && value !== 'unknown' && value !== 'N/A' ? value : undefined;
}

/** Where it has no time, the manager may send the year 1970 or 9999. */
export function knownTime(text?: string | null): number | undefined {
  const time = Date.parse(text ?? '');
  return time > 0 && time < END_OF_TIME ? time : undefined;
}
