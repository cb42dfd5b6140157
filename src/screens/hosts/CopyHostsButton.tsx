import { formatISO } from 'date-fns/formatISO';
import type { TFunction } from 'i18next';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { HostList } from '../../components/hosts/useHostList';
import GlyphButton from '../../components/ui/GlyphButton';
import { useClock } from '../../hooks/query/useClock';
import { useCopy } from '../../hooks/ui/useCopy';
import { systemLabel } from '../../rules/hosts/system';
import type { Agent } from '../../types/agent';
import { joinFacts } from '../../utils/format';

function keepAliveOf(
  t: TFunction,
  { lastKeepAlive, keepAliveEstimated }: Agent,
) {
  const time = lastKeepAlive ? formatISO(lastKeepAlive) : '';
  return keepAliveEstimated ? t('hosts.about', { time }) : time;
}

const lineFor = (t: TFunction, agent: Agent) =>
  [
    agent.name,
    agent.id,
    agent.ip,
    systemLabel(agent),
    agent.version,
    t(`hosts.status.${agent.status}`),
    keepAliveOf(t, agent),
    agent.reason && t(`hosts.reason.${agent.reason}`),
  ]
    .map(cell => cell?.replace(/\s+/g, ' '))
    .join('\t');

/** Copies the hosts shown, a line each, with tabs between their facts. */
const CopyHostsButton: React.FC<{ list: HostList }> = ({
  list: { fleet, shown, complete, result },
}) => {
  const { t } = useTranslation();
  const copy = useCopy();
  const { moment } = useClock();

  function copyShown() {
    const oldAt = result.old ? result.fetchedAt : undefined;
    const partial =
      fleet?.whole || fleet?.total === undefined
        ? t('common.partialList')
        : t('hosts.copy.partial', {
            read: fleet.hosts.length,
            total: fleet.total,
          });
    const lines = [
      t('hosts.copy.columns'),
      ...shown.map(({ agent }) => lineFor(t, agent)),
      ...(complete ? [] : [partial]),
      ...(oldAt ? [t('common.oldData', { time: formatISO(oldAt) })] : []),
    ];
    copy(
      lines.join('\n'),
      joinFacts(
        t('hosts.copy.done', { count: shown.length }),
        !complete && t('hosts.copy.notAll'),
        oldAt !== undefined && t('views.asOf', { time: moment(oldAt) }),
      ),
    );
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
