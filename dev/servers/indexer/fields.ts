import * as v from 'valibot';
import {
  FIELD_TYPES,
  type FieldType,
  type IndexedDocument,
} from '../../opensearch/mapping';

/** A field's value as it is indexed; null when the document lacks it. */
export type Value = string | number | null;

export type Reader = (document: IndexedDocument) => Value;

const TYPES: Record<string, FieldType> = {
  ...FIELD_TYPES.alerts,
  ...FIELD_TYPES.vulnerabilities,
  _index: 'keyword',
};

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
};

export const isText = (field: string) => TYPES[field] === 'text';

export function readerOf(field: string): Reader {
  if (field === '_index') {
    return document => document._index;
  }
  const steps = field.split('.');
  const indexed = INDEXED_AS[TYPES[field] ?? 'keyword'];
  return document => {
    const raw = steps.reduce<unknown>(
      (parent, step) => (parent as Record<string, unknown> | undefined)?.[step],
      document._source,
    );
    return raw === undefined || raw === null ? null : indexed(raw);
  };
}

export const FieldName = v.picklist(Object.keys(TYPES));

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
