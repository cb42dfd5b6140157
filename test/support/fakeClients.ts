import type { ClientContext, ClientFactory } from '../../src/types/connection';
import type { Failure } from '../../src/types/failure';
import type { EndpointName } from '../../src/types/transport';
import { FailureError } from '../../src/utils/failure';
import { cannedIndexer } from './fakeIndexer';
import { cannedManager } from './fakeManager';

const FAILURES = {
  timeout: { kind: 'timeout', suspectVpn: false },
  certificate: { kind: 'untrustedCertificate', host: 'wazuh.example' },
} satisfies Record<string, Failure>;

interface Fake<Client> {
  /** Replace a method to give other records. */
  canned: Client;
  /** Makes every call fail: with a 401, by timing out, or on the certificate. */
  trouble?: 'unauthorized' | keyof typeof FAILURES;
}

function guarded<Client extends object>(
  endpoint: EndpointName,
  fake: Fake<Client>,
  { guardFor, onAnswer }: ClientContext,
): Client {
  const guard = guardFor(endpoint);
  const call = async (name: string, args: unknown[]) => {
    if (fake.trouble && fake.trouble !== 'unauthorized') {
      throw new FailureError({ ...FAILURES[fake.trouble], endpoint });
    }
    // Only `identify` goes without the login.
    if (name !== 'identify') {
      guard.check();
      if (fake.trouble) {
        guard.reject();
      }
      guard.accept();
      onAnswer?.(endpoint);
    }
    return fake.canned[name](...args);
  };
  return Object.fromEntries(
    Object.keys(fake.canned).map(name => [name, (...args) => call(name, args)]),
  ) as Client;
}

/** Clients that give canned records with no server, and the factory that hands them to the app. */
export function createFakeClients() {
  const indexer = { canned: cannedIndexer(), trouble: undefined };
  const manager = { canned: cannedManager(), trouble: undefined };
  const createClients: ClientFactory = (setup, context) => ({
    manager: guarded('manager', manager, context),
    indexer: setup.indexer && guarded('indexer', indexer, context),
  });

  return { manager, indexer, createClients };
}
