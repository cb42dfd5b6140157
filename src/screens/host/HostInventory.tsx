import type { FlashListRef } from '@shopify/flash-list';
import React, { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QueryList from '../../components/query/QueryList';
import AppText from '../../components/ui/AppText';
import FactRow from '../../components/ui/FactRow';
import RowBody from '../../components/ui/RowBody';
import type { StatePanelProps } from '../../components/ui/StatePanel';
import { alsoOnRefresh, withData } from '../../hooks/query/queryResult';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { useInventoryQuery } from '../../store/hostsApi';
import type { InventoryKind } from '../../types/inventory';
import { searchTermOf } from '../../utils/text';
import InventoryControls, { isList } from './InventoryControls';
import { inventoryLines, type Line } from './inventoryLines';

interface HostInventoryProps {
  agentId: string;
  /** The host is no longer enrolled. */
  gone: boolean;
  /** Scrolls above the inventory's own controls. */
  header: React.ReactNode;
  onRefresh(): void;
}

const renderFact = ({ item }: { item: Line }) => (
  <FactRow label={item.title} value={item.detail} />
);

const renderEntry = ({
  item: { title, tag, detail, note },
}: {
  item: Line;
}) => (
  <View accessible testID="inventory-row">
    <RowBody title={title} titleLines={3} tag={tag} detail={detail}>
      {note ? (
        <AppText kind="fine" tone="muted" numberOfLines={4}>
          {note}
        </AppText>
      ) : null}
    </RowBody>
  </View>
);

const HostInventory: React.FC<HostInventoryProps> = ({
  agentId,
  gone,
  header,
  onRefresh,
}) => {
  const { t } = useTranslation();
  const [kind, setKind] = useState<InventoryKind>('os');
  const [text, setText] = useState('');
  const term = searchTermOf(text);

  const scan = useScreenQuery(
    useInventoryQuery({ id: agentId, kind }),
    'inventory',
  );
  const lines = useMemo(
    () => scan.data && inventoryLines(t, scan.data),
    [scan.data, t],
  );
  const found = useMemo(
    () => lines?.filter(line => line.searchText.includes(term)),
    [lines, term],
  );
  const result = alsoOnRefresh(scan, onRefresh);

  // A search lifts its field to the top, clear of the keyboard, and keeps it there however few rows match.
  const scroller = useRef<FlashListRef<Line>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  useOnBecomeTrue(term !== '', () =>
    scroller.current?.scrollToOffset({ offset: headerHeight, animated: true }),
  );

  function whyEmpty(): StatePanelProps {
    if (lines?.length) {
      return {
        glyph: 'magnify',
        ...t('host.noMatch', { returnObjects: true }),
      };
    }
    return gone
      ? {
          glyph: 'package-variant-remove',
          ...t('host.inventoryGone', { returnObjects: true }),
        }
      : {
          glyph: 'package-variant',
          ...t('host.noInventory', { returnObjects: true }),
          actions: [{ label: t('common.refresh'), onPress: result.refresh }],
        };
  }

  return (
    <QueryList<Line>
      ref={scroller}
      result={withData(result, found)}
      empty={whyEmpty()}
      renderItem={isList(kind) ? renderEntry : renderFact}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      contentContainerStyle={
        isList(kind) && { minHeight: headerHeight + listHeight }
      }
      header={
        <>
          <View
            onLayout={({ nativeEvent }) =>
              setHeaderHeight(nativeEvent.layout.height)
            }
          >
            {header}
          </View>
          <InventoryControls
            result={result}
            kind={kind}
            text={text}
            onText={setText}
            onKind={next => {
              setKind(next);
              setText('');
            }}
          />
        </>
      }
    />
  );
};

export default HostInventory;
