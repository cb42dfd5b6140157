import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Paged } from '../hooks/usePaged';
import { space } from '../styles/tokens';
import FailureNotice from './FailureNotice';
import FailurePanel from './FailurePanel';
import Spinner from './ui/Spinner';
import StatePanel, { type StatePanelProps } from './ui/StatePanel';
import { usePullToRefresh } from './usePullToRefresh';

interface LiveListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  live: Paged<Item>;
  /** What to say when the list loaded and has no rows. */
  empty: StatePanelProps;
  /** Scrolls with the rows, and shows in every state. */
  header?: React.ReactNode;
  ref?: React.Ref<FlashListRef<Item>>;
}

/** A list from a server, in each of its states: loading, empty, failed, old, partial and whole. */
function LiveList<Item>({ live, empty, header, ...list }: LiveListProps<Item>) {
  const { t } = useTranslation();
  const { data, failure, more } = live;
  const hasRows = data !== undefined && data.length > 0;

  function standIn() {
    if (failure) {
      return (
        <FailurePanel
          failure={failure}
          onRetry={more?.failed ? more.retry : live.refresh}
        />
      );
    }
    return data && !more && !live.fetching ? (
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
      refreshControl={usePullToRefresh(live)}
      onEndReached={more?.load}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <>
          {header}
          {hasRows && failure && !more?.failed && (
            <FailureNotice
              inset
              failure={failure}
              onRetry={live.refresh}
              shownFrom={live.fetchedAt}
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

export default LiveList;
