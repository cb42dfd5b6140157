import type { DataWarning } from './dataWarning';
import type { Daemon } from './health';
import type { Certificate, EndpointName } from './transport';

/** A kind of data that an account may be refused, or that a server version may lack. */
export type Subject =
  | 'agents'
  | 'inventory'
  | 'health'
  | 'alerts'
  | 'snapshots'
  | 'vulnerabilities';

type PlainKind =
  | 'offline'
  | 'cancelled'
  | 'nameNotFound'
  | 'nameUnusable'
  | 'dropped'
  /** A reply began and then stopped. */
  | 'stalled'
  | 'tooSlow'
  | 'localNetworkDenied'
  /** https was sent to a port that speaks plain http. */
  | 'notTls'
  /** http was sent to a port that speaks TLS. */
  | 'needsTls'
  | 'tls'
  | 'clientCertificateUnreadable'
  | 'signInPage'
  /** A proxy wants a Basic login of its own. */
  | 'proxyLogin'
  | 'gateway'
  /** A load balancer spreads requests over manager nodes, each of which refuses the others' tokens. */
  | 'severalNodes'
  | 'addressBlocked'
  | 'serverTimeout'
  /** A shard failed or the search timed out, so any number would be too low. */
  | 'partialResult'
  | 'outOfMemory'
  | 'tooLarge'
  | 'malformed'
  /** The request is not on the read-only allow-list and was never sent. */
  | 'notAllowed'
  | 'noIndexer'
  | 'inventoryNeedsIndexer'
  | 'storageFull'
  | 'storage'
  | 'storageTooNew'
  | 'keychain'
  | 'unexpected';

/** Every way in which work can fail. It is plain data, and never holds a secret. */
export type Failure = {
  endpoint?: EndpointName;
  /** The name and stack frames of the error behind it, where that was not one of ours. */
  trace?: string;
} & (
  | { kind: PlainKind }
  | { kind: 'timeout' | 'unreachable'; suspectVpn: boolean }
  /** `firstTime` is for an address that has never worked. */
  | { kind: 'refused'; firstTime?: boolean }
  /** With `hungUp` the server did not say so: it asked for a certificate and then closed the connection. */
  | {
      kind: 'clientCertificate' | 'clientCertificateRejected';
      hungUp?: boolean;
    }
  | { kind: 'credentialsRejected'; how?: 'tokenRefused' | 'manyFailures' }
  | { kind: 'untrustedCertificate'; host: string; certificate?: Certificate }
  | { kind: 'certificateChanged'; pins: string[]; certificate?: Certificate }
  | { kind: 'wrongService'; found: EndpointName | 'dashboard' | 'other' }
  | { kind: 'redirected'; host?: string }
  | {
      kind: 'rateLimited';
      waitSeconds?: number;
      limit?: 'shared' | 'perAddress';
    }
  | { kind: 'daemonsDown'; daemons: Daemon[] }
  /** The worker that holds the data has left the cluster. The manager does not say which, so the caller names it. */
  | { kind: 'nodeMissing'; node?: string }
  /** The cluster daemon is stopped on the node that answered. */
  | { kind: 'clusterStopped'; node?: string }
  | { kind: 'forbidden'; subject: Subject }
  | { kind: 'missingIndex'; subject: Subject }
  | DataWarning
  | { kind: 'unsupportedVersion'; subject: Subject; version: string }
  | { kind: 'serverError'; detail: string }
);

/** Why each server that is unusable is so. An entry goes when its server answers again. */
export type ServerFailures = Partial<Record<EndpointName, Failure>>;
