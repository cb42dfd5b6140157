import { generationOf } from '../../rules/versions';
import type { HostLink } from '../../types/agent';
import type { Inventory, InventoryKind } from '../../types/inventory';
import { withAssumption } from '../../utils/async';
import { FailureError, failureOf } from '../../utils/failure';
import type { ClientHolder } from './clients';

/** One part of a host's inventory, from whichever server holds it: the manager on Wazuh 4, the indexer on 5. */
export async function readHostInventory<Kind extends InventoryKind>(
  clients: ClientHolder,
  host: HostLink,
  kind: Kind,
  signal?: AbortSignal,
): Promise<Inventory<Kind>> {
  const { id } = host;
  const checkedGeneration = () =>
    clients
      .withManager((manager, inner) => manager.version(inner), signal)
      .then(generationOf);

  async function fromIndexer() {
    const inventory = await clients
      .withIndexer(
        (indexer, inner) => indexer.inventory(host, kind, inner),
        signal,
      )
      .catch(error => {
        throw failureOf(error).kind === 'noIndexer'
          ? new FailureError({ kind: 'inventoryNeedsIndexer' })
          : error;
      });
    const unscanned =
      inventory.items.length === 0 &&
      (await clients.withManager(
        (manager, inner) => manager.unscannedAgents(id, inner),
        signal,
      ));
    if (unscanned) {
      throw new FailureError({ kind: 'unscannedAgents', count: 1 });
    }
    return inventory;
  }

  const remembered = clients.version.current();
  const assumed = remembered
    ? generationOf(remembered)
    : await checkedGeneration();
  return withAssumption(
    assumed,
    () => checkedGeneration().catch(() => assumed),
    generation =>
      generation === 5
        ? fromIndexer()
        : clients.withManager(
            (manager, inner) => manager.inventory(id, kind, inner),
            signal,
          ),
  );
}
