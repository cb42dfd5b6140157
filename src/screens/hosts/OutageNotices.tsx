import type { TFunction } from 'i18next';
import React, { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FilterControl } from '../../components/hosts/HostSearch';
import type { HostList } from '../../components/hosts/useHostList';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import { useClock } from '../../hooks/query/useClock';
import { findOutages } from '../../rules/hosts/outages';
import type { Outage } from '../../types/fleet';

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

/**
 * Says which hosts dropped together, unless the user is looking at other hosts altogether.
 * Of many sets, the latest and the largest show and the rest unfold.
 */
const OutageNotices: React.FC<FilterControl & { list: HostList }> = ({
  list: { fleet, shown },
  filter,
  onChange,
}) => {
  const { t } = useTranslation();
  const { moment } = useClock();
  const [unfolded, setUnfolded] = useState(false);
  const outages = useMemo(() => (fleet ? findOutages(fleet) : []), [fleet]);
  const relevant = useMemo(
    () =>
      outages.filter(({ ids }) => shown.some(({ agent }) => ids.has(agent.id))),
    [outages, shown],
  );

  const largest = Math.max(...relevant.map(({ ids }) => ids.size));
  const foremost = [
    relevant[0],
    relevant.find(({ ids }) => ids.size === largest),
  ];
  const told =
    unfolded || relevant.length <= foremost.length
      ? relevant
      : relevant.filter(outage => foremost.includes(outage));
  const count = relevant.length - told.length;

  return filter.outage ? null : (
    <>
      {told.map(outage => (
        <Notice
          key={outage.at}
          inset
          tone="danger"
          glyph="lan-disconnect"
          title={t('hosts.outage.title', {
            count: outage.ids.size,
            time: moment(outage.at),
          })}
          body={inCommon(t, outage)}
          onPress={() => onChange({ outage })}
        />
      ))}
      {count > 0 && (
        <Button
          look="bare"
          glyph="chevron-down"
          label={t('hosts.outage.more', { count })}
          onPress={() => setUnfolded(true)}
        />
      )}
      {unfolded && relevant.length > foremost.length && (
        <Button
          look="bare"
          glyph="chevron-up"
          label={t('hosts.outage.fewer')}
          onPress={() => setUnfolded(false)}
        />
      )}
    </>
  );
};

export default OutageNotices;
