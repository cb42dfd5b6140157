import type {
  TransportFailure,
  TransportFailureCode,
} from '../../src/types/transport';

/** A failure whose cause was already worked out during the handshake. */
export class HandshakeError extends Error {
  readonly outcome: TransportFailure;

  constructor(outcome: TransportFailure) {
    super(outcome.failure);
    this.outcome = outcome;
  }
}

/** Node's error codes. The first match counts. */
const CODES: [RegExp, TransportFailureCode][] = [
  [/^(ENOTFOUND|EAI_)/, 'dns'],
  [/^ECONNREFUSED$/, 'refused'],
  [/^E(NET|HOST)(UNREACH|DOWN)$|^EADDRNOTAVAIL$/, 'unreachable'],
  [/^ETIMEDOUT$/, 'timeout'],
  [/^ERR_SSL_(WRONG_VERSION_NUMBER|PACKET_LENGTH_TOO_LONG)$/, 'not_tls'],
  [/_ALERT_(\w*CERTIFICATE\w*|UNKNOWN_CA)$/, 'client_certificate'],
  [/^(ERR_SSL_|ERR_TLS_|EPROTO$)/, 'tls'],
];

export function failureOf(error: NodeJS.ErrnoException): TransportFailure {
  if (error instanceof HandshakeError) {
    return error.outcome;
  }
  const match = CODES.find(([pattern]) => pattern.test(error.code ?? ''));
  return { failure: match?.[1] ?? 'dropped' };
}
