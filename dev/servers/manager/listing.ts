import { nodeRefusal, Refusal } from './replies';
import type { Call } from './state';

type Query = Call['query'];
type Value = string | number | string[] | undefined;

export interface Table<Row> {
  fields: string[];
  /** Returned whether or not it is selected. */
  key: string;
  read(row: Row, field: string): Value;
  /** The value that the database sorts by, where that is not the one it returns. */
  rank?(row: Row, field: string): Value;
}

export const PAGING = ['select', 'limit', 'offset', 'sort'];

export function allowOnly(query: Query, names: string[] = []): void {
  const known = [...names, 'pretty', 'wait_for_complete'];
  const extra = Array.from(query.keys()).filter(name => !known.includes(name));
  if (extra.length) {
    throw new Refusal(400, `Extra query parameter(s) ${extra} not in spec`);
  }
}

export const listOf = (query: Query, name: string): string[] =>
  query.getAll(name).flatMap(value => value.split(','));

function whole(text: string, least: number, most = Infinity): number {
  if (!/^\d+$/.test(text) || Number(text) < least || Number(text) > most) {
    throw new Refusal(
      400,
      `${text} is not an integer from ${least} to ${most}`,
    );
  }
  return Number(text);
}

function checkFields(use: 'select' | 'sort', asked: string[], known: string[]) {
  const unknown = asked.filter(field => !known.includes(field));
  if (unknown.length) {
    const detail = `Not a valid ${use} field: ${unknown.join(', ')}`;
    throw nodeRefusal(400, use === 'select' ? 1724 : 1403, detail);
  }
}

/** Missing values come first, and text goes by its bytes. */
function compare(left: Value, right: Value): number {
  if (left === undefined || right === undefined) {
    return Number(right === undefined) - Number(left === undefined);
  }
  return Number(left > right) - Number(left < right);
}

function sorted<Row>(rows: Row[], table: Table<Row>, sort: string): Row[] {
  const fields = sort.replace(/^[+-]/, '').split(',');
  checkFields('sort', fields, table.fields);
  const sign = sort.startsWith('-') ? -1 : 1;
  const rank = table.rank ?? table.read;
  return fields.reduceRight(
    (ordered, field) =>
      ordered
        .map(row => ({ row, value: rank(row, field) }))
        .sort((left, right) => sign * compare(left.value, right.value))
        .map(({ row }) => row),
    rows,
  );
}

/** Nests joinFacts fields, and leaves out those without a value. */
function presenter<Row>(table: Table<Row>, fields: string[]) {
  const paths = fields.map(field => [field, ...field.split('.')]);
  return (row: Row) => {
    const item: Record<string, Value | Record<string, Value>> = {};
    for (const [field, outer, inner] of paths as [string, string, string?][]) {
      const value = table.read(row, field);
      if (value !== undefined && inner) {
        ((item[outer] ??= {}) as Record<string, Value>)[inner] = value;
      } else if (value !== undefined) {
        item[outer] = value;
      }
    }
    return item;
  };
}

/** Applies `sort`, `offset`, `limit` and `select`. */
export function pageOf<Row>(rows: Row[], table: Table<Row>, query: Query) {
  const limit = whole(query.get('limit') ?? '500', 1, 100_000);
  const offset = whole(query.get('offset') ?? '0', 0);
  const select = query.has('select') ? listOf(query, 'select') : table.fields;
  checkFields('select', select, table.fields);
  const sort = query.get('sort');
  return (sort === null ? rows : sorted(rows, table, sort))
    .slice(offset, offset + limit)
    .map(presenter(table, [...select, table.key]));
}
