import React, { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { alsoOnRefresh } from '../../hooks/query/queryResult';
import { usePackageRefresh, useReviewed } from '../../hooks/query/useInbox';
import { packagesIn, vulnRowKey } from '../../rules/vulnerabilities';
import { joinFacts } from '../../utils/format';
import Notice from '../ui/Notice';
import { emptyPanel } from '../views/emptyPanel';
import SortButton from '../views/SortButton';
import { type ListOptions, useListView } from '../views/useListView';
import ViewList, { type Placement } from '../views/ViewList';
import CveRow from './CveRow';
import PackageRow from './PackageRow';
import { useVulnPages, USUAL_VULN_VIEW, type VulnRow } from './useVulnPages';
import VulnControls from './VulnControls';

const SORTS = [USUAL_VULN_VIEW.sort, { field: 'name', dir: 'asc' }] as const;

const VulnList: React.FC<ListOptions<'vulns'> & Placement> = props => {
  const { t } = useTranslation();
  const control = useListView(USUAL_VULN_VIEW, props);
  const { rows, firstPage } = useVulnPages(control.view, props.countedAt);
  const check = usePackageRefresh(rows.fetchedAt);
  const isReviewed = useReviewed();

  const { by, severity, agentId, review, text } = control.view.filters;
  const narrowed =
    severity || (agentId && !control.hostFixed) || review || text;
  const clear = () => control.replaceFilters({ by });
  const countOf = ({ length }: VulnRow[]) =>
    joinFacts(
      rows.more
        ? t(`vulnerabilities.atLeast.${by}`, { amount: length })
        : t(`vulnerabilities.count.${by}`, { count: length }),
      !!firstPage?.findings &&
        t('vulnerabilities.count.finding', { count: firstPage.findings }),
    );

  const rowOf = useCallback(
    ({ item }: { item: VulnRow }) => {
      const reviewed = isReviewed?.(packagesIn(item));
      return item.by === 'package' ? (
        <PackageRow group={item.key} tally={item} reviewed={reviewed} />
      ) : (
        <CveRow cve={item} reviewed={reviewed} />
      );
    },
    [isReviewed],
  );

  return (
    <ViewList
      placement={props}
      control={control}
      rows={alsoOnRefresh(rows, check.refresh)}
      count={firstPage && rows.data && countOf(rows.data)}
      sortButton={
        <SortButton
          starts={SORTS}
          words={t('vulnerabilities.sort', { returnObjects: true })}
          sort={control.view.sort}
          onChange={control.sortBy}
        />
      }
      keyExtractor={vulnRowKey}
      renderItem={rowOf}
      empty={emptyPanel(t, 'vulnerabilities', narrowed ? clear : undefined)}
    >
      <VulnControls control={control} />
      {firstPage?.wholeValuesOnly && (
        <Notice
          inset
          tone="caution"
          glyph="text-search"
          title={t('alerts.narrowed.title')}
          body={t('vulnerabilities.search.wholeOnly')}
        />
      )}
      {check.failure && firstPage && !rows.failure && (
        <Notice
          inset
          tone="caution"
          glyph="alert-outline"
          {...t('vulnerabilities.checkFailed', { returnObjects: true })}
          actions={[{ label: t('common.retry'), onPress: check.refresh }]}
        />
      )}
    </ViewList>
  );
};

export default VulnList;
