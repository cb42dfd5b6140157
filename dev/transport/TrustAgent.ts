import https from 'node:https';
import type { Duplex } from 'node:stream';
import tls from 'node:tls';
import type { TransportFailure, Trust } from '../../src/types/transport';
import { HandshakeError } from './failures';
import { refusalOf } from './trustCheck';

/** A stock manager closes a connection that has been idle for 5 s, so we let go of it first. */
export const KEEP_ALIVE = { keepAlive: true, timeout: 4000 };

export interface ConnectOptions extends https.RequestOptions {
  /** Node keeps a request's own `signal` from its agent, so this one ends a stalled handshake. */
  handshakeSignal?: AbortSignal;
}

/** A pool for one server, trust policy and client certificate. Nothing is sent before the server's certificate is accepted. */
export class TrustAgent extends https.Agent {
  hasAnswered = false;
  private wasAskedForCertificate = false;
  private readonly trust: Trust;

  private readonly roots: string[];

  constructor(trust: Trust, roots: string[], secureContext: tls.SecureContext) {
    super({ ...KEEP_ALIVE, secureContext });
    this.trust = trust;
    this.roots = roots;
  }

  /** Adds to a failure what is known of the server's asking for a client certificate. */
  explain(outcome: TransportFailure): TransportFailure {
    if (this.wasAskedForCertificate && outcome.failure === 'tls') {
      return { failure: 'client_certificate' };
    }
    return this.wasAskedForCertificate &&
      outcome.failure === 'dropped' &&
      !this.hasAnswered
      ? { failure: 'dropped_after_asking' }
      : outcome;
  }

  createConnection(
    { handshakeSignal, ...options }: ConnectOptions,
    handOver: (error: Error | null, socket: Duplex) => void,
  ): undefined {
    const socket = tls.connect({
      ...(options as tls.ConnectionOptions),
      // Node still checks the chain; refusalOf reads its verdict.
      rejectUnauthorized: false,
    });
    const abandon = () => socket.destroy(new Error('Abandoned'));
    handshakeSignal?.addEventListener('abort', abandon);

    let judged = false;
    const judge = () => {
      // A client learns the server's signature algorithms only from a request for a certificate.
      this.wasAskedForCertificate ||= socket.getSharedSigalgs()?.length > 0;
      const refusal = judged
        ? undefined
        : refusalOf(socket, options.host ?? '', this.trust, this.roots);
      judged = true;
      if (refusal) {
        socket.destroy(new HandshakeError(refusal));
      }
    };
    // Keys are derived between reading the server's certificate and sending ours. No other event falls there.
    socket.on(
      'keylog',
      () => !judged && socket.getPeerCertificate()?.raw && judge(),
    );

    const fail = (error: Error) => handOver(error, socket);
    socket.once('error', fail);

    socket.once('secureConnect', () => {
      handshakeSignal?.removeEventListener('abort', abandon);
      judge();
      if (!socket.destroyed) {
        handOver(null, socket.off('error', fail).setNoDelay());
      }
    });
  }
}
