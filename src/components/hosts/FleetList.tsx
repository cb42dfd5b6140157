import type { FlashListRef } from '@shopify/flash-list';
import React, { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { withData } from '../../hooks/query/queryResult';
import { isUnfinished } from '../../rules/hosts/merge';
import type { HostHeading } from '../../rules/hosts/order';
import type { HostRef } from '../../types/agent';
import type { Host } from '../../types/fleet';
import QueryList from '../query/QueryList';
import SectionHeading from '../ui/SectionHeading';
import FleetProgress from './FleetProgress';
import FleetWarnings from './FleetWarnings';
import HostRow from './HostRow';
import { noHostsPanel } from './noHostsPanel';
import type { HostList } from './useHostList';
import { useRowsInSteps } from './useRowsInSteps';

type Row = Host | HostHeading;

interface FleetListProps {
  list: HostList;
  selectedId?: string;
  /** Scrolls with the rows. */
  header?: React.ReactNode;
  onPick(host: HostRef): void;
  onClear(): void;
}

/** Pages arrive while the user scrolls, and must not move the rows in view. */
const ANCHORED = { disabled: false };

/** FlashList's own distance on phones. Its default in a browser is twice that. */
const DRAW_DISTANCE = 250;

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
  const { result, fleet, touch, dropsOf } = list;
  const scroller = useRef<FlashListRef<Row>>(null);
  const isScrolled = useCallback(
    () =>
      (scroller.current?.getAbsoluteLastScrollOffset() ?? 0) > DRAW_DISTANCE,
    [],
  );
  const { rows, revision, revisionAt } = useRowsInSteps(
    list.rows,
    list.view,
    isScrolled,
  );

  useLayoutEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [revision]);

  // FlashList keeps the top visible row in place by its key. Including the heading and the view in the key
  // stops it from scrolling after a host that moves.
  const keyOf = useCallback(
    (row: Row, place: number) => {
      const own = typeof row === 'string' ? row : row.attention + row.agent.id;
      return `${revisionAt(place)} ${place === 0 ? '' : own}`;
    },
    [revisionAt],
  );

  const renderRow = useCallback(
    ({ item }: { item: Row }) =>
      typeof item === 'string' ? (
        <SectionHeading title={t(`hosts.attention.${item}`)} />
      ) : (
        <HostRow
          host={item}
          old={result.old}
          drops={dropsOf?.(item)}
          selected={item.agent.id === selectedId}
          onPick={onPick}
        />
      ),
    [dropsOf, onPick, result.old, selectedId, t],
  );

  return (
    <View style={styles.list} {...touch}>
      <QueryList<Row>
        ref={scroller}
        testID="host-list"
        result={withData(result, rows)}
        filteredOnDevice
        partial={isUnfinished(fleet)}
        empty={noHostsPanel(t, list, onClear)}
        maintainVisibleContentPosition={ANCHORED}
        header={
          <>
            {fleet && <FleetWarnings fleet={fleet} />}
            {header}
          </>
        }
        keyExtractor={keyOf}
        getItemType={typeOf}
        drawDistance={DRAW_DISTANCE}
        renderItem={renderRow}
      />
      {isUnfinished(fleet) && fleet?.total !== undefined && !result.failure && (
        <FleetProgress read={fleet.hosts.length} total={fleet.total} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ list: { flex: 1 } });

export default FleetList;
