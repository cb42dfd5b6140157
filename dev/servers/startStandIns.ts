/**
 * Starts a manager and an indexer on free loopback ports, serving one environment.
 *
 *   const { manager, indexer, setup, stop } = await startStandIns({
 *     agents: [{ name: 'web-1' }, { name: 'db-1', status: 'disconnected' }], // or fleetSize: 10_000
 *     alerts: [alertDocument({ level: 12 })],                                // or how many to seed
 *     indexer: { certificate: 'selfSigned' },
 *   });
 *   manager.state.daemons = { analysisd: 'stopped' };  // manager/state.ts, indexer/state.ts
 *   manager.expireTokens();
 *   indexer.faults.once('drop', '_search');            // faults.ts
 *   manager.requests('/authenticate').length;          // server.ts
 *   setup({ manager: LOGINS.manager.noRole });         // what the app saves to connect
 */
import { wholeEndpoint } from '../../src/rules/connection/endpoint';
import { generationOf } from '../../src/rules/versions';
import type {
  ConnectionWithSecrets,
  Endpoint,
} from '../../src/types/connection';
import { type FleetAgent, MANAGER_AGENT } from '../environment/agent';
import { type AlertDocument, seedAlerts } from '../environment/alerts';
import { seedConnections } from '../environment/connections';
import {
  seedVulnerabilities,
  type VulnerabilityDocument,
} from '../environment/findings';
import { inventoryDocuments } from '../environment/wazuh5';
import { LOGINS } from '../logins';
import { makeCertificates } from './certificates';
import { createIndexerStandIn } from './indexer';
import type { IndexerContents } from './indexer/state';
import { type ServerOptions, startServer } from './server';
import { type FleetOptions, startManager } from './startManager';

export interface StandInOptions extends FleetOptions {
  alerts?: number | AlertDocument[];
  findings?: number | VulnerabilityDocument[];
  manager?: ServerOptions;
  indexer?: ServerOptions;
}

export interface SetupChanges {
  manager?: Partial<Endpoint>;
  /** `false` sets the indexer aside. */
  indexer?: Partial<Endpoint> | false;
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

/** What an indexer holds about these agents. */
export function documentsFor(
  agents: FleetAgent[],
  { alerts, findings = 800, seed = 1, version }: StandInOptions,
): IndexerContents {
  const generation = generationOf(version);
  const hosts = agents.filter(({ os }) => os);
  const common = { seed, now: Date.now(), hosts };
  const itself = { id: MANAGER_AGENT.id, name: MANAGER_AGENT.name };
  const scanned = hosts.filter(
    host => generation === 4 || generationOf(host.version) === 5,
  );
  const inventory =
    generation === 5
      ? hosts.flatMap(host => inventoryDocuments(host, common.now - 3_600_000))
      : [];
  // Whoever names the alerts, or their number, gets exactly those.
  const connections = seedConnections(
    generation,
    alerts === undefined ? hosts : [],
    common.now,
  );
  return {
    generation,
    documents: inventory.concat(connections.documents),
    alerts: Array.isArray(alerts)
      ? alerts
      : seedAlerts({
          ...common,
          count: alerts ?? 1500,
          hosts: generation === 4 ? [...hosts, itself] : hosts,
        }).concat(connections.alerts),
    findings: Array.isArray(findings)
      ? findings
      : seedVulnerabilities({ ...common, count: findings, hosts: scanned }),
  };
}

/** A connection to these addresses with the read-only logins. */
export function setupFor(
  urls: Record<keyof ConnectionWithSecrets, string>,
  { manager, indexer }: SetupChanges = {},
): ConnectionWithSecrets {
  const endpoint = (name: keyof ConnectionWithSecrets) =>
    wholeEndpoint({ url: urls[name], ...LOGINS[name].readonly });
  return {
    manager: { ...endpoint('manager'), ...manager },
    ...(indexer !== false && {
      indexer: { ...endpoint('indexer'), ...indexer },
    }),
  };
}

export async function startStandIns(options: StandInOptions = {}) {
  const manager = await startManager({ ...options, ...options.manager });
  const { handle, state } = createIndexerStandIn(
    documentsFor(manager.state.agents, options),
  );
  const indexer = { ...(await startServer(handle, options.indexer)), state };

  return {
    manager,
    indexer,
    certificates: await makeCertificates(),
    setup: (changes?: SetupChanges) =>
      setupFor({ manager: manager.url, indexer: indexer.url }, changes),
    async stop() {
      await Promise.all([manager.stop(), indexer.stop()]);
    },
  };
}
