import type {
  ClientFactory,
  Clients,
  ConnectionWithSecrets,
  ManagerSession,
  ServerClock,
} from '../../types/connection';
import type { Failure } from '../../types/failure';
import type { IndexerClient } from '../../types/indexerClient';
import type { ManagerClient } from '../../types/managerClient';
import type { EndpointName } from '../../types/transport';
import { delay } from '../../utils/async';
import { FailureError } from '../../utils/failure';
import { watched } from '../../utils/watched';
import type { Secrets } from '../storage/secrets';
import { createLoginGuards, sessionHolder } from './logins';
import type { RequestScope } from './requestScope';
import { createRequestWaits } from './requestWaits';
import { createServerStates } from './serverStates';

type Work<Client, T> = (client: Client, signal: AbortSignal) => Promise<T>;

export type ClientHolder = ReturnType<typeof createClientHolder>;

/** Holds the saved connection's clients. Callers use them only inside the request scope. */
export function createClientHolder(
  createClients: ClientFactory,
  secrets: Secrets,
  requestScope: RequestScope,
  clock: ServerClock,
) {
  const states = createServerStates();
  const busy = watched(0);
  const version = watched<string | undefined>(undefined);
  const logins = createLoginGuards();
  const waits = createRequestWaits();
  const clients = watched<Clients | undefined>(undefined);

  const lend = <Client, T>(
    client: Client | undefined,
    work: Work<Client, T>,
    signal?: AbortSignal,
  ) =>
    requestScope.run(async inner => {
      if (!client) {
        throw new FailureError({
          kind: clients.current() ? 'noIndexer' : 'cancelled',
        });
      }
      busy.set(busy.current() + 1);
      return states
        .watch(() => work(client, inner))
        .finally(() => busy.set(busy.current() - 1));
    }, signal);

  function replace(next?: Clients) {
    logins.clear();
    states.failures.set({});
    clock.lead.set(undefined);
    clients.set(next);
  }

  return {
    /** If the failure is a rejected login, lets it be tried once more. Only for what the user did. */
    allowLoginAfter(failure?: Failure) {
      if (
        failure?.endpoint &&
        logins.blockOf(failure.endpoint)?.kind === failure.kind
      ) {
        logins.allow(failure.endpoint);
      }
    },
    /** A password can change while the app is away, so on return the login is proved before it is used freely. */
    doubtLogins: logins.doubt,
    /** For when a test has shown that a saved endpoint works again. */
    recover(endpoint: EndpointName) {
      logins.allow(endpoint);
      logins.guardFor(endpoint).accept();
      states.answered(endpoint);
    },
    /** Why a saved endpoint cannot be used, if that is known. */
    failureAt: (endpoint: EndpointName) =>
      logins.blockOf(endpoint) ?? states.failures.current()[endpoint],
    waits,
    /** The manager's version as last seen, in this launch or an earlier one. */
    version,
    onServerFailures: states.failures.subscribe,
    onRejection: logins.rejected.subscribe,
    onChange: (listener: (connected: boolean) => void) =>
      clients.subscribe(now => listener(now !== undefined)),

    connect(setup: ConnectionWithSecrets, session?: ManagerSession) {
      // A token that could not be kept costs one more login at the next launch, and nothing else.
      const keep = (next: ManagerSession) => {
        secrets.write('session', setup.manager.url, next).catch(() => {});
        version.set(next.version);
      };
      version.set(session?.version);
      replace(
        createClients(setup, {
          session: sessionHolder(session, keep),
          guardFor: logins.guardFor,
          clock,
          onWait: waits.onWait,
          onAnswer: states.answered,
        }),
      );
    },
    disconnect() {
      version.set(undefined);
      replace();
    },

    /** Lets background work wait until no client is in use, or for `mostMs` if a server hangs. */
    async whenIdle(mostMs: number) {
      const idle = new AbortController();
      const unsubscribe = busy.subscribe(count => count === 0 && idle.abort());
      await delay(busy.current() > 0 ? mostMs : 0, idle.signal).catch(() => {});
      unsubscribe();
    },
    withManager: <T>(work: Work<ManagerClient, T>, signal?: AbortSignal) =>
      lend(clients.current()?.manager, work, signal),
    withIndexer: <T>(work: Work<IndexerClient, T>, signal?: AbortSignal) =>
      lend(clients.current()?.indexer, work, signal),
  };
}
