import { formatISO } from 'date-fns/formatISO';
import type { TFunction } from 'i18next';
import React from 'react';
import { useTranslation } from 'react-i18next';
import GlyphButton from '../../components/ui/GlyphButton';
import { useSnack } from '../../contexts/SnackContext';
import { useCopy } from '../../hooks/useCopy';
import type { HostList } from '../../hooks/useHostList';
import { systemLabel } from '../../rules/hostSystem';
import type { Agent } from '../../types/agent';

/** Android refuses a clip that nears 1 MB, at two bytes a character. */
const MOST_COPIED = 2000;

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
  const snack = useSnack();

  function copyShown() {
    if (shown.length > MOST_COPIED) {
      snack({ text: t('hosts.copy.tooMany', { most: MOST_COPIED }) });
      return;
    }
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
