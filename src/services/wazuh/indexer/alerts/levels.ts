import { bandOf, NUMERIC_BANDS } from '../../../../rules/severity';
import type { Alert, AlertSort, BandRange } from '../../../../types/alert';
import { FailureError } from '../../../../utils/failure';
import { all, type Clause, not } from '../query/clauses';
import { type Hit, valueAt } from '../query/hits';

/** How one generation of Wazuh stores an alert's severity. */
export interface AlertLevels {
  bands: readonly BandRange[];
  /** The fields that `read` needs. */
  fields: string[];
  read(hit: Hit): Pick<Alert, 'band' | 'level'>;
  between(minLevel: number, maxLevel?: number): Clause;
  sort(order: AlertSort['dir']): object;
}

/** Levels from 0 to 16. An alert of level 0 has no level field, which both bounds must let through. */
export const numericLevels = (field: string): AlertLevels => ({
  bands: NUMERIC_BANDS,
  fields: [field],
  read(hit) {
    const level = Number(valueAt(hit, field) ?? 0);
    if (Number.isNaN(level)) {
      throw new FailureError({ kind: 'malformed', endpoint: 'indexer' });
    }
    return { level, band: bandOf(level) };
  },
  between: (minLevel, maxLevel) =>
    all(
      minLevel > 0 && { range: { [field]: { gte: minLevel } } },
      maxLevel !== undefined && not({ range: { [field]: { gt: maxLevel } } }),
    ),
  sort: order => ({ [field]: { order, missing: 0, unmapped_type: 'long' } }),
});
