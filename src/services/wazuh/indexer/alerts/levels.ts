import { bandOf, NAMED_BANDS, NUMERIC_BANDS } from '../../../../rules/severity';
import type { Alert, AlertSort, BandRange } from '../../../../types/alert';
import { all, type Clause, either, has, isOneOf, not } from '../query/clauses';
import { type Hit, textAt, textsAt } from '../query/hits';

/** How one generation of Wazuh stores an alert's severity. */
export interface AlertLevels {
  bands: readonly BandRange[];
  /** The finest steps of severity from this level up, most severe first. */
  stepsFrom(minLevel: number): BandRange[];
  /** The fields that `read` needs. */
  fields: string[];
  read(hit: Hit): Pick<Alert, 'band' | 'level'>;
  between(minLevel: number, maxLevel?: number): Clause;
  /** The first sort key of a list by level, and the query that it needs. */
  sorting(
    order: AlertSort['dir'],
    query: Clause,
  ): { key: object; query: Clause };
}

const HIGHEST_LEVEL = 15;

/** Levels from 0 to 16. An alert of level 0 has no level field, which both bounds must let through. */
export const numericLevels = (field: string): AlertLevels => ({
  bands: NUMERIC_BANDS,
  stepsFrom: minLevel =>
    Array.from({ length: HIGHEST_LEVEL + 1 - minLevel }, (_, step) => {
      const level = HIGHEST_LEVEL - step;
      return {
        band: bandOf(level),
        minLevel: level,
        maxLevel: step === 0 ? undefined : level,
      };
    }),
  fields: [field],
  read(hit) {
    // Filters match a list of levels by its highest.
    const level = Math.max(
      0,
      ...textsAt(hit, field).map(Number).filter(Number.isFinite),
    );
    return { level, band: bandOf(level) };
  },
  between: (minLevel, maxLevel) =>
    all(
      minLevel > 0 && { range: { [field]: { gte: minLevel } } },
      maxLevel !== undefined && not({ range: { [field]: { gt: maxLevel } } }),
    ),
  sorting: (order, query) => ({
    key: { [field]: { order, missing: 0, unmapped_type: 'long' } },
    query,
  }),
});

/** Five words. An alert without the field has its level among its tags; with neither, it is in the lowest band. */
export function namedLevels(field: string, tags: string): AlertLevels {
  const words = NAMED_BANDS.map(({ band }) => band.toLowerCase());
  const placeOf = (level: number) =>
    NAMED_BANDS.findIndex(({ minLevel }) => level >= minLevel);
  const highest = (count: number) =>
    either([
      isOneOf(field, words.slice(0, count)),
      all(not(has(field)), isOneOf(tags, words.slice(0, count))),
    ]);

  return {
    bands: NAMED_BANDS,
    stepsFrom: minLevel => NAMED_BANDS.slice(0, placeOf(minLevel) + 1),
    fields: [field, tags],
    read(hit) {
      const given = textsAt(hit, textAt(hit, field) ? field : tags);
      const found = NAMED_BANDS[words.findIndex(word => given.includes(word))];
      return { band: found?.band ?? 'Informational' };
    },
    between: (minLevel, maxLevel) =>
      all(
        placeOf(minLevel) < words.length - 1 && highest(placeOf(minLevel) + 1),
        maxLevel !== undefined && not(highest(placeOf(maxLevel))),
      ),
    // The words would sort alphabetically, so an alert scores a point for each band that it reaches.
    sorting: (order, query) => ({
      key: { _score: { order } },
      query: {
        bool: {
          filter: [query],
          should: words.slice(1).map((_, place) => ({
            constant_score: { filter: highest(place + 1) },
          })),
        },
      },
    }),
  };
}
