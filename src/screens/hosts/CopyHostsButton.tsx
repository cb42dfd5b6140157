import { formatISO } from 'date-fns/formatISO';
import type { TFunction } from 'i18next';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { HostList } from '../../components/hosts/useHostList';
import GlyphButton from '../../components/ui/GlyphButton';
import { useCopy } from '../../hooks/ui/useCopy';
import { systemLabel } from '../../rules/hosts/system';
import type { Agent } from '../../types/agent';

const lineFor = (t: TFunction, agent: Agent) =>
  [
    agent.name,
    agent.id,
    agent.ip,
    systemLabel(agent),
    agent.version,
    t(`hosts.status.${agent.status}`),
    agent.lastKeepAlive ? formatISO(agent.lastKeepAlive) : '',
    agent.reason && t(`hosts.reason.${agent.reason}`),
  ]
    .map(cell => cell?.replace(/\s+/g, ' '))
    .join('\t');

/** Copies the hosts shown, a line each, with tabs between their facts. */
const CopyHostsButton: React.FC<{ list: HostList }> = ({
  list: { fleet, shown },
}) => {
  const { t } = useTranslation();
  const copy = useCopy();

  function copyShown() {
    const lines = [
      t('hosts.copy.columns'),
      ...shown.map(({ agent }) => lineFor(t, agent)),
      ...(fleet?.whole ? [] : [t('common.partialList')]),
    ];
    copy(lines.join('\n'), t('hosts.copy.done', { count: shown.length }));
  }

  return (
    <GlyphButton
      glyph="content-copy"
      label={t('hosts.copy.label')}
      disabled={shown.length === 0}
      onPress={copyShown}
    />
  );
};

export default CopyHostsButton;
