import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import FailurePanel from '../../components/FailurePanel';
import SectionHeading from '../../components/ui/SectionHeading';
import StatePanel from '../../components/ui/StatePanel';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { Live } from '../../hooks/useLive';
import { meaningOfEmpty } from '../../rules/inboxIntake';
import type { InboxListing, InboxRefresh, InboxRow } from '../../types/inbox';
import GapNotices from './GapNotices';
import ItemRow from './ItemRow';
import RefreshNotice from './RefreshNotice';

interface InboxListProps {
  listing: InboxListing;
  reloading: boolean;
  live: Live<InboxRefresh>;
  onEndReached(): void;
}

/** A string is a heading. */
type Entry = InboxRow | string;

const EMPTY_MARKS = {
  clear: { glyph: 'check', tone: 'good' },
  incomplete: { glyph: 'inbox-outline' },
  noReviews: { glyph: 'check-all' },
} as const;

/** Holding the first row in place would put new and restored rows above it, out of sight. */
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
  live,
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
  const failsInPlace = isOpen && rows.length === 0 && live.failure;

  function standIn() {
    if (failsInPlace) {
      return <FailurePanel failure={failsInPlace} onRetry={live.refresh} />;
    }
    const settled = !live.fetching && !reloading && live.data;
    const meaning = isOpen
      ? settled && meaningOfEmpty(settled, progress)
      : 'noReviews';
    return meaning && meaning !== 'outdated' ? (
      <StatePanel
        {...EMPTY_MARKS[meaning]}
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
      refreshControl={usePullToRefresh(live)}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <>
          {!failsInPlace && <RefreshNotice live={live} />}
          {isOpen && <GapNotices progress={progress} />}
        </>
      }
      ListEmptyComponent={standIn()}
    />
  );
};

export default InboxList;
