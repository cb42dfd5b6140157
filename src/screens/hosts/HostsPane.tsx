import type { TFunction } from 'i18next';
import React, { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import FleetList from '../../components/hosts/FleetList';
import HostSearch from '../../components/hosts/HostSearch';
import { type HostList, useHostList } from '../../components/hosts/useHostList';
import Page from '../../components/ui/Page';
import { useClock } from '../../hooks/query/useClock';
import { isUnfinished } from '../../rules/hosts/merge';
import type { HostRef } from '../../types/agent';
import type { TabRootParams } from '../../types/routes';
import { formatMoment, joinFacts } from '../../utils/format';
import AppliedFilters from './AppliedFilters';
import HostListButtons from './HostListButtons';
import OutageNotices from './OutageNotices';
import StatusChips from './StatusChips';
import { type RememberedChoices, useHostChoices } from './useHostChoices';

interface HostsPaneProps {
  params: TabRootParams['Hosts'];
  remembered: RememberedChoices;
  selectedId?: string;
  onPick(host: HostRef): void;
}

function subtitleOf(t: TFunction, { fleet, result }: HostList, now: number) {
  if (!fleet || result.fetchedAt === undefined) {
    return undefined;
  }
  const { total, hosts } = fleet;
  if (total === undefined) {
    return t(result.failure ? 'common.partialList' : 'common.loading');
  }
  if (isUnfinished(fleet)) {
    return t(result.failure ? 'hosts.partial' : 'hosts.progress', {
      read: hosts.length,
      total,
    });
  }
  const time = formatMoment(result.fetchedAt, now);
  return joinFacts(
    t('hosts.count', { count: total }),
    t('views.asOf', { time }),
  );
}

const HostsPane: React.FC<HostsPaneProps> = ({
  params,
  remembered,
  selectedId,
  onPick,
}) => {
  const { t } = useTranslation();
  const { now } = useClock();
  const choices = useHostChoices(remembered, params?.preset);
  const { control, sort } = choices;
  const list = useHostList(control.filter, sort, params?.countedAt);
  const hasHosts = (list.fleet?.hosts.length ?? 0) > 0;

  const { onChange } = control;
  const rows = useMemo(
    () => (
      <FleetList
        list={list}
        selectedId={selectedId}
        onPick={onPick}
        onClear={() => onChange({})}
        header={<OutageNotices list={list} onChange={onChange} />}
      />
    ),
    [list, selectedId, onPick, onChange],
  );

  return (
    <Page
      title={t('common.tabs.Hosts')}
      subtitle={subtitleOf(t, list, now)}
      actions={<HostListButtons {...choices} list={list} />}
    >
      {hasHosts && (
        <>
          <HostSearch {...control} />
          <StatusChips {...control} counts={list.counts} />
          <AppliedFilters {...control} />
        </>
      )}
      {rows}
    </Page>
  );
};

export default memo(HostsPane);
