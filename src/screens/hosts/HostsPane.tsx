import type { TFunction } from 'i18next';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FleetList from '../../components/hosts/FleetList';
import HostSearch from '../../components/hosts/HostSearch';
import RefreshButton from '../../components/RefreshButton';
import GlyphButton from '../../components/ui/GlyphButton';
import Page from '../../components/ui/Page';
import { useCatchUp } from '../../hooks/useCatchUp';
import { useHostList, type HostList } from '../../hooks/useHostList';
import { usePreferences } from '../../hooks/usePreferences';
import { HOST_FACETS } from '../../rules/hostFilter';
import type { HostRef } from '../../types/agent';
import type { HostFilter } from '../../types/fleet';
import type { HomeParams } from '../../types/routes';
import { dotted, formatMoment } from '../../utils/format';
import AppliedFilters from './AppliedFilters';
import CopyHostsButton from './CopyHostsButton';
import HostFilterSheet from './HostFilterSheet';
import HostSortSheet from './HostSortSheet';
import OutageNotices from './OutageNotices';
import StatusChips from './StatusChips';

interface HostsPaneProps {
  params: HomeParams['Hosts'];
  selectedId?: string;
  onPick(host: HostRef): void;
}

function subtitleOf(t: TFunction, { fleet, live }: HostList) {
  if (!fleet) {
    return undefined;
  }
  const { total, next, fetchedAt } = fleet;
  if (next) {
    return t(live.failure ? 'hosts.partial' : 'hosts.progress', {
      read: next.read,
      total,
    });
  }
  const time = formatMoment(fetchedAt);
  return live.failure
    ? t('hosts.old', { time })
    : dotted(t('hosts.count', { count: total }), t('hosts.asOf', { time }));
}

const HostsPane: React.FC<HostsPaneProps> = ({
  params,
  selectedId,
  onPick,
}) => {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'filter' | 'sort'>();
  const [filter, setFilter] = useState<HostFilter>({ ...params?.preset });
  const list = useHostList(filter, usePreferences().hostSort);
  useCatchUp(list.live, params?.countedAt);

  // Each arrival brings a new object, even when it asks for the same preset as the last.
  const [arrived, setArrived] = useState(params);
  if (params && params !== arrived) {
    setArrived(params);
    setFilter(params.preset);
  }

  const control = { filter, onChange: setFilter };
  const hasHosts = (list.fleet?.hosts.length ?? 0) > 0;
  const closeSheet = () => setSheet(undefined);

  return (
    <Page
      title={t('common.tabs.Hosts')}
      subtitle={subtitleOf(t, list)}
      actions={
        <>
          <CopyHostsButton list={list} />
          <GlyphButton
            glyph="filter-variant"
            label={t('hosts.filter.title')}
            marked={filter.outdated || HOST_FACETS.some(facet => filter[facet])}
            disabled={!hasHosts}
            onPress={() => setSheet('filter')}
          />
          <GlyphButton
            glyph="sort"
            label={t('common.sort')}
            disabled={!hasHosts}
            onPress={() => setSheet('sort')}
          />
          <RefreshButton live={list.live} />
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
        onClear={() => setFilter({})}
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
