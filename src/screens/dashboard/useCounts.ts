import { useTranslation } from 'react-i18next';
import { AGENT_STYLES } from '../../components/hosts/AgentStatusPill';
import { SEVERITY_STYLES } from '../../components/SeverityPill';
import type { StatusStyle } from '../../components/ui/Pill';
import { useOpen } from '../../hooks/ui/useOpen';
import { alertFlow } from '../../rules/dashboard/health';
import { ALERT_BANDS, BAND_LEVELS, SEVERITIES } from '../../rules/severity';
import type { AgentStatus } from '../../types/agent';
import type { TimeRange, TimeWindow } from '../../types/alert';
import type { Severity } from '../../types/vulnerability';
import type { Count } from './CountCell';
import type { Tiles } from './useTiles';

const STATUSES: AgentStatus[] = [
  'active',
  'disconnected',
  'pending',
  'never_connected',
];

/** Grey is kept for numbers that are zero, unknown or old. */
const toneOf = ({ tone }: StatusStyle) => (tone === 'muted' ? 'ink' : tone);

/**
 * The tile's period, closed at the newest alert so that a list leaves out those that came after
 * the count. An alert dated well ahead tells nothing of when that was.
 */
function countedWindow(period: TimeWindow, newestAt: number): TimeWindow {
  const { from, to } = period;
  return alertFlow(to - newestAt) === 'ahead'
    ? period
    : { from, to: Math.max(to, newestAt) };
}

/** Every count on the Dashboard, with the list that it opens. */
export function useCounts(
  { agents, alerts, findings, newestAlert }: Tiles,
  range: TimeRange,
): Record<'agents' | 'alerts' | 'findings', Count[]> {
  const { t } = useTranslation();
  const open = useOpen();

  const counted =
    alerts.data && countedWindow(alerts.data.window, newestAlert.data ?? 0);

  function rated(severity: Severity, of: 'alerts' | 'findings') {
    const label = t(`common.severity.${severity}`);
    return {
      label,
      spoken: t(`dashboard.${of}.spoken`, { severity: label }),
      tone: toneOf(SEVERITY_STYLES[severity]),
    };
  }

  return {
    agents: STATUSES.map(status => ({
      label: t(`dashboard.agents.label.${status}`),
      spoken: t(`dashboard.agents.spoken.${status}`),
      tone: toneOf(AGENT_STYLES[status]),
      amount: agents.data?.[status],
      onPress: () =>
        open.tab('Hosts', { preset: { status }, countedAt: agents.fetchedAt }),
    })),
    alerts: ALERT_BANDS.map(band => ({
      ...rated(band, 'alerts'),
      amount: alerts.data?.counts[band],
      onPress: () =>
        open.tab('Alerts', {
          preset: { ...BAND_LEVELS[band], range, window: counted },
        }),
    })),
    findings: SEVERITIES.map(severity => ({
      ...rated(severity, 'findings'),
      amount: findings.data?.[severity],
      onPress: () =>
        open.tab('Vulnerabilities', {
          preset: { severity },
          countedAt: findings.fetchedAt,
        }),
    })),
  };
}
