import * as v from 'valibot';
import type { Settable } from './device';
import type { Failure } from './failure';
import type { IndexerClient } from './indexerClient';
import type { ManagerClient } from './managerClient';
import type { EndpointName } from './transport';

/** An endpoint's settings, which the database holds. Storage, the form and comparisons all follow this list. */
export const ENDPOINT_SETTINGS = v.object({
  url: v.string(),
  insecure: v.optional(v.boolean(), false),
  pins: v.optional(v.array(v.string()), []),
  /** The indexer's index patterns, where the user has replaced Wazuh's own. */
  indices: v.optional(
    v.pipe(
      v.nullable(
        v.object({
          alerts: v.optional(v.string()),
          vulnerabilities: v.optional(v.string()),
        }),
      ),
      v.transform(stored => stored ?? undefined),
    ),
  ),
});

/** The rest of an endpoint, which only the keychain holds. */
export const ENDPOINT_SECRETS = v.object({
  username: v.string(),
  password: v.string(),
  /** What an access proxy wants on every request. */
  headers: v.optional(
    v.array(v.object({ name: v.string(), value: v.string() })),
    [],
  ),
  clientCertificate: v.optional(
    v.object({ pkcs12: v.string(), password: v.string() }),
  ),
});

export type EndpointSettings = v.InferOutput<typeof ENDPOINT_SETTINGS>;
export type EndpointSecrets = v.InferOutput<typeof ENDPOINT_SECRETS>;
export type Login = Pick<EndpointSecrets, 'username' | 'password'>;
export type ExtraHeader = EndpointSecrets['headers'][number];

export type Endpoint = EndpointSettings & EndpointSecrets;

/** The indexer is absent when the user has set it aside. */
export interface Connection<Part = EndpointSettings> {
  manager: Part;
  indexer?: Part;
}

/** A connection with its secrets. It never enters the store. */
export type ConnectionWithSecrets = Connection<Endpoint>;

/** What the manager client remembers between launches. */
export interface ManagerSession {
  /** `refreshAt` is on the device's clock. */
  token?: { value: string; refreshAt: number };
  version?: string;
  /** The name that the manager writes into its documents on the indexer. */
  cluster?: string;
  /** The name of the cluster node that answers at this address. */
  node?: string;
}

export interface SessionHolder {
  read(): ManagerSession;
  write(session: ManagerSession): void;
}

/** Keeps a rejected login from being tried again, so that the app never gets an address blocked. */
export interface LoginGuard {
  /** Throws the rejection again, if there was one and the user has not acted since. */
  check(): void;
  /** Notes the rejection and throws it. By default it is `credentialsRejected`. */
  reject(failure?: Failure): never;
  accept(): void;
  /** Whether the server has accepted the login since the app was opened or returned to. */
  isAccepted(): boolean;
}

/** The device's clock, corrected to the manager's once a reply has shown the difference. */
export interface ServerClock {
  /** How far the server is ahead of the device. Undefined until it has replied. */
  lead: Settable<number | undefined>;
  /** Converts a time of the device's. */
  at(deviceTime: number): number;
  now(): number;
  /** Takes the `Date` header of a reply that has just arrived. */
  observe(dateHeader: string | undefined, sentAt: number): void;
}

export interface Clients {
  manager: ManagerClient;
  indexer?: IndexerClient;
}

/** Told until when our own request limit holds a request back. The function returned ends the wait. */
export type WaitListener = (until: number) => () => void;

/** The state that a pair of clients shares with whoever made them. */
export interface ClientContext {
  session: SessionHolder;
  guardFor(endpoint: EndpointName): LoginGuard;
  clock: ServerClock;
  /** Called whenever a server accepts a request's login and answers it. */
  onAnswer?(endpoint: EndpointName): void;
  onWait?: WaitListener;
}

export type ClientFactory = (
  connection: ConnectionWithSecrets,
  context: ClientContext,
) => Clients;
