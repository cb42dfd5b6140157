import type { ListRenderItemInfo } from '@shopify/flash-list';
import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import QueryList from '../../components/query/QueryList';
import SectionHeading from '../../components/ui/SectionHeading';
import type { StatePanelProps } from '../../components/ui/StatePanel';
import { type QueryResult, withData } from '../../hooks/query/queryResult';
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
  function empty(): StatePanelProps {
    const settled = !result.fetching && !reloading && result.data;
    const checked =
      result.old || result.failure
        ? 'incomplete'
        : settled && meaningOfEmpty(settled, progress);
    const meaning = isOpen ? checked : 'noReviews';
    return meaning && meaning !== 'outdated'
      ? {
          ...EMPTY_STYLES[meaning],
          ...t(`inbox.${meaning}`, { returnObjects: true }),
        }
      : { title: t('inbox.checking') };
  }

  return (
    <QueryList
      result={withData(result, entries)}
      filteredOnDevice
      empty={empty()}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderEntry}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      header={
        <>
          <RefreshNotice result={result} />
          {isOpen && <GapNotices progress={progress} />}
        </>
      }
    />
  );
};

export default InboxList;
