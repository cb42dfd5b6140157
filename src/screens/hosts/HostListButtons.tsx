import React, { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HostList } from '../../components/hosts/useHostList';
import RefreshButton from '../../components/query/RefreshButton';
import GlyphButton from '../../components/ui/GlyphButton';
import { useHasIndexer } from '../../hooks/query/useHasIndexer';
import { HOST_FACETS } from '../../rules/hosts/filter';
import CopyHostsButton from './CopyHostsButton';
import HostFilterSheet from './HostFilterSheet';
import HostSortSheet from './HostSortSheet';
import { useHostChoices } from './useHostChoices';

type HostListButtonsProps = ReturnType<typeof useHostChoices> & {
  list: HostList;
};

/** The title bar's buttons and their sheets. Opening one does not redraw the list. */
const HostListButtons: React.FC<HostListButtonsProps> = ({
  list,
  control,
  sort,
  sortBy,
}) => {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'filter' | 'sort'>();
  const hasIndexer = useHasIndexer();
  const { filter } = control;
  const hasHosts = (list.fleet?.hosts.length ?? 0) > 0;
  const closeSheet = useCallback(() => setSheet(undefined), []);

  return (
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
      {sheet === 'filter' && (
        <HostFilterSheet
          {...control}
          list={list}
          hasIndexer={hasIndexer}
          onClose={closeSheet}
        />
      )}
      {sheet === 'sort' && (
        <HostSortSheet sort={sort} onChange={sortBy} onClose={closeSheet} />
      )}
    </>
  );
};

export default HostListButtons;
