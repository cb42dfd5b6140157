import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import React, { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { alsoOnRefresh, type QueryResult } from '../../hooks/query/queryResult';
import { useClock } from '../../hooks/query/useClock';
import { hidesData } from '../../rules/failures';
import { GUTTER, space } from '../../styles/tokens';
import type { ViewScreen } from '../../types/savedView';
import { joinFacts } from '../../utils/format';
import { excerpt } from '../../utils/text';
import QueryList from '../query/QueryList';
import RefreshButton from '../query/RefreshButton';
import AppText from '../ui/AppText';
import Page from '../ui/Page';
import type { StatePanelProps } from '../ui/StatePanel';
import SavedViewsButton from './SavedViewsButton';
import type { ListControl } from './useListView';

/** Whether a list has its own screen or is part of another. */
export interface Placement {
  /** Gives the list its own title bar. */
  title?: string;
  onBack?(): void;
  /** Scrolls above the controls of a list that has no title bar. */
  header?: React.ReactNode;
  /** Called when the user refreshes the list. */
  onRefresh?(): void;
}

interface ViewListProps<Screen extends ViewScreen, Item>
  extends Pick<FlashListProps<Item>, 'renderItem' | 'keyExtractor'> {
  placement: Placement;
  control: ListControl<Screen>;
  rows: QueryResult<Item[]>;
  /** How many rows there are, in words. */
  count?: string;
  empty: StatePanelProps;
  sortButton: React.ReactNode;
  /** The filters, and notices about the rows. */
  children: React.ReactNode;
}

const LONGEST_NAME_SHOWN = 20;

/** A list that has saved views. Its count and buttons go in the title bar, if it has one. */
function ViewList<Screen extends ViewScreen, Item>({
  placement: { title, onBack, header, onRefresh },
  control,
  rows,
  count,
  sortButton,
  children,
  ...listProps
}: ViewListProps<Screen, Item>) {
  const { t } = useTranslation();
  const { moment } = useClock();
  const scroller = useRef<FlashListRef<Item>>(null);
  // Inside another screen the buttons scroll with the list, so its start is already in view.
  const showStart = useCallback(() => {
    if (title) {
      scroller.current?.scrollToTop();
    }
  }, [title]);
  useEffect(showStart, [showStart, control.revision]);

  const result = alsoOnRefresh(rows, showStart, onRefresh);
  const summary = joinFacts(
    control.current && excerpt(control.current.name, LONGEST_NAME_SHOWN),
    count && rows.warnings?.some(hidesData)
      ? t('views.found', { count: rows.data?.length, found: count })
      : count ?? (rows.fetching && t('common.loading')),
    // Inside another screen, the failure's own panel can be below the fold.
    !title && !rows.data && rows.failure && t('host.listNotRead'),
    rows.fetchedAt !== undefined &&
      t('views.asOf', { time: moment(rows.fetchedAt) }),
  );
  const buttons = (
    <>
      <SavedViewsButton control={control} />
      {sortButton}
      <RefreshButton result={result} />
    </>
  );
  const list = (
    <QueryList
      {...listProps}
      ref={scroller}
      result={result}
      header={
        <>
          {header}
          {!title && (
            <View style={styles.bar}>
              <AppText kind="detail" tone="muted" style={styles.summary}>
                {summary}
              </AppText>
              {buttons}
            </View>
          )}
          {children}
        </>
      }
    />
  );

  return title ? (
    <Page title={title} onBack={onBack} subtitle={summary} actions={buttons}>
      {list}
    </Page>
  ) : (
    list
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: space(1),
  },
  summary: { flex: 1 },
});

export default ViewList;
