import { format } from 'date-fns/format';
import { noonOf } from '../../rules/time';
import type { Palette, Tone } from '../../styles/palettes';
import type { DayKey, SnapshotCount, TrendSubject } from '../../types/history';

export const TREND_SUBJECTS = ['alerts', 'vulnerabilities', 'agents'] as const;

/** The lines of each chart. */
export const SERIES: Record<TrendSubject, SnapshotCount[]> = {
  alerts: ['alertsTotal', 'alertsHigh'],
  vulnerabilities: ['vulnCritical', 'vulnHigh', 'vulnMedium', 'vulnLow'],
  agents: ['agentsActive', 'agentsDisconnected'],
};

const DASHED = '4 4';

/** Within a chart, lines differ by more than their colour. */
const LOOKS: Record<SnapshotCount, { tone: Tone; dashes?: string }> = {
  alertsTotal: { tone: 'accent' },
  alertsHigh: { tone: 'danger', dashes: DASHED },
  vulnCritical: { tone: 'danger' },
  vulnHigh: { tone: 'caution', dashes: DASHED },
  vulnMedium: { tone: 'accent', dashes: '7 4 0.1 4' },
  vulnLow: { tone: 'muted', dashes: '0.1 4' },
  agentsActive: { tone: 'good' },
  agentsDisconnected: { tone: 'danger', dashes: DASHED },
};

export const strokeOf = (count: SnapshotCount, palette: Palette) =>
  ({
    stroke: palette[LOOKS[count].tone],
    strokeDasharray: LOOKS[count].dashes,
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const);

/** `9 Dec` */
export const dayLabel = (day: DayKey): string => format(noonOf(day), 'd MMM');
