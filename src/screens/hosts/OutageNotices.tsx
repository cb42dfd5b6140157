import type { TFunction } from 'i18next';
import React, { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AGENT_STYLES,
  QUIET_STYLE,
} from '../../components/hosts/AgentStatusPill';
import type { FilterControl } from '../../components/hosts/HostSearch';
import type { HostList } from '../../components/hosts/useHostList';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import { useClock } from '../../hooks/query/useClock';
import { passes } from '../../rules/hosts/filter';
import type { Outage, SharedTrait } from '../../types/fleet';

function inCommon(t: TFunction, { shared, hosts }: Outage) {
  const factOf = ({ kind, value }: SharedTrait) =>
    t(`hosts.outage.trait.${kind}`, { value });
  const ofAll = shared.filter(({ count }) => count === hosts.length);
  const sentences = shared
    .filter(trait => !ofAll.includes(trait))
    .map(trait =>
      t('hosts.outage.most', { amount: trait.count, facts: factOf(trait) }),
    );
  if (ofAll.length > 0) {
    sentences.unshift(
      t('hosts.outage.all', { facts: ofAll.map(factOf).join(', ') }),
    );
  }
  return sentences.join('\n') || t('hosts.outage.nothingShared');
}

function noticeFor(t: TFunction, outage: Outage, time: string) {
  const { quiet, hosts } = outage;
  const dropped = hosts.length - quiet;
  const stage = quiet === 0 ? 'dropped' : dropped === 0 ? 'quiet' : 'mixed';
  return {
    ...(stage === 'quiet' ? QUIET_STYLE : AGENT_STYLES.disconnected),
    title: t(`hosts.outage.title.${stage}`, { count: hosts.length, time }),
    body: [
      inCommon(t, outage),
      ...(stage === 'mixed'
        ? [t('hosts.outage.split', { dropped, quiet })]
        : []),
    ].join('\n'),
  };
}

/**
 * Says which hosts dropped or went quiet together, unless the user is looking at other hosts altogether.
 * Of many outages, the latest and the largest show and the rest unfold.
 */
const OutageNotices: React.FC<
  Pick<FilterControl, 'onChange'> & { list: HostList }
> = ({ list: { outages, criteria }, onChange }) => {
  const { t } = useTranslation();
  const { moment } = useClock();
  const [unfolded, setUnfolded] = useState(false);
  const relevant = useMemo(() => {
    const isShown = passes(criteria);
    return outages.filter(({ hosts }) => hosts.some(isShown));
  }, [outages, criteria]);

  const largest = Math.max(...relevant.map(({ hosts }) => hosts.length));
  const foremost = [
    relevant[0],
    relevant.find(({ hosts }) => hosts.length === largest),
  ];
  const told =
    unfolded || relevant.length <= foremost.length
      ? relevant
      : relevant.filter(outage => foremost.includes(outage));
  const count = relevant.length - told.length;

  return criteria.outage ? null : (
    <>
      {told.map(outage => (
        <Notice
          key={outage.hosts[0]?.serial}
          inset
          {...noticeFor(t, outage, moment(outage.at))}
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
