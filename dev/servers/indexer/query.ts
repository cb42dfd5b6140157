import * as v from 'valibot';
import type { FieldType, IndexedDocument } from '../../opensearch/mapping';
import {
  FieldName,
  fieldsAmong,
  Scalar,
  soleEntry,
  typeOf,
  type Value,
  valuesReader,
} from './fields';

export type Matcher = ((document: IndexedDocument) => boolean) & {
  score?(document: IndexedDocument): number;
};
type QuerySchema = v.GenericSchema<unknown, Matcher>;

const form = <Options>(
  options: v.GenericSchema<unknown, Options>,
  compile: (options: Options) => Matcher,
): QuerySchema => v.pipe(options, v.transform(compile));

function valueMatcher(
  field: string,
  test: (value: string | number) => boolean,
): Matcher {
  const read = valuesReader(field);
  return document =>
    read(document).some(value => value !== null && test(value));
}

/** Close to the standard analyser. */
const wordsOf = (text: Value) =>
  String(text)
    .toLowerCase()
    .match(/[\p{L}\p{N}_]+(?:\.[\p{L}\p{N}_]+)*/gu) ?? [];

type TextTest = (value: Value, type: FieldType) => boolean;

function anyField(fields: string[], test: TextTest): Matcher {
  const fieldsOf = fieldsAmong(fields);
  return document =>
    fieldsOf(document).some(field =>
      valuesReader(field)(document).some(value =>
        test(value, typeOf(document, field)),
      ),
    );
}

function phraseTest(phrase: string): TextTest {
  const words = wordsOf(phrase).join(' ');
  return (value, type) =>
    type === 'text'
      ? words !== '' && ` ${wordsOf(value).join(' ')} `.includes(` ${words} `)
      : value === phrase;
}

/** Whatever the user typed must arrive escaped, or as a letter's cases. */
const Pattern = v.pipe(
  v.string(),
  v.maxLength(1000),
  v.regex(/^(?:\[[^\]\\]+\]\+?|\\[^a-zA-Z]\+?|\.\*|\(|\)\?)+$/u),
  v.transform((pattern): TextTest => {
    const source = pattern.replace(
      /\\(.)/gsu,
      (_, sign: string) => `\\u{${sign.codePointAt(0)?.toString(16)}}`,
    );
    const whole = new RegExp(`^(?:${source})$`, 'su');
    return (value, type) =>
      type === 'text'
        ? wordsOf(value).some(word => whole.test(word))
        : type === 'keyword' && whole.test(String(value));
  }),
);

const Nested = v.lazy(() => Query);
const Clauses = v.optional(v.array(Nested), []);
const Bound = v.optional(Scalar);
const Lenient = { lenient: v.literal(true), fields: v.array(v.string()) };

const FORMS: Record<string, QuerySchema> = {
  bool: form(
    v.strictObject({
      must: Clauses,
      filter: Clauses,
      must_not: Clauses,
      should: Clauses,
      minimum_should_match: v.optional(v.literal(1)),
    }),
    ({ must, filter, must_not, should, minimum_should_match: needsOne }) =>
      Object.assign(
        (document: IndexedDocument) =>
          filter.every(matches => matches(document)) &&
          must.every(matches => matches(document)) &&
          !must_not.some(matches => matches(document)) &&
          // OpenSearch takes a `bool` with no clauses for "match all".
          (!needsOne ||
            should.length === 0 ||
            should.some(matches => matches(document))),
        {
          score: (document: IndexedDocument) =>
            [...must, ...should].reduce(
              (sum, { score }) => sum + (score?.(document) ?? 0),
              0,
            ),
        },
      ),
  ),
  constant_score: form(v.strictObject({ filter: Nested }), ({ filter }) =>
    Object.assign((document: IndexedDocument) => filter(document), {
      score: (document: IndexedDocument) => Number(filter(document)),
    }),
  ),
  match_none: form(v.strictObject({}), () => () => false),
  ids: form(v.strictObject({ values: v.array(v.string()) }), ({ values }) => {
    const ids = new Set(values);
    return document => ids.has(document._id);
  }),
  exists: form(v.strictObject({ field: FieldName }), ({ field }) =>
    valueMatcher(field, () => true),
  ),
  term: form(
    soleEntry(
      FieldName,
      v.union([
        Scalar,
        v.strictObject({
          value: v.string(),
          case_insensitive: v.literal(true),
        }),
      ]),
    ),
    ([field, wanted]) =>
      valueMatcher(field, value =>
        typeof wanted === 'object'
          ? String(value).toLowerCase() === wanted.value.toLowerCase()
          : value === wanted,
      ),
  ),
  terms: form(
    soleEntry(FieldName, v.pipe(v.array(Scalar), v.maxLength(65_536))),
    ([field, values]) => {
      const wanted = new Set<Value>(values);
      return valueMatcher(field, value => wanted.has(value));
    },
  ),
  prefix: form(soleEntry(FieldName, v.string()), ([field, start]) =>
    valueMatcher(field, value => String(value).startsWith(start)),
  ),
  range: form(
    soleEntry(
      FieldName,
      v.strictObject({
        gt: Bound,
        gte: Bound,
        lt: Bound,
        lte: Bound,
        format: v.optional(v.literal('epoch_millis')),
      }),
    ),
    ([field, { gt, gte, lt, lte }]) =>
      valueMatcher(
        field,
        value =>
          (gt === undefined || value > gt) &&
          (gte === undefined || value >= gte) &&
          (lt === undefined || value < lt) &&
          (lte === undefined || value <= lte),
      ),
  ),
  regexp: form(soleEntry(FieldName, Pattern), ([field, test]) =>
    valueMatcher(field, value => test(value, 'keyword')),
  ),
  query_string: form(
    v.strictObject({
      query: v.pipe(
        v.string(),
        v.regex(/^\/.*\/$/s),
        v.transform(text => text.slice(1, -1)),
        Pattern,
      ),
      ...Lenient,
    }),
    ({ query, fields }) => anyField(fields, query),
  ),
  multi_match: form(
    v.strictObject({
      query: v.string(),
      type: v.literal('phrase'),
      ...Lenient,
    }),
    ({ query, fields }) => anyField(fields, phraseTest(query)),
  ),
};

/** Checks a query and turns it into a test for one document. */
export const Query: QuerySchema = v.lazy(given => {
  const [name = ''] = Object.keys(Object(given));
  return v.pipe(
    v.strictObject({ [name]: v.unknown() }),
    v.transform((query): unknown => query[name]),
    FORMS[name] ?? v.never(`There is no query named ${name}`),
  );
});
