import type { TFunction } from 'i18next';
import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { FilterControl } from '../../components/hosts/HostSearch';
import Notice from '../../components/ui/Notice';
import type { HostList } from '../../hooks/useHostList';
import { findOutages } from '../../rules/outages';
import type { Outage } from '../../types/fleet';
import { formatMoment } from '../../utils/format';

function inCommon(
  t: TFunction,
  { subnet, groups, node, managerRestarted }: Outage,
) {
  const facts = [
    managerRestarted && t('hosts.outage.managerRestarted'),
    subnet && t('hosts.outage.subnet', { subnet }),
    groups.length > 0 &&
      t('hosts.outage.groups', {
        count: groups.length,
        groups: groups.join(', '),
      }),
    node && t('hosts.outage.node', { node }),
  ]
    .filter(Boolean)
    .join(', ');
  return facts
    ? t('hosts.outage.shared', { facts })
    : t('hosts.outage.nothingShared');
}

/** Says which hosts dropped together, unless the user is looking at other hosts altogether. */
const OutageNotices: React.FC<FilterControl & { list: HostList }> = ({
  list: { fleet, shown },
  filter,
  onChange,
}) => {
  const { t } = useTranslation();
  const outages = useMemo(() => (fleet ? findOutages(fleet) : []), [fleet]);
  const relevant = useMemo(
    () =>
      outages.filter(({ ids }) => shown.some(({ agent }) => ids.has(agent.id))),
    [outages, shown],
  );

  return filter.outage
    ? null
    : relevant.map(outage => (
        <Notice
          key={outage.at}
          inset
          tone="danger"
          glyph="lan-disconnect"
          title={t('hosts.outage.title', {
            count: outage.ids.size,
            time: formatMoment(outage.at),
          })}
          body={inCommon(t, outage)}
          onPress={() => onChange({ outage })}
        />
      ));
};

export default OutageNotices;
