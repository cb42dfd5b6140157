import type { Inventory, InventoryKind } from '../../../types/inventory';
import type { ManagerApi } from './api';
import { INVENTORY_PARTS } from './inventoryRecords';
import { ManagerRefusal } from './refusals';
import { lacksAgent, mapRows, Rows } from './rows';

const PAGE_SIZE = 4000;
const NO_DATABASE = 2007;
const TRIES = 3;

/** Undefined if a new scan came in between two pages: they are cut by offset, so rows would be missed. */
async function readScan<Kind extends InventoryKind>(
  api: ManagerApi,
  id: string,
  kind: Kind,
  signal?: AbortSignal,
): Promise<Inventory<Kind> | undefined> {
  const { select, row } = INVENTORY_PARTS[kind];
  const scan: Inventory<Kind> = { kind, items: [] };
  // A row keeps the time of the scan that last changed it. Only the OS row counts as changed at every scan.
  const timeField = kind === 'os' ? 'scannedAt' : 'changedAt';
  let total: number | undefined;

  do {
    const rows = await api.get(
      {
        path: `/syscollector/${encodeURIComponent(id)}/${kind}`,
        query: select
          ? { select, limit: PAGE_SIZE, offset: scan.items.length }
          : {},
        subject: 'inventory',
        schema: Rows,
      },
      signal,
    );
    if (lacksAgent(rows) || rows.total_affected_items === 0) {
      return { kind, items: [] };
    }
    total ??= rows.total_affected_items;
    if (
      total !== rows.total_affected_items ||
      rows.affected_items.length === 0
    ) {
      return undefined;
    }
    const found = await mapRows(rows, row, mapped => mapped, signal);
    for (const { item, time = 0 } of found) {
      scan.items.push(item);
      if (time > (scan[timeField] ?? 0)) {
        scan[timeField] = time;
      }
    }
  } while (scan.items.length < total);
  return scan;
}

export function readInventory<Kind extends InventoryKind>(
  api: ManagerApi,
  id: string,
  kind: Kind,
  signal?: AbortSignal,
): Promise<Inventory<Kind>> {
  async function readWhole() {
    for (let tries = 0; tries < TRIES; tries += 1) {
      const scan = await readScan(api, id, kind, signal);
      if (scan) {
        return scan;
      }
    }
    throw new ManagerRefusal({ kind: 'malformed' });
  }

  return api.byVersion('inventory', readWhole, signal).catch(error => {
    if (error instanceof ManagerRefusal && error.code === NO_DATABASE) {
      return { kind, items: [] };
    }
    throw error;
  });
}
