import type { AppState } from './createStore';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { windowEndingAt } from '../rules/time';
import { readHostInventory } from '../services/wazuh/inventory';
import {
  type FleetRead,
  isStaleFleet,
  needsFullRead,
  readFirstScreen,
  readFleet,
  rereadFleet,
} from '../services/workflows/fleet';
import type { AgentDetail, HostLink, HostRef } from '../types/agent';
import type {
  ConnectionRecords,
  DropCounts,
  HistoryRange,
  OtherEnrolment,
} from '../types/hostHistory';
import type { Inventory, InventoryKind } from '../types/inventory';
import type { ManagerClient } from '../types/managerClient';
import type { AppStore } from './createStore';
import { fleetChanged, type HeldFleet, selectFleet } from './fleetSlice';
import { fromWorkflow } from './fromWorkflow';
import { fromIndexer, fromManager, remoteApi } from './remoteApi';

/** A query has no data until it ends, so the hosts go to `fleetSlice` as they arrive. */
const heldIn = ({ getState, dispatch }: BaseQueryApi): FleetRead['held'] => ({
  current: () => selectFleet(getState() as { fleet: HeldFleet }),
  set: fleet => dispatch(fleetChanged(fleet)),
});

const fleetEndpoint = (
  read: (
    manager: ManagerClient,
    options: FleetRead,
    signal: AbortSignal,
    api: BaseQueryApi,
  ) => Promise<void>,
) => ({
  queryFn: (_: void, api: BaseQueryApi) =>
    fromManager<void, null>(async (manager, __, signal) => {
      await read(manager, { held: heldIn(api) }, signal, api);
      return null;
    })(undefined, api),
  // The read goes on when whatever began it has closed.
  keepUnusedDataFor: Infinity,
});

const background = remoteApi.injectEndpoints({
  endpoints: build => ({
    fleetFirstScreen: build.query<null, void>(fleetEndpoint(readFirstScreen)),
    fleetReread: build.query<null, void>(fleetEndpoint(rereadFleet)),
  }),
});

const startInBackground = (name: keyof typeof background.endpoints) =>
  background.endpoints[name].initiate(undefined, {
    subscribe: false,
    forceRefetch: true,
  });

const runningInBackground = (name: keyof typeof background.endpoints) =>
  background.util.getRunningQueryThunk(name, undefined);

/** Going back and forth between hosts and their lists should not spend the request budget. */
const KEPT_SECONDS = 60;

const hostsApi = remoteApi.injectEndpoints({
  endpoints: build => ({
    fleetRead: build.query<null, void>(
      fleetEndpoint(async (manager, options, signal, { dispatch }) => {
        // One read at a time, so that an older reply never replaces a newer one. A full read resumes afterwards.
        const reread = dispatch(runningInBackground('fleetReread'));
        reread?.abort();
        await Promise.all([
          reread,
          dispatch(runningInBackground('fleetFirstScreen')),
        ]);
        if (needsFullRead(await readFleet(manager, options, signal))) {
          dispatch(startInBackground('fleetReread'));
        }
      }),
    ),

    agent: build.query<AgentDetail | null, string>({
      queryFn: fromManager((manager, id, signal) => manager.agent(id, signal)),
    }),

    inventory: build.query<Inventory, { host: HostLink; kind: InventoryKind }>({
      // Frozen and unshared, so that neither Immer nor RTK Query walks thousands of rows.
      queryFn: fromWorkflow(async ({ clients }, { host, kind }, signal) =>
        Object.freeze(await readHostInventory(clients, host, kind, signal)),
      ),
      structuralSharing: false,
      keepUnusedDataFor: KEPT_SECONDS,
    }),

    connectionRecords: build.query<
      ConnectionRecords,
      { host: HostRef; range: HistoryRange }
    >({
      queryFn: fromIndexer(async (indexer, { host, range }, signal, clock) =>
        Object.freeze(
          await indexer.connectionRecords(
            host,
            windowEndingAt(clock.now(), range),
            signal,
          ),
        ),
      ),
      structuralSharing: false,
      keepUnusedDataFor: KEPT_SECONDS,
    }),

    dropCounts: build.query<DropCounts, void>({
      queryFn: fromIndexer(async (indexer, _, signal, clock) =>
        Object.freeze(
          await indexer.dropCounts(windowEndingAt(clock.now(), '7d'), signal),
        ),
      ),
      structuralSharing: false,
      keepUnusedDataFor: KEPT_SECONDS,
    }),

    otherEnrolments: build.query<OtherEnrolment[], HostRef>({
      queryFn: fromIndexer((indexer, host, signal, clock) =>
        indexer.otherEnrolments(
          host,
          windowEndingAt(clock.now(), '30d'),
          signal,
        ),
      ),
      keepUnusedDataFor: KEPT_SECONDS,
    }),
  }),
});

export const {
  useFleetReadQuery,
  useAgentQuery,
  useInventoryQuery,
  useConnectionRecordsQuery,
  useDropCountsQuery,
  useOtherEnrolmentsQuery,
} = hostsApi;

/** Reads the first screen of Hosts, unless the fleet is fresh or is being read anyway. */
export const prefetchHosts =
  () => (dispatch: AppStore['dispatch'], getState: () => AppState) => {
    const reading =
      dispatch(hostsApi.util.getRunningQueryThunk('fleetRead', undefined)) ??
      dispatch(runningInBackground('fleetReread'));
    if (!reading && isStaleFleet(selectFleet(getState()))) {
      dispatch(startInBackground('fleetFirstScreen'));
    }
  };
