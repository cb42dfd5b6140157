export type EndpointName = 'manager' | 'indexer';

/** Which server certificates a request accepts. Pins replace the chain, name and date checks. */
export type Trust =
  | { mode: 'system' }
  | { mode: 'pinned'; pins: string[] }
  | { mode: 'insecure' };

/** What the app proves itself with, to a server that asks. Both parts are secrets. */
export interface ClientCertificate {
  /** In base64, on one line. */
  pkcs12: string;
  password: string;
}

/** A leaf certificate. Optional parts are absent where the platform does not give them. */
export interface Certificate {
  /** SHA-256 of the DER form, as 64 lower-case hex digits. This is what a pin holds. */
  sha256: string;
  subject: string;
  /** Written like `subject`, so the two are equal on a self-signed certificate. */
  issuer?: string;
  /** The DNS names and IP addresses that it was issued for. */
  names?: string[];
  notBefore?: number;
  notAfter?: number;
}

export interface TransportRequest {
  id: string;
  endpoint: EndpointName;
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: string;
  /** The longest wait for the reply to begin, and then for each further part of it. */
  timeoutMs: number;
  /** The limit on the whole exchange, however steadily the reply arrives. By default, `timeoutMs`. */
  ceilingMs?: number;
  /** Counted after a compressed reply has been inflated. */
  maxBytes: number;
  trust: Trust;
  /** Offered only to a server whose own certificate `trust` has accepted. */
  clientCertificate?: ClientCertificate;
}

export type TransportFailureCode =
  | 'dns'
  | 'refused'
  /** There is no route to the address. */
  | 'unreachable'
  | 'local_network_denied'
  /** Android cannot use TLS with this host name. */
  | 'bad_name'
  /** No reply began in time. */
  | 'timeout'
  /** A reply began, and then nothing more came in time. */
  | 'stalled'
  /** The reply was still arriving at the ceiling. */
  | 'too_slow'
  | 'cancelled'
  /** The connection ended before a whole HTTP reply had arrived. */
  | 'dropped'
  | 'too_large'
  | 'untrusted'
  | 'wrong_host'
  | 'pin_mismatch'
  /** An https request was answered with something other than TLS. */
  | 'not_tls'
  /** The server asked for a client certificate and refused what it got, if anything. */
  | 'client_certificate'
  /** The server asked for a client certificate and hung up, and has never answered. That may be a refusal. */
  | 'dropped_after_asking'
  | 'pkcs12_password'
  /** It is damaged, holds no key, or is encrypted in a way that the platform does not know. */
  | 'pkcs12_unreadable'
  | 'tls';

export interface HttpReply {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface TransportFailure {
  failure: TransportFailureCode;
  /** The certificate that was refused: comes with `untrusted`, `wrong_host` and `pin_mismatch`. */
  certificate?: Certificate;
}

/** Makes one HTTP exchange, with no redirects, cookies, cache or retries. */
export interface Transport {
  request(request: TransportRequest): Promise<HttpReply | TransportFailure>;
  /** Opens it with the platform's own reader, to say whose it is. Nothing is sent or stored. */
  openClientCertificate(
    certificate: ClientCertificate,
  ): Promise<Certificate | TransportFailure>;
  cancel(id: string): void;
  /** Cancels every request and drops every connection and TLS session. */
  reset(): void;
}
