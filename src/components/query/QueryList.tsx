import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedResult } from '../../hooks/query/usePagedQuery';
import { space } from '../../styles/tokens';
import Spinner from '../ui/Spinner';
import StatePanel, { type StatePanelProps } from '../ui/StatePanel';
import FailureNotice from './FailureNotice';
import FailurePanel from './FailurePanel';
import { usePullToRefresh } from './usePullToRefresh';

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  result: PagedResult<Item>;
  /** What to say when the list loaded and has no rows. */
  empty: StatePanelProps;
  /** Scrolls with the rows, and shows in every state. */
  header?: React.ReactNode;
  ref?: React.Ref<FlashListRef<Item>>;
}

/** A list from a server, in each of its states: loading, empty, failed, old, partial and whole. */
function QueryList<Item>({
  result,
  empty,
  header,
  ...list
}: QueryListProps<Item>) {
  const { t } = useTranslation();
  const { data, failure, more } = result;
  const hasRows = data !== undefined && data.length > 0;

  function standIn() {
    if (failure) {
      return (
        <FailurePanel
          failure={failure}
          onRetry={more?.failed ? more.retry : result.refresh}
        />
      );
    }
    return data && !more && !result.fetching ? (
      <StatePanel {...empty} />
    ) : (
      <StatePanel title={t('common.loading')} />
    );
  }

  return (
    <FlashList
      data={data ?? NO_ROWS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(result)}
      onEndReached={more?.load}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <>
          {header}
          {hasRows && failure && !more?.failed && (
            <FailureNotice
              inset
              failure={failure}
              onRetry={result.refresh}
              shownFrom={result.fetchedAt}
            />
          )}
        </>
      }
      ListEmptyComponent={standIn()}
      ListFooterComponent={
        hasRows && more ? (
          <View style={styles.footer}>
            {failure ? (
              <FailureNotice
                inset
                partial
                failure={failure}
                onRetry={more.retry}
              />
            ) : (
              <Spinner />
            )}
          </View>
        ) : null
      }
      {...list}
    />
  );
}

const NO_ROWS: never[] = [];

const styles = StyleSheet.create({ footer: { paddingVertical: space(4) } });

export default QueryList;
