import * as v from 'valibot';
import type { IndexedDocument } from '../../opensearch/mapping';
import {
  compareValues,
  Direction,
  FieldName,
  readerOf,
  soleEntry,
} from './fields';
import { filterPaths } from './filterPath';

const RESULT_WINDOW = 10_000;

const SortKey = v.pipe(
  soleEntry(
    FieldName,
    v.strictObject({
      order: Direction,
      missing: v.optional(v.number()),
      unmapped_type: v.picklist(['date', 'long']),
    }),
  ),
  v.transform(([field, options]) => ({ read: readerOf(field), ...options })),
);

export const HitOptions = v.strictObject({
  size: v.pipe(v.number(), v.minValue(0), v.maxValue(RESULT_WINDOW)),
  sort: v.optional(v.array(SortKey), []),
  search_after: v.optional(v.array(v.number())),
  _source: v.optional(v.union([v.boolean(), v.array(v.string())]), true),
});

export function topHits(
  documents: IndexedDocument[],
  options: v.InferOutput<typeof HitOptions>,
) {
  const { size, sort, search_after: after, _source: source } = options;
  const signs = sort.map(key => key.order);

  return documents
    .map(document => ({
      document,
      values: sort.map(key => key.read(document) ?? key.missing ?? null),
    }))
    .filter(({ values }) => !after || compareValues(values, after, signs) > 0)
    .sort((a, b) => compareValues(a.values, b.values, signs))
    .slice(0, size)
    .map(({ document: { _index, _id, _source }, values }) => ({
      _index,
      _id,
      _score: null,
      ...(source && {
        _source: source === true ? _source : filterPaths(_source, source),
      }),
      ...(sort.length > 0 && { sort: values }),
    }));
}
