import { SEVERITIES } from '../../../../rules/severity';
import type { PackageKey, Severity } from '../../../../types/vulnerability';
import { extreme, mapped, together, valuesOf } from '../query/aggregations';
import { all, type Clause, is, isOneOf, not } from '../query/clauses';
import { type Dimension, textOf } from '../query/groups';
import { VULNERABILITY } from '../schema';

/** Wazuh has several ways of saying that a CVE is unrated, so that is everything but these. */
const RATED = SEVERITIES.filter(severity => severity !== 'Unrated');

/** Room for every way in which a severity is written. */
export const SEVERITY_WORDS = 50;

export const ofSeverity = (severity: Severity): Clause =>
  severity === 'Unrated'
    ? not(isOneOf(VULNERABILITY.severity, RATED))
    : is(VULNERABILITY.severity, severity);

/**
 * Two clauses for any number of keys. With several keys it also lets through one's name with
 * another's version, so callers pick their groups out of the result.
 */
export const ofPackages = (keys: PackageKey[]): Clause =>
  all(
    isOneOf(
      VULNERABILITY.packageName,
      keys.map(key => key.name),
    ),
    isOneOf(
      VULNERABILITY.packageVersion,
      keys.map(key => key.version),
    ),
  );

export const ofCves = (cveIds: string[]): Clause =>
  isOneOf(VULNERABILITY.cveId, cveIds);

export const BY_PACKAGE: Dimension<PackageKey> = {
  sources: {
    n: { field: VULNERABILITY.packageName },
    v: { field: VULNERABILITY.packageVersion, missing_bucket: true },
  },
  keyAt({ n, v }) {
    const version = textOf(v);
    return { name: String(n), ...(version && { version }) };
  },
};

export const BY_CVE: Dimension<string> = {
  sources: { id: { field: VULNERABILITY.cveId } },
  keyAt: ({ id }) => String(id),
};

export const HIGHEST_SEVERITY = mapped(
  valuesOf(VULNERABILITY.severity, SEVERITY_WORDS),
  (words): Severity =>
    RATED.find(severity => words.includes(severity)) ?? 'Unrated',
);

/** -1 stands for no score, and 8.9 comes back from an aggregation as 8.899999618530273. */
export const toScore = (value: unknown): number | undefined =>
  typeof value === 'number' && value >= 0
    ? Number(value.toFixed(2))
    : undefined;

export const HIGHEST_SCORE = mapped(
  extreme('max', VULNERABILITY.score),
  toScore,
);

/** Hosts that were scanned at different times can rate one CVE differently. The highest counts. */
export const CVE_RATING = together({
  severity: HIGHEST_SEVERITY,
  score: HIGHEST_SCORE,
});
