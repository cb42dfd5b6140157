import * as v from 'valibot';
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
