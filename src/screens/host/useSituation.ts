import { useTranslation } from 'react-i18next';
import {
  AGENT_STYLES,
  QUIET_STYLE,
} from '../../components/hosts/AgentStatusPill';
import type { StatusStyle } from '../../components/ui/Pill';
import { useClock } from '../../hooks/query/useClock';
import { formatAge } from '../../localization/format';
import {
  attentionGroupOf,
  MANAGER_ID,
  silenceOf,
} from '../../rules/hosts/status';
import type { Agent } from '../../types/agent';
import type { AgentResult } from './useAgent';

const STYLES = {
  ...AGENT_STYLES,
  manager: { tone: 'accent', glyph: 'shield-home-outline' },
  quiet: QUIET_STYLE,
  silent: { tone: 'danger', glyph: 'clock-alert-outline' },
  stopped: { tone: 'danger', glyph: 'power' },
  managerRestarted: { tone: 'danger', glyph: 'restart' },
  versionRefused: { tone: 'danger', glyph: 'cancel' },
  versionUnreadable: { tone: 'danger', glyph: 'cancel' },
} satisfies Record<string, StatusStyle>;

function situationOf(agent: Agent): keyof typeof STYLES {
  if (agent.id === MANAGER_ID) {
    return 'manager';
  }
  return attentionGroupOf(agent) === 'quiet'
    ? 'quiet'
    : agent.reason ?? agent.status;
}

/** The host's status, since when it has had it, and the reason. Absent until that is known. */
export function useSituation({
  data: agent,
  old,
  successor,
  refused,
}: AgentResult): (StatusStyle & { title: string; body: string }) | undefined {
  const { now, moment } = useClock();
  const { t } = useTranslation();

  if (successor?.id === MANAGER_ID) {
    return {
      ...STYLES.manager,
      title: t('host.otherNode.title'),
      body: t('host.otherNode.body', successor),
    };
  }
  if (refused) {
    return {
      tone: 'caution',
      glyph: 'server-off',
      ...t('host.outOfReach', { returnObjects: true }),
    };
  }
  if (agent === null) {
    return {
      tone: 'caution',
      glyph: 'server-off',
      title: t('host.gone.title'),
      body: successor
        ? t('host.gone.replaced', successor)
        : t('host.gone.body'),
    };
  }
  if (!agent) {
    return undefined;
  }

  const { lastKeepAlive, keepAliveEstimated, disconnectedAt } = agent;
  const situation = situationOf(agent);
  const silence = silenceOf(agent, now);
  const words: { title: string; since?: string; note?: string } = t(
    `host.situation.${situation}`,
    {
      returnObjects: true,
      age: formatAge(t, silence ?? 0),
    },
  );
  const sentences = [
    lastKeepAlive &&
      t(keepAliveEstimated ? 'host.lastKeepAliveAbout' : 'host.lastKeepAlive', {
        time: moment(lastKeepAlive),
      }),
    disconnectedAt && t('host.marked', { time: moment(disconnectedAt) }),
    words.note,
  ];
  const body = sentences.filter(Boolean).join(' ');
  return old
    ? {
        tone: 'caution',
        glyph: 'history',
        title: t('common.before', {
          time: moment(agent.readAt),
          what: words.title,
        }),
        body,
      }
    : {
        ...STYLES[situation],
        title: (silence !== undefined && words.since) || words.title,
        body,
      };
}
