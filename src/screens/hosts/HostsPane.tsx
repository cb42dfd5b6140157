import type { TFunction } from 'i18next';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FleetList from '../../components/hosts/FleetList';
import HostSearch from '../../components/hosts/HostSearch';
import { type HostList, useHostList } from '../../components/hosts/useHostList';
import RefreshButton from '../../components/query/RefreshButton';
import GlyphButton from '../../components/ui/GlyphButton';
import Page from '../../components/ui/Page';
import { useClock } from '../../hooks/query/useClock';
import { usePreferences } from '../../hooks/query/usePreferences';
import { HOST_FACETS } from '../../rules/hosts/filter';
import { isUnfinished } from '../../rules/hosts/merge';
import type { HostRef } from '../../types/agent';
import type { TabRootParams } from '../../types/routes';
import { formatMoment, joinFacts } from '../../utils/format';
import AppliedFilters from './AppliedFilters';
import CopyHostsButton from './CopyHostsButton';
import HostFilterSheet from './HostFilterSheet';
import HostSortSheet from './HostSortSheet';
import OutageNotices from './OutageNotices';
import StatusChips from './StatusChips';
import { useHostFilter } from './useHostFilter';

interface HostsPaneProps {
  params: TabRootParams['Hosts'];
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
  selectedId,
  onPick,
}) => {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'filter' | 'sort'>();
  const { now } = useClock();
  const control = useHostFilter(params?.preset);
  const { filter } = control;
  const list = useHostList(
    filter,
    usePreferences().hostSort,
    params?.countedAt,
  );

  const hasHosts = (list.fleet?.hosts.length ?? 0) > 0;
  const closeSheet = () => setSheet(undefined);

  return (
    <Page
      title={t('common.tabs.Hosts')}
      subtitle={subtitleOf(t, list, now)}
      actions={
        <>
          <CopyHostsButton list={list} />
          <GlyphButton
            glyph="filter-variant"
            label={t('hosts.filter.title')}
            marked={
              filter.outdated ||
              filter.keepsDropping ||
              HOST_FACETS.some(facet => filter[facet])
            }
            disabled={!hasHosts}
            onPress={() => setSheet('filter')}
          />
          <GlyphButton
            glyph="sort"
            label={t('common.sort')}
            disabled={!hasHosts}
            onPress={() => setSheet('sort')}
          />
          <RefreshButton result={list.result} />
        </>
      }
    >
      {hasHosts && (
        <>
          <HostSearch {...control} />
          <StatusChips {...control} counts={list.counts} />
          <AppliedFilters {...control} />
        </>
      )}
      <FleetList
        list={list}
        selectedId={selectedId}
        onPick={onPick}
        onClear={() => control.onChange({})}
        header={<OutageNotices {...control} list={list} />}
      />
      {sheet === 'filter' && (
        <HostFilterSheet {...control} list={list} onClose={closeSheet} />
      )}
      {sheet === 'sort' && <HostSortSheet onClose={closeSheet} />}
    </Page>
  );
};

export default HostsPane;
