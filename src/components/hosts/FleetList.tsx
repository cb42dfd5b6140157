import type { FlashListRef } from '@shopify/flash-list';
import React, { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HostList } from '../../hooks/useHostList';
import type { HostRef } from '../../types/agent';
import type { Host, Standing } from '../../types/fleet';
import LiveList from '../LiveList';
import SectionHeading from '../ui/SectionHeading';
import FleetCaveats from './FleetCaveats';
import FleetProgress from './FleetProgress';
import HostRow from './HostRow';
import NoHosts from './NoHosts';

type Row = Host | Standing;

interface FleetListProps {
  list: HostList;
  selectedId?: string;
  /** Scrolls with the rows. */
  header?: React.ReactNode;
  onPick(host: HostRef): void;
  onClear(): void;
}

const typeOf = (row: Row) => typeof row;

/** The rows of a `useHostList`, in each of the fleet's states. */
const FleetList: React.FC<FleetListProps> = ({
  list,
  selectedId,
  header,
  onPick,
  onClear,
}) => {
  const { t } = useTranslation();
  const { live, fleet, rows, view, touch } = list;
  const scroller = useRef<FlashListRef<Row>>(null);

  useLayoutEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  // When rows change, FlashList holds the key of the top visible one still. These keys keep it from
  // following a host away from the top of the list, to another heading, or into another view.
  const keyOf = useCallback(
    (row: Row, place: number) => {
      const own = typeof row === 'string' ? row : row.standing + row.agent.id;
      return place === 0 ? view : own + view;
    },
    [view],
  );

  const renderRow = useCallback(
    ({ item }: { item: Row }) =>
      typeof item === 'string' ? (
        <SectionHeading title={t(`hosts.standing.${item}`)} />
      ) : (
        <HostRow
          host={item}
          selected={item.agent.id === selectedId}
          onPick={onPick}
        />
      ),
    [onPick, selectedId, t],
  );

  return (
    <View style={styles.list} {...touch}>
      <LiveList<Row>
        ref={scroller}
        testID="host-list"
        live={
          fleet
            ? { ...live, data: rows, failure: undefined }
            : { ...live, data: undefined }
        }
        empty={{ title: t('common.loading') }}
        header={
          <>
            {fleet && <FleetCaveats fleet={fleet} live={live} />}
            {header}
          </>
        }
        {...(fleet && {
          ListEmptyComponent: (
            <NoHosts fleet={fleet} live={live} onClear={onClear} />
          ),
        })}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
      />
      {fleet?.next && !live.failure && (
        <FleetProgress read={fleet.next.read} total={fleet.total} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ list: { flex: 1 } });

export default FleetList;
