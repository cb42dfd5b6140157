import type { IndexerClient } from './indexerClient';
import type { ManagerClient } from './managerClient';
import type { EndpointName } from './transport';

export interface Login {
  username: string;
  password: string;
}

/** A header that an access proxy wants on every request. */
export interface ExtraHeader {
  name: string;
  value: string;
}

/** The part of an endpoint that the database holds. */
export interface EndpointSettings {
  url: string;
  insecure: boolean;
  pins: string[];
}

/** The part of an endpoint that only the keychain holds. */
export interface EndpointSecrets extends Login {
  headers: ExtraHeader[];
}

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
}

export interface SessionHolder {
  read(): ManagerSession;
  write(session: ManagerSession): void;
}

/** Keeps a rejected login from being tried again, so that the app never gets an address blocked. */
export interface LoginGuard {
  /** Throws `credentialsRejected` if the login was rejected and the user has not acted since. */
  check(): void;
  /** Notes the rejection and throws `credentialsRejected`. */
  reject(): never;
}

export interface Clients {
  manager: ManagerClient;
  indexer?: IndexerClient;
}

export type ClientFactory = (
  setup: ConnectionWithSecrets,
  session: SessionHolder,
  guardFor: (endpoint: EndpointName) => LoginGuard,
) => Clients;
