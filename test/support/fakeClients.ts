import type { ClientFactory, LoginGuard } from '../../src/types/connection';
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
  guard: LoginGuard,
  signIn?: () => void,
): Client {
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
      signIn?.();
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
  const manager = {
    canned: cannedManager(),
    trouble: undefined,
    /** The next call signs in again first. */
    tokenExpired: true,
    logins: 0,
  };

  function signIn() {
    manager.logins += Number(manager.tokenExpired);
    manager.tokenExpired = false;
  }

  const createClients: ClientFactory = (setup, _, guardFor) => ({
    manager: guarded('manager', manager, guardFor('manager'), signIn),
    indexer: setup.indexer && guarded('indexer', indexer, guardFor('indexer')),
  });

  return { manager, indexer, createClients };
}
