import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Agent } from '../../types/agent';
import Pill, { type StatusStyle } from '../ui/Pill';

export const AGENT_STYLES: Record<Agent['status'], StatusStyle> = {
  active: { tone: 'good', glyph: 'check' },
  disconnected: { tone: 'danger', glyph: 'lan-disconnect' },
  pending: { tone: 'caution', glyph: 'timer-sand' },
  never_connected: { tone: 'muted', glyph: 'power-plug-off-outline' },
  unknown: { tone: 'muted', glyph: 'help-circle-outline' },
};

const AgentStatusPill: React.FC<Pick<Agent, 'status'>> = ({ status }) => {
  const { t } = useTranslation();

  return (
    <Pill
      {...AGENT_STYLES[status]}
      label={t(`hosts.status.${status}`)}
      testID={`status-${status}`}
    />
  );
};

export default AgentStatusPill;
