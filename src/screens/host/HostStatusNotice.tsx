import React from 'react';
import { useTranslation } from 'react-i18next';
import { AGENT_STYLES } from '../../components/hosts/AgentStatusPill';
import Notice from '../../components/ui/Notice';
import type { StatusStyle } from '../../components/ui/Pill';
import { useClock } from '../../hooks/query/useClock';
import { formatAge } from '../../localization/format';
import {
  attentionGroupOf,
  MANAGER_ID,
  silenceOf,
} from '../../rules/hosts/status';
import type { Agent } from '../../types/agent';

const STYLES = {
  ...AGENT_STYLES,
  manager: { tone: 'accent', glyph: 'shield-home-outline' },
  quiet: { tone: 'caution', glyph: 'clock-alert-outline' },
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

/** The host's status, since when it has had it, and the reason. */
const HostStatusNotice: React.FC<{ agent: Agent; old: boolean }> = ({
  agent,
  old,
}) => {
  const { now, moment } = useClock();
  const { t } = useTranslation();
  const { lastKeepAlive, disconnectedAt } = agent;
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
    lastKeepAlive && t('host.lastKeepAlive', { time: moment(lastKeepAlive) }),
    disconnectedAt && t('host.marked', { time: moment(disconnectedAt) }),
    words.note,
  ];

  return (
    <Notice
      inset
      {...STYLES[situation]}
      title={(silence !== undefined && words.since) || words.title}
      {...(old && {
        tone: 'caution',
        glyph: 'history',
        title: t('common.before', {
          time: moment(agent.readAt),
          what: words.title,
        }),
      })}
      body={sentences.filter(Boolean).join(' ')}
    />
  );
};

export default HostStatusNotice;
