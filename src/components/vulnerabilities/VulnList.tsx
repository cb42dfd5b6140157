import React, { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { alsoOnRefresh } from '../../hooks/query/queryResult';
import { useReviewCheck, useReviewed } from '../../hooks/query/useInbox';
import { packageRefKey, packagesIn } from '../../rules/vulnerabilities';
import type { VulnGroup } from '../../types/vulnerability';
import Notice from '../ui/Notice';
import { emptyPanel } from '../views/emptyPanel';
import SortButton from '../views/SortButton';
import { type ListOptions, useListView } from '../views/useListView';
import ViewList, { type Placement } from '../views/ViewList';
import CveRow from './CveRow';
import PackageRow from './PackageRow';
import { useVulnPages } from './useVulnPages';
import VulnControls from './VulnControls';

const SORTS = [
  { field: 'severity', dir: 'desc' },
  { field: 'name', dir: 'asc' },
] as const;

const keyOf = (row: VulnGroup) =>
  row.by === 'package' ? packageRefKey(row.key) : row.cveId;

const VulnList: React.FC<ListOptions<'vulns'> & Placement> = props => {
  const { t } = useTranslation();
  const control = useListView(
    { screen: 'vulns', filters: { by: 'package' }, sort: SORTS[0] },
    props,
  );
  const pages = useVulnPages(control.view, props.countedAt);
  const check = useReviewCheck();
  const isReviewed = useReviewed();

  const { by, severity, agentId, review } = control.view.filters;
  const narrowed = severity || (agentId && !control.hostFixed) || review;
  const clear = () => control.replaceFilters({ by });
  const countOf = ({ length }: VulnGroup[]) =>
    pages.more
      ? t(`vulnerabilities.atLeast.${by}`, { amount: length })
      : t(`vulnerabilities.count.${by}`, { count: length });

  const rowOf = useCallback(
    ({ item }: { item: VulnGroup }) => {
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
      rows={alsoOnRefresh(pages, check.refresh)}
      count={pages.data && countOf(pages.data)}
      sortButton={
        <SortButton
          starts={SORTS}
          words={t('vulnerabilities.sort', { returnObjects: true })}
          sort={control.view.sort}
          onChange={control.sortBy}
        />
      }
      keyExtractor={keyOf}
      renderItem={rowOf}
      empty={emptyPanel(t, 'vulnerabilities', narrowed ? clear : undefined)}
    >
      <VulnControls control={control} />
      {check.failure && pages.data && !pages.failure && (
        <Notice
          inset
          tone="caution"
          glyph="alert-outline"
          title={t('vulnerabilities.checkFailed.title')}
          body={t('vulnerabilities.checkFailed.body')}
          actions={[{ label: t('common.retry'), onPress: check.refresh }]}
        />
      )}
    </ViewList>
  );
};

export default VulnList;
