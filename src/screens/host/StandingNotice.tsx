import React from 'react';
import { useTranslation } from 'react-i18next';
import { AGENT_MARKS } from '../../components/AgentStatusPill';
import Notice from '../../components/ui/Notice';
import type { Mark } from '../../components/ui/Pill';
import { formatAge } from '../../localization/formatAge';
import { MANAGER_ID, silenceOf, standingOf } from '../../rules/hostStanding';
import type { Agent } from '../../types/agent';
import { formatMoment } from '../../utils/format';

const MARKS = {
  ...AGENT_MARKS,
  manager: { tone: 'accent', glyph: 'shield-home-outline' },
  quiet: { tone: 'caution', glyph: 'clock-alert-outline' },
  silent: { tone: 'danger', glyph: 'clock-alert-outline' },
  stopped: { tone: 'danger', glyph: 'power' },
  managerRestarted: { tone: 'danger', glyph: 'restart' },
  versionRefused: { tone: 'danger', glyph: 'cancel' },
  versionUnreadable: { tone: 'danger', glyph: 'cancel' },
} satisfies Record<string, Mark>;

function situationOf(agent: Agent): keyof typeof MARKS {
  if (agent.id === MANAGER_ID) {
    return 'manager';
  }
  return standingOf(agent) === 'quiet' ? 'quiet' : agent.reason ?? agent.status;
}

/** How the host stands, since when, and why. */
const StandingNotice: React.FC<{ agent: Agent }> = ({ agent }) => {
  const { t } = useTranslation();
  const { lastKeepAlive, disconnectedAt } = agent;
  const situation = situationOf(agent);
  const silence = silenceOf(agent);
  const words: { title: string; since?: string; note?: string } = t(
    `host.situation.${situation}`,
    {
      returnObjects: true,
      age: formatAge(t, silence ?? 0),
    },
  );
  const sentences = [
    lastKeepAlive &&
      t('host.lastKeepAlive', { time: formatMoment(lastKeepAlive) }),
    disconnectedAt && t('host.marked', { time: formatMoment(disconnectedAt) }),
    words.note,
  ];

  return (
    <Notice
      inset
      {...MARKS[situation]}
      title={(silence !== undefined && words.since) || words.title}
      body={sentences.filter(Boolean).join(' ')}
    />
  );
};

export default StandingNotice;
