import { useTranslation } from 'react-i18next';
import {
  AGENT_STYLES,
  QUIET_STYLE,
} from '../../components/hosts/AgentStatusPill';
import { SEVERITY_STYLES } from '../../components/SeverityPill';
import type { StatusStyle } from '../../components/ui/Pill';
import { useCapabilities } from '../../hooks/query/useApp';
import { useOpen } from '../../hooks/ui/useOpen';
import { SEVERITIES } from '../../rules/severity';
import type { AgentStatus } from '../../types/agent';
import type { AlertBand, TimeRange } from '../../types/alert';
import type { StatusChoice } from '../../types/fleet';
import type { Severity } from '../../types/vulnerability';
import type { Count } from './CountCell';
import type { Tiles } from './useTiles';

const STATUSES: AgentStatus[] = [
  'active',
  'disconnected',
  'pending',
  'never_connected',
];

const SILENT = [
  ['dropped', AGENT_STYLES.disconnected],
  ['quiet', QUIET_STYLE],
] as const;

/** Grey is kept for numbers that are zero, unknown or old. */
const toneOf = ({ tone }: StatusStyle) => (tone === 'muted' ? 'ink' : tone);

/** Every count on the Dashboard, with the list that it opens. */
export function useCounts(
  { agents, alerts, vulnerabilities }: Tiles,
  range: TimeRange,
): Record<'agents' | 'alerts' | 'vulnerabilities', Count[]> {
  const { t } = useTranslation();
  const open = useOpen();
  const { bands } = useCapabilities();

  function rated(
    severity: Severity | AlertBand,
    of: 'alerts' | 'vulnerabilities',
  ) {
    const label = t(`common.severity.${severity}`);
    return {
      label,
      spoken: t(`dashboard.${of}.spoken`, { severity: label }),
      tone: toneOf(SEVERITY_STYLES[severity]),
    };
  }

  const { silent } = agents;
  const ofHosts = (status: StatusChoice, countedAt?: number) => ({
    label: t(`dashboard.agents.label.${status}`),
    spoken: t(`dashboard.agents.spoken.${status}`),
    onPress: () => open.tab('Hosts', { preset: { status }, countedAt }),
  });

  return {
    agents: [
      ...STATUSES.map(status => ({
        ...ofHosts(status, agents.fetchedAt),
        tone: toneOf(AGENT_STYLES[status]),
        amount: agents.data?.[status],
      })),
      ...SILENT.map(([status, { tone }]) => ({
        ...ofHosts(status, silent.fetchedAt),
        tone,
        // The tile's own time would make a count that failed to refresh look current.
        amount:
          silent.failure && !agents.old ? undefined : silent.data?.[status],
        secondary: silent,
      })),
    ],
    alerts: (alerts.data?.bands ?? bands).map(
      ({ band, minLevel, maxLevel }) => ({
        ...rated(band, 'alerts'),
        amount: alerts.data?.bands.find(each => each.band === band)?.count,
        onPress: () =>
          open.tab('Alerts', {
            preset: { minLevel, maxLevel, range, window: alerts.data?.window },
          }),
      }),
    ),
    vulnerabilities: SEVERITIES.map(severity => ({
      ...rated(severity, 'vulnerabilities'),
      amount: vulnerabilities.data?.[severity],
      onPress: () =>
        open.tab('Vulnerabilities', {
          preset: { severity },
          countedAt: vulnerabilities.fetchedAt,
        }),
    })),
  };
}
