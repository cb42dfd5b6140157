import React from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/query/usePreferences';
import type { Alert } from '../../types/alert';
import { emptyPanel } from '../views/emptyPanel';
import SortButton from '../views/SortButton';
import { type ListOptions, useListView } from '../views/useListView';
import ViewList, { type Placement } from '../views/ViewList';
import AlertControls from './AlertControls';
import AlertNotices from './AlertNotices';
import AlertRow from './AlertRow';
import { useAlertPages } from './useAlertPages';

const SORTS = [
  { field: 'time', dir: 'desc' },
  { field: 'level', dir: 'desc' },
] as const;

const keyOf = ({ index, docId }: Alert) => `${index}/${docId}`;
const rowOf = ({ item }: { item: Alert }) => <AlertRow alert={item} />;

const AlertList: React.FC<ListOptions<'alerts'> & Placement> = props => {
  const { t } = useTranslation();
  const { defaultRange } = usePreferences();
  const { control, alerts, firstPage, namedPeriod } = useAlertPages(
    useListView(
      { screen: 'alerts', filters: { range: defaultRange }, sort: SORTS[0] },
      props,
    ),
  );
  const total = firstPage?.total;

  const { filters, sort } = control.view;
  const { range, minLevel, maxLevel, agentId, ruleId, text } = filters;
  const narrowed =
    minLevel ||
    maxLevel !== undefined ||
    (agentId && !control.hostFixed) ||
    ruleId ||
    text;
  const clear = () => control.replaceFilters({ range, window: namedPeriod });

  return (
    <ViewList
      placement={props}
      control={control}
      rows={alerts}
      count={
        total === undefined ? undefined : t('alerts.total', { count: total })
      }
      sortButton={
        <SortButton
          starts={SORTS}
          words={t('alerts.sort', { returnObjects: true })}
          sort={sort}
          onChange={control.sortBy}
        />
      }
      keyExtractor={keyOf}
      renderItem={rowOf}
      empty={{
        ...emptyPanel(t, 'alerts', narrowed ? clear : undefined),
        ...(text && { body: t('alerts.search.searched') }),
      }}
    >
      <AlertControls control={control} />
      <AlertNotices
        filters={filters}
        period={namedPeriod}
        firstPage={firstPage}
      />
    </ViewList>
  );
};

export default AlertList;
