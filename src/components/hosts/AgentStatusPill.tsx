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

export const QUIET_STYLE: StatusStyle = {
  tone: 'caution',
  glyph: 'clock-alert-outline',
};

/** An `old` status is grey, because it may no longer hold. */
const AgentStatusPill: React.FC<Pick<Agent, 'status'> & { old: boolean }> = ({
  status,
  old,
}) => {
  const { t } = useTranslation();

  return (
    <Pill
      {...AGENT_STYLES[status]}
      {...(old && { tone: 'muted' })}
      label={t(`hosts.status.${status}`)}
      testID={`status-${status}`}
    />
  );
};

export default AgentStatusPill;
