export type EndpointName = 'manager' | 'indexer';

/** Which server certificates a request accepts. Pins replace the chain, name and date checks. */
export type Trust =
  | { mode: 'system' }
  | { mode: 'pinned'; pins: string[] }
  | { mode: 'insecure' };

/** A server's leaf certificate. Optional parts are absent where the platform does not give them. */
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
  /** Covers the whole exchange, from the name lookup to the last byte. */
  timeoutMs: number;
  maxBytes: number;
  trust: Trust;
}

export type TransportFailureCode =
  | 'dns'
  | 'refused'
  /** There is no route to the address. */
  | 'unreachable'
  | 'local_network_denied'
  | 'timeout'
  | 'cancelled'
  /** The connection ended before a whole HTTP reply had arrived. */
  | 'dropped'
  | 'too_large'
  | 'untrusted'
  | 'wrong_host'
  | 'pin_mismatch'
  /** An https request was answered with something other than TLS. */
  | 'not_tls'
  | 'client_certificate'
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
  cancel(id: string): void;
  /** Cancels every request and drops every connection and TLS session. */
  reset(): void;
}
