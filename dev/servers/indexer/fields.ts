import * as v from 'valibot';
import {
  type FieldType,
  type IndexedDocument,
  kindOf,
  UNINDEXED,
} from '../../opensearch/mapping';

/** A field's value as it is indexed; null when the document lacks it. */
export type Value = string | number | null;

export type Reader = (document: IndexedDocument) => Value;

export const wildcardPattern = (name: string) =>
  new RegExp(`^${name.replace(/[.+]/g, '\\$&').replaceAll('*', '.*')}$`);

// Every search reads the time of every document, and parsing would be most of its work.
const parsedTimes = new Map<unknown, number>();

function timeOf(raw: unknown): number {
  let time = parsedTimes.get(raw);
  if (time === undefined) {
    time = Date.parse(String(raw));
    parsedTimes.set(raw, time);
  }
  return time;
}

const INDEXED_AS: Record<FieldType, (raw: unknown) => Value> = {
  keyword: String,
  text: String,
  long: Number,
  float: raw => Math.fround(Number(raw)),
  date: timeOf,
  date_nanos: timeOf,
  ip: String,
};

export const typeOf = ({ _index }: IndexedDocument, field: string): FieldType =>
  kindOf(_index).types[field] ?? 'keyword';

/** A field can hold several values. */
export function valuesReader(
  field: string,
): (document: IndexedDocument) => Value[] {
  const steps = field.split('.');
  return document => {
    const raw =
      field === '_index'
        ? document._index
        : steps.reduce<unknown>(
            (parent, step) =>
              (parent as Record<string, unknown> | undefined)?.[step],
            document._source,
          );
    if (raw === undefined || raw === null || field === UNINDEXED) {
      return [];
    }
    return (Array.isArray(raw) ? raw : [raw]).map(
      INDEXED_AS[typeOf(document, field)],
    );
  };
}

export function readerOf(field: string): Reader {
  const read = valuesReader(field);
  return document => read(document)[0] ?? null;
}

const fieldNames = new WeakMap<object, string[]>();

const namesUnder = (branch: object): string[] =>
  Object.entries(branch).flatMap(([name, child]) =>
    child?.constructor?.name === 'Object'
      ? namesUnder(child).map(rest => `${name}.${rest}`)
      : [name],
  );

/** Gives those of a document's fields that these names or wildcards cover. */
export function fieldsAmong(patterns: string[]) {
  const wanted = patterns.map(wildcardPattern);
  const verdicts: Record<string, boolean> = {};
  return ({ _source }: IndexedDocument) =>
    (
      fieldNames.get(_source) ??
      fieldNames.set(_source, namesUnder(_source)).get(_source)!
    ).filter(
      name => (verdicts[name] ??= wanted.some(pattern => pattern.test(name))),
    );
}

export const FieldName = v.pipe(v.string(), v.regex(/^[\w@.]+$/));

export const Field = v.pipe(FieldName, v.transform(readerOf));

export const Scalar = v.union([v.string(), v.number()]);

/** 1 or -1, to multiply a comparison by. */
export const Direction = v.pipe(
  v.picklist(['asc', 'desc']),
  v.transform(order => (order === 'asc' ? 1 : -1)),
);

/** An object of one entry, such as `{"rule.id": …}`, read as its name and value. */
export const soleEntry = <Output>(
  name: v.GenericSchema<string>,
  value: v.GenericSchema<unknown, Output>,
) =>
  v.pipe(
    v.record(v.string(), v.unknown()),
    v.transform((entries): unknown => Object.entries(entries)),
    v.strictTuple([v.tuple([name, value])]),
    v.transform(([entry]) => entry),
  );

/** Compares place by place. A missing value is the smallest. */
export function compareValues(a: Value[], b: Value[], signs: number[]): number {
  for (let place = 0; place < signs.length; place++) {
    const left = a[place] ?? null;
    const right = b[place] ?? null;
    if (left !== right) {
      const smaller = left === null || (right !== null && left < right);
      return (smaller ? -1 : 1) * (signs[place] ?? 1);
    }
  }
  return 0;
}
