import * as v from 'valibot';
import type { IndexedDocument } from '../../opensearch/mapping';
import {
  compareValues,
  Direction,
  FieldName,
  readerOf,
  soleEntry,
  typeOf,
  type Value,
} from './fields';
import { filterPaths } from './filterPath';
import type { Matcher } from './query';

const RESULT_WINDOW = 10_000;

const SortKey = v.pipe(
  soleEntry(
    FieldName,
    v.strictObject({
      order: Direction,
      missing: v.optional(v.number()),
      numeric_type: v.optional(v.literal('date')),
      unmapped_type: v.optional(v.picklist(['date', 'long'])),
    }),
  ),
  v.check(
    ([field, options]) => field === '_score' || 'unmapped_type' in options,
    'No mapping found to sort on',
  ),
  v.transform(([field, options]) => {
    const read = readerOf(field);
    const valueOf = (document: IndexedDocument, query?: Matcher): Value => {
      if (field === '_score') {
        return query?.score?.(document) ?? 0;
      }
      const inNanoseconds =
        typeOf(document, field) === 'date_nanos' && !options.numeric_type;
      return inNanoseconds
        ? Number(read(document)) * 1e6
        : read(document) ?? options.missing ?? null;
    };
    return { valueOf, order: options.order };
  }),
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
  query?: Matcher,
) {
  const { size, sort, search_after: after, _source: source } = options;
  const signs = sort.map(key => key.order);

  return documents
    .map(document => ({
      document,
      values: sort.map(key => key.valueOf(document, query)),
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
