import React, { useCallback, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreDispatch, useStoreState } from '../../hooks/query/useApp';
import { usePreferences } from '../../hooks/query/usePreferences';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { pivotFilters } from '../../localization/describeView';
import { listsChanged } from '../../store/listsSlice';
import type { Alert, TimeRange } from '../../types/alert';
import type { ListView } from '../../types/savedView';
import { emptyPanel } from '../views/emptyPanel';
import SortButton from '../views/SortButton';
import { type ListOptions, useListView } from '../views/useListView';
import ViewList, { type Placement } from '../views/ViewList';
import AlertControls from './AlertControls';
import AlertNotices from './AlertNotices';
import AlertRow from './AlertRow';
import { useAlertPages } from './useAlertPages';

export const usualAlertView = (range: TimeRange): ListView<'alerts'> => ({
  screen: 'alerts',
  filters: { range },
  sort: SORTS[0],
});

const SORTS = [
  { field: 'time', dir: 'desc' },
  { field: 'level', dir: 'desc' },
] as const;

const keyOf = ({ index, docId }: Alert) => `${index}/${docId}`;

const AlertList: React.FC<ListOptions<'alerts'> & Placement> = props => {
  const { t } = useTranslation();
  const { defaultRange } = usePreferences();
  const { control, alerts, firstPage, namedPeriod } = useAlertPages(
    useListView(usualAlertView(defaultRange), props),
  );
  const total = firstPage?.total;

  const { filters, sort } = control.view;
  const { range, minLevel, maxLevel, agentId, ruleId, text } = filters;
  const narrowed =
    minLevel ||
    maxLevel !== undefined ||
    (agentId && !control.hostFixed) ||
    ruleId ||
    pivotFilters(t, filters).length > 0 ||
    text;
  const clear = () => control.replaceFilters({ range, window: namedPeriod });

  const listId = useId();
  const dispatch = useStoreDispatch();
  const ruleToHide = useStoreState(({ lists }) =>
    lists.ruleToHide?.listId === listId ? lists.ruleToHide.ruleId : '',
  );
  useOnBecomeTrue(ruleToHide !== '', () => {
    dispatch(listsChanged({ ruleToHide: undefined }));
    control.filter({
      hiddenRules: Array.from(
        new Set([...(filters.hiddenRules ?? []), ruleToHide]),
      ),
      ruleId: ruleId === ruleToHide ? undefined : ruleId,
    });
  });
  const rowOf = useCallback(
    ({ item }: { item: Alert }) => <AlertRow alert={item} listId={listId} />,
    [listId],
  );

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
