import type { AlertBand, BandRange } from '../types/alert';
import type { Severity } from '../types/vulnerability';

/** A vulnerability's severities, most severe first. */
export const SEVERITIES: readonly Severity[] = [
  'Critical',
  'High',
  'Medium',
  'Low',
  'Unrated',
];

/** The bands of numeric levels, most severe first. Rules can reach level 16. */
export const NUMERIC_BANDS: readonly BandRange[] = [
  { band: 'Critical', minLevel: 15 },
  { band: 'High', minLevel: 12, maxLevel: 14 },
  { band: 'Medium', minLevel: 7, maxLevel: 11 },
  { band: 'Low', minLevel: 0, maxLevel: 6 },
];

/**
 * The bands where levels are words. Filters and thresholds are stored as numbers, and these ranges say
 * which word each stands for. The numbers are never shown.
 */
export const NAMED_BANDS: readonly BandRange[] = [
  ...NUMERIC_BANDS.slice(0, -1),
  { band: 'Low', minLevel: 4, maxLevel: 6 },
  { band: 'Informational', minLevel: 0, maxLevel: 3 },
];

export const bandOf = (level: number, bands = NUMERIC_BANDS): AlertBand =>
  bands.find(({ minLevel }) => level >= minLevel)?.band ?? 'Low';

/** Alert bands and vulnerability severities together, most severe first. */
export const ALL_SEVERITIES: readonly (Severity | AlertBand)[] = [
  'Critical',
  'High',
  'Medium',
  'Low',
  'Informational',
  'Unrated',
];

export const reaches = (severity: Severity, threshold: Severity): boolean =>
  SEVERITIES.indexOf(severity) <= SEVERITIES.indexOf(threshold);
