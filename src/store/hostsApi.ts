import { readHostInventory } from '../services/wazuh/inventory';
import { readFleet } from '../services/workflows/fleet';
import type { AgentDetail } from '../types/agent';
import type { Inventory, InventoryKind } from '../types/inventory';
import { fleetGrew, type HeldFleet } from './fleetSlice';
import { fromWorkflow } from './fromWorkflow';
import { fromManager, remoteApi } from './remoteApi';

export const { useFleetReadQuery, useAgentQuery, useInventoryQuery } =
  remoteApi.injectEndpoints({
    endpoints: build => ({
      /** A query has no data until it ends, so the hosts go to `fleetSlice` as they arrive. */
      fleetRead: build.query<null, void>({
        queryFn: (_, api) =>
          fromManager<void, null>(async (manager, __, signal) => {
            const { fleet } = api.getState() as { fleet: HeldFleet };
            await readFleet(
              manager,
              {
                resume: fleet.unfinished,
                onProgress: grown => api.dispatch(fleetGrew(grown)),
              },
              signal,
            );
            return null;
          })(undefined, api),
        // The read goes on when the host picker that began it closes.
        keepUnusedDataFor: Infinity,
      }),
      agent: build.query<AgentDetail | null, string>({
        queryFn: fromManager((manager, id, signal) =>
          manager.agent(id, signal),
        ),
      }),
      inventory: build.query<Inventory, { id: string; kind: InventoryKind }>({
        // Frozen and unshared, so that neither Immer nor RTK Query walks thousands of rows.
        queryFn: fromWorkflow(async ({ clients }, { id, kind }, signal) =>
          Object.freeze(await readHostInventory(clients, id, kind, signal)),
        ),
        structuralSharing: false,
        // Going back and forth between a host's lists should not spend the request budget.
        keepUnusedDataFor: 60,
      }),
    }),
  });
