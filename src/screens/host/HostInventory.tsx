import React, { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import QueryList from '../../components/query/QueryList';
import FactRow from '../../components/ui/FactRow';
import type { StatePanelProps } from '../../components/ui/StatePanel';
import {
  alsoOnRefresh,
  type QueryResult,
  withData,
} from '../../hooks/query/queryResult';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { addressTermOf } from '../../rules/hosts/ipKeys';
import { MANAGER_ID } from '../../rules/hosts/status';
import { useInventoryQuery } from '../../store/hostsApi';
import type { HostView } from '../../store/hostViewSlice';
import type { HostLink } from '../../types/agent';
import InventoryControls, { isList } from './InventoryControls';
import { inventoryLines, type Line } from './inventoryLines';
import InventoryRow from './InventoryRow';
import InventorySheet from './InventorySheet';
import type { AgentResult } from './useAgent';

interface HostInventoryProps {
  host: HostLink;
  agent: AgentResult;
  view: HostView;
  /** Scrolls above the inventory's own controls. */
  header: React.ReactNode;
  onShow(changes: Partial<HostView>): void;
  onRefresh(): void;
}

const NO_LINES: Line[] = [];

const renderFact = ({ item }: { item: Line }) => (
  <FactRow label={item.title} value={item.detail} />
);

const HostInventory: React.FC<HostInventoryProps> = ({
  host,
  agent,
  view: { kind, searches },
  header,
  onShow,
  onRefresh,
}) => {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Line>();
  const text = searches[kind] ?? '';
  const term = addressTermOf(text);
  // Inventory is kept by ID alone, so whatever is there now would be another host's.
  const gone = agent.data === null;
  const scan = useScreenQuery(
    useInventoryQuery({ host, kind }, { skip: gone }),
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
  const renderEntry = useCallback(
    ({ item }: { item: Line }) => (
      <InventoryRow line={item} onOpen={setOpened} />
    ),
    [],
  );

  const { refresh, failure } = alsoOnRefresh(scan, onRefresh);
  const result: QueryResult<Line[]> = agent.data
    ? {
        ...withData(scan, found),
        refresh,
        failure:
          failure?.kind === 'nodeMissing'
            ? { ...failure, node: agent.data.node }
            : failure,
      }
    : {
        data: gone ? NO_LINES : undefined,
        failure: gone ? undefined : failure ?? agent.failure,
        old: false,
        fetching: false,
        refresh,
      };

  function whyEmpty(): StatePanelProps {
    if (agent.refused) {
      return {
        glyph: 'package-variant-remove',
        title: t('host.inventoryOfNode.title'),
      };
    }
    if (gone) {
      return {
        glyph: 'package-variant-remove',
        ...t(
          host.id === MANAGER_ID
            ? 'host.inventoryOfNode'
            : 'host.inventoryGone',
          { returnObjects: true },
        ),
      };
    }
    return lines?.length
      ? { glyph: 'magnify', ...t('host.noMatch', { returnObjects: true }) }
      : {
          glyph: 'package-variant',
          ...t('host.noInventory', { returnObjects: true }),
          actions: [{ label: t('common.refresh'), onPress: refresh }],
        };
  }

  return (
    <>
      <QueryList<Line>
        result={result}
        empty={whyEmpty()}
        renderItem={isList(kind) ? renderEntry : renderFact}
        header={
          <>
            {header}
            <InventoryControls
              result={withData(result, agent.data ? scan.data : undefined)}
              kind={kind}
              text={text}
              onText={typed =>
                onShow({ searches: { ...searches, [kind]: typed } })
              }
              onKind={chosen => onShow({ kind: chosen })}
            />
          </>
        }
      />
      {opened && (
        <InventorySheet line={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
};

export default HostInventory;
