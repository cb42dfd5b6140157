import type { ListRenderItemInfo } from '@shopify/flash-list';
import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import QueryList from '../../components/query/QueryList';
import SectionHeading from '../../components/ui/SectionHeading';
import { type QueryResult, withData } from '../../hooks/query/queryResult';
import type { InboxRow } from '../../types/inbox';
import ItemRow from './ItemRow';

interface InboxListProps
  extends Pick<
    React.ComponentProps<typeof QueryList>,
    'empty' | 'header' | 'onEndReached'
  > {
  result: QueryResult<InboxRow[]>;
  /** Puts a heading above the alerts and above the packages. */
  headed?: boolean;
}

/** A string is a heading. */
type Entry = InboxRow | string;

const keyOf = (entry: Entry) =>
  typeof entry === 'string' ? entry : `${entry.kind} ${entry.refKey}`;

const typeOf = (entry: Entry) => typeof entry;

const renderEntry = ({ item }: ListRenderItemInfo<Entry>) =>
  typeof item === 'string' ? (
    <SectionHeading title={item} />
  ) : (
    <ItemRow row={item} />
  );

const InboxList: React.FC<InboxListProps> = ({ result, headed, ...list }) => {
  const { t } = useTranslation();
  const rows = result.data;
  const entries = useMemo(
    () =>
      rows?.flatMap((row, place): Entry[] =>
        headed && row.kind !== rows[place - 1]?.kind
          ? [t(`inbox.section.${row.kind}`), row]
          : [row],
      ),
    [headed, rows, t],
  );

  return (
    <QueryList
      {...list}
      result={withData(result, entries)}
      filteredOnDevice
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderEntry}
      onEndReachedThreshold={2}
    />
  );
};

export default InboxList;
