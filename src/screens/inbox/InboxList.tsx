import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import FailurePanel from '../../components/query/FailurePanel';
import { usePullToRefresh } from '../../components/query/usePullToRefresh';
import SectionHeading from '../../components/ui/SectionHeading';
import StatePanel from '../../components/ui/StatePanel';
import type { QueryResult } from '../../hooks/query/useScreenQuery';
import { meaningOfEmpty } from '../../rules/inbox/intake';
import type { InboxListing, InboxRefresh, InboxRow } from '../../types/inbox';
import GapNotices from './GapNotices';
import ItemRow from './ItemRow';
import RefreshNotice from './RefreshNotice';

interface InboxListProps {
  listing: InboxListing;
  reloading: boolean;
  result: QueryResult<InboxRefresh>;
  onEndReached(): void;
}

/** A string is a heading. */
type Entry = InboxRow | string;

const EMPTY_STYLES = {
  clear: { glyph: 'check', tone: 'good' },
  incomplete: { glyph: 'inbox-outline' },
  noReviews: { glyph: 'check-all' },
} as const;

/** With scroll anchoring on, new and restored rows would appear above the visible area. */
const UNANCHORED = { disabled: true };

const keyOf = (entry: Entry) =>
  typeof entry === 'string' ? entry : entry.rowKey;

const typeOf = (entry: Entry) => typeof entry;

const renderEntry = ({ item }: ListRenderItemInfo<Entry>) =>
  typeof item === 'string' ? (
    <SectionHeading title={item} />
  ) : (
    <ItemRow row={item} />
  );

/** One segment's rows, under whatever the last refresh left to say. */
const InboxList: React.FC<InboxListProps> = ({
  listing: { state, rows, progress },
  reloading,
  result,
  onEndReached,
}) => {
  const { t } = useTranslation();
  const isOpen = state === 'open';
  const entries = useMemo(
    () =>
      rows.flatMap((row, place): Entry[] =>
        isOpen && row.kind !== rows[place - 1]?.kind
          ? [t(`inbox.section.${row.kind}`), row]
          : [row],
      ),
    [isOpen, rows, t],
  );
  const failsInPlace = isOpen && rows.length === 0 && result.failure;

  function standIn() {
    if (failsInPlace) {
      return <FailurePanel failure={failsInPlace} onRetry={result.refresh} />;
    }
    const settled = !result.fetching && !reloading && result.data;
    const meaning = isOpen
      ? settled && meaningOfEmpty(settled, progress)
      : 'noReviews';
    return meaning && meaning !== 'outdated' ? (
      <StatePanel
        {...EMPTY_STYLES[meaning]}
        title={t(`inbox.${meaning}.title`)}
        body={t(`inbox.${meaning}.body`)}
      />
    ) : (
      <StatePanel title={t('inbox.checking')} />
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderEntry}
      maintainVisibleContentPosition={UNANCHORED}
      refreshControl={usePullToRefresh(result)}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <>
          {!failsInPlace && <RefreshNotice result={result} />}
          {isOpen && <GapNotices progress={progress} />}
        </>
      }
      ListEmptyComponent={standIn()}
    />
  );
};

export default InboxList;
