import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueryResult } from '../../hooks/query/queryResult';
import { hidesData } from '../../rules/failures';
import { space } from '../../styles/tokens';
import Spinner from '../ui/Spinner';
import StatePanel, { type StatePanelProps } from '../ui/StatePanel';
import FailureNotice from './FailureNotice';
import FailurePanel from './FailurePanel';
import OldData from './OldData';
import { usePullToRefresh } from './usePullToRefresh';
import Warnings from './Warnings';

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  result: QueryResult<readonly Item[]>;
  /** What to say when the list loaded and has no rows. */
  empty: StatePanelProps;
  /** Scrolls with the rows, and shows in every state. */
  header?: React.ReactNode;
  /**
   * The rows are chosen on the device from data that it holds. `empty` then shows whatever the
   * state of the refresh, because it is about that choice.
   */
  filteredOnDevice?: boolean;
  /** The failure stopped the list part of the way. */
  partial?: boolean;
  ref?: React.Ref<FlashListRef<Item>>;
}

const NO_ROWS: never[] = [];

/** With scroll anchoring on, rows that a refresh adds would appear above the visible area. */
const UNANCHORED = { disabled: true };

/** Every list in the app, in each of its states: loading, empty, failed, old, partial and whole. */
function QueryList<Item>({
  result,
  empty,
  header,
  filteredOnDevice,
  partial,
  ...list
}: QueryListProps<Item>) {
  const { t } = useTranslation();
  const { data, failure, more } = result;
  const hasContent =
    data !== undefined && (data.length > 0 || filteredOnDevice);

  function placeholder() {
    if (failure && !hasContent) {
      return (
        <FailurePanel
          failure={failure}
          onRetry={more?.failed ? more.retry : result.refresh}
        />
      );
    }
    if (!hasContent && (!data || more || result.fetching)) {
      return <StatePanel title={t('common.loading')} />;
    }
    return !filteredOnDevice && result.warnings?.some(hidesData) ? (
      <StatePanel
        {...empty}
        glyph="help-circle-outline"
        tone="caution"
        {...t('common.noneInPart', { returnObjects: true })}
      />
    ) : (
      <StatePanel {...empty} />
    );
  }

  return (
    <>
      <OldData bar result={result} />
      <FlashList
        data={data ?? NO_ROWS}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={UNANCHORED}
        refreshControl={usePullToRefresh(result)}
        onEndReached={more?.load}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <>
            {header}
            <Warnings inset warnings={result.warnings} />
            {hasContent && failure && !more?.failed && (
              <FailureNotice
                inset
                partial={partial}
                failure={failure}
                onRetry={result.refresh}
              />
            )}
          </>
        }
        ListEmptyComponent={placeholder()}
        ListFooterComponent={
          hasContent && more ? (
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
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: space(4) } });

export default QueryList;
