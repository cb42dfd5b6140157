import * as v from 'valibot';
import type { IndexedDocument } from '../../opensearch/mapping';
import {
  Field,
  FieldName,
  isText,
  readerOf,
  Scalar,
  soleEntry,
  type Value,
} from './fields';

type Matcher = (document: IndexedDocument) => boolean;

type QuerySchema = v.GenericSchema<unknown, Matcher>;

const form = <Options>(
  options: v.GenericSchema<unknown, Options>,
  compile: (options: Options) => Matcher,
): QuerySchema => v.pipe(options, v.transform(compile));

function valueMatcher(field: string, test: (value: Value) => boolean): Matcher {
  const read = readerOf(field);
  return document => {
    const value = read(document);
    return value !== null && test(value);
  };
}

/** Close to the standard analyser: lower-case words, with a space on each side of each. */
const spacedWords = (text: string) =>
  ` ${(text.match(/[\p{L}\p{N}_]+(?:\.[\p{L}\p{N}_]+)*/gu) ?? [])
    .join(' ')
    .toLowerCase()} `;

function phraseMatcher(field: string, phrase: string): Matcher {
  const words = spacedWords(phrase);
  return valueMatcher(field, value =>
    isText(field)
      ? words.trim() !== '' && spacedWords(String(value)).includes(words)
      : value === phrase,
  );
}

const Clauses = v.optional(v.array(v.lazy(() => Query)), []);

const FORMS: Record<string, QuerySchema> = {
  bool: form(
    v.union([
      v.strictObject({ filter: Clauses, must_not: Clauses }),
      v.strictObject({ should: Clauses, minimum_should_match: v.literal(1) }),
    ]),
    bool =>
      'should' in bool
        ? document => bool.should.some(matches => matches(document))
        : document =>
            bool.filter.every(matches => matches(document)) &&
            !bool.must_not.some(matches => matches(document)),
  ),

  ids: form(v.strictObject({ values: v.array(v.string()) }), ({ values }) => {
    const ids = new Set(values);
    return document => ids.has(document._id);
  }),

  exists: form(
    v.strictObject({ field: Field }),
    ({ field }) =>
      document =>
        field(document) !== null,
  ),

  term: form(soleEntry(FieldName, Scalar), ([field, wanted]) =>
    valueMatcher(field, value => value === wanted),
  ),

  terms: form(
    soleEntry(FieldName, v.pipe(v.array(Scalar), v.maxLength(65_536))),
    ([field, values]) => {
      const wanted = new Set<Value>(values);
      return valueMatcher(field, value => wanted.has(value));
    },
  ),

  range: form(
    soleEntry(
      FieldName,
      v.strictObject({
        gt: v.optional(v.number(), -Infinity),
        gte: v.optional(v.number(), -Infinity),
        lte: v.optional(v.number(), Infinity),
        format: v.optional(v.literal('epoch_millis')),
      }),
    ),
    ([field, { gt, gte, lte }]) =>
      valueMatcher(
        field,
        value =>
          typeof value === 'number' &&
          value > gt &&
          value >= gte &&
          value <= lte,
      ),
  ),

  // Only `.*literal text.*`: whatever the user typed must arrive escaped, or as a letter's cases.
  regexp: form(
    soleEntry(
      FieldName,
      v.pipe(
        v.string(),
        v.maxLength(1000),
        v.regex(/^\.\*(?:\[[^\]\\^-]+\]|\\[^a-zA-Z]| \+)+\.\*$/u),
      ),
    ),
    ([field, pattern]) => {
      const literal = pattern
        .slice(2, -2)
        .replace(
          /\\(.)/gsu,
          (_, sign: string) => `\\u{${sign.codePointAt(0)?.toString(16)}}`,
        );
      const wanted = new RegExp(literal, 'u');
      return valueMatcher(field, value => wanted.test(String(value)));
    },
  ),

  multi_match: form(
    v.strictObject({
      query: v.string(),
      type: v.literal('phrase'),
      lenient: v.literal(true),
      fields: v.array(FieldName),
    }),
    ({ query, fields }) => {
      const matchers = fields.map(field => phraseMatcher(field, query));
      return document => matchers.some(matches => matches(document));
    },
  ),
};

/** Checks a query and turns it into a test for one document. */
export const Query: QuerySchema = v.union(
  Object.entries(FORMS).map(([name, schema]) =>
    v.pipe(
      v.strictObject({ [name]: v.nonOptional(v.unknown()) }),
      v.transform((query): unknown => query[name]),
      schema,
    ),
  ),
);
