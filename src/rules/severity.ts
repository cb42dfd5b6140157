import type { AlertBand } from '../types/alert';
import type { Severity } from '../types/vulnerability';

/** Most severe first. */
export const ALERT_BANDS: readonly AlertBand[] = [
  'Critical',
  'High',
  'Medium',
  'Low',
];

/** Most severe first. */
export const SEVERITIES: readonly Severity[] = [...ALERT_BANDS, 'Unrated'];

/** Critical has no upper level, because rules can reach 16. */
export const BAND_LEVELS: Record<
  AlertBand,
  { minLevel: number; maxLevel?: number }
> = {
  Critical: { minLevel: 15 },
  High: { minLevel: 12, maxLevel: 14 },
  Medium: { minLevel: 7, maxLevel: 11 },
  Low: { minLevel: 0, maxLevel: 6 },
};

export const bandOf = (level: number): AlertBand =>
  ALERT_BANDS.find(band => level >= BAND_LEVELS[band].minLevel) ?? 'Low';
