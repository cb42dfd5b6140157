import type { Stage } from './bridge/protocol';
import { CURRENT_VERSION } from './environment/agent';
import { alertDocument } from './environment/alerts';
import {
  type VulnerabilityDocument,
  vulnerabilityDocument,
} from './environment/findings';
import type { Fault } from './servers/faults';
import { healthyIndexer, type IndexerState } from './servers/indexer/state';
import { healthyManager, type ManagerState } from './servers/manager/state';
import type { ServerOptions, StandInServer } from './servers/server';
import { fleetFor } from './servers/startManager';
import {
  documentsFor,
  type StandInOptions,
  type StandIns,
} from './servers/startStandIns';

interface Part<State> extends Pick<ServerOptions, 'certificate'> {
  state?: Partial<State>;
  fault?: Fault;
}

interface Scenario extends StandInOptions {
  /** Changes the usual day's findings, as a later scan would. */
  rescan?(findings: VulnerabilityDocument[]): VulnerabilityDocument[];
  manager?: Part<ManagerState>;
  indexer?: Part<IndexerState>;
}

const both = (part: Part<never>): Scenario => ({
  manager: part,
  indexer: part,
});

/** Of the packages with a Critical CVE, the last by name is patched and every other gains a CVE. */
function newCveAndPatch(findings: VulnerabilityDocument[]) {
  const critical = findings
    .map(({ _source }) => _source)
    .filter(({ vulnerability }) => vulnerability.severity === 'Critical');
  const byName = new Map(critical.map(one => [one.package.name, one]));
  const patched = Array.from(byName.keys()).sort().at(-1);
  const added = Array.from(
    byName.values(),
    ({ package: { name, version = '' }, agent }) =>
      vulnerabilityDocument({
        name,
        version,
        host: agent,
        cveId: 'CVE-2027-900001',
      }),
  );
  return [...findings, ...added].filter(
    ({ _source }) => _source.package.name !== patched,
  );
}

const SCENARIOS: Record<string, Scenario> = {
  'A usual day': {},
  'A new CVE and a patch': { rescan: newCveAndPatch },
  'Nothing enrolled': { fleetSize: 0, alerts: 0 },
  '10,000 hosts': { fleetSize: 10_000, alerts: 20_000, findings: 20_000 },
  '100,000 hosts': { fleetSize: 100_000 },
  'Wazuh 4.4': { version: '4.4.5', findings: 0 },
  'Wazuh 5.0': { version: '5.0.0' },
  'Self-signed certificates': both({ certificate: 'selfSigned' }),
  'Expired certificates': both({ certificate: 'expired' }),
  'Certificates for another name': both({ certificate: 'wrongName' }),
  'Slow servers': both({ fault: { delayMs: 2500 } }),
  'Tokens last ten seconds': {
    manager: { state: { tokenLifetimeSeconds: 10 } },
  },
  'Manager rejects the login': { manager: { state: { reject: 'everything' } } },
  'Manager blocks the address': {
    manager: { state: { addressBlocked: true } },
  },
  'Manager limits the rate': { manager: { state: { requestsPerMinute: 0 } } },
  'Manager daemon stopped': {
    manager: { state: { daemons: { analysisd: 'stopped' } } },
  },
  'A worker node died': {
    fleetSize: 3000,
    deadNode: 'worker01',
    manager: { state: { cluster: true, missingNodes: ['worker01'] } },
  },
  'Manager stalls': { manager: { fault: 'stall' } },
  'Indexer drops connections': { indexer: { fault: 'drop' } },
  'Indexer lost a shard': {
    indexer: {
      state: {
        status: 'red',
        broken: { [alertDocument()._index]: 'unassigned' },
      },
    },
  },
  'A broken old index': {
    indexer: {
      state: {
        status: 'red',
        broken: { 'wazuh-alerts-4.x-2026.06.21': 'unassigned' },
      },
    },
  },
};

function arrange<State extends object>(
  server: StandInServer & { state: State },
  healthy: State,
  { state, fault, certificate = 'trusted' }: Part<State> = {},
) {
  Object.assign(server.state, healthy, state);
  server.setCertificate(certificate);
  server.log.length = 0;
  server.faults.clear();
  if (fault) {
    server.faults.always(fault);
  }
}

/** Switches running stand-ins between scenarios. Their addresses stay the same. */
export function createStage({ manager, indexer, setup }: StandIns): Stage {
  const scenarios = Object.keys(SCENARIOS);
  let playing = scenarios[0]!;

  return {
    describe: () => ({ scenarios, scenario: playing, setup: setup() }),
    play(name) {
      const scenario = SCENARIOS[name]!;
      const { version = CURRENT_VERSION } = scenario;
      const agents = fleetFor(scenario);
      const { findings = [], ...documents } = documentsFor(agents, scenario);
      arrange(
        manager,
        { ...healthyManager(), version, agents },
        scenario.manager,
      );
      arrange(
        indexer,
        healthyIndexer({
          ...documents,
          findings: scenario.rescan?.(Array.from(findings)) ?? findings,
        }),
        scenario.indexer,
      );
      manager.expireTokens();
      playing = name;
    },
  };
}
