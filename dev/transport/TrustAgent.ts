import https from 'node:https';
import type { Duplex } from 'node:stream';
import tls from 'node:tls';
import type { TransportFailure, Trust } from '../../src/types/transport';
import { describeCertificate } from './describeCertificate';
import { HandshakeError } from './failures';

/** A stock manager closes a connection that has been idle for 5 s, so we let go of it first. */
export const KEEP_ALIVE = { keepAlive: true, timeout: 4000 };

export interface ConnectOptions extends https.RequestOptions {
  /** Node keeps a request's own `signal` from its agent, so this one ends a stalled handshake. */
  handshakeSignal?: AbortSignal;
}

function refusalOf(
  socket: tls.TLSSocket,
  trust: Trust,
): TransportFailure | undefined {
  const leaf = socket.getPeerX509Certificate();
  if (!leaf) {
    return { failure: 'tls' };
  }
  const certificate = describeCertificate(leaf);
  if (trust.mode === 'pinned' && !trust.pins.includes(certificate.sha256)) {
    return { failure: 'pin_mismatch', certificate };
  }
  if (trust.mode === 'system' && !socket.authorized) {
    const onlyTheName =
      String(socket.authorizationError) === 'ERR_TLS_CERT_ALTNAME_INVALID';
    return { failure: onlyTheName ? 'wrong_host' : 'untrusted', certificate };
  }
  return undefined;
}

/** A pool for one server and trust policy. A request gets its socket only once the certificate is accepted. */
export class TrustAgent extends https.Agent {
  hasAnswered = false;
  private wasAskedForCertificate = false;
  private readonly trust: Trust;

  constructor(trust: Trust, secureContext: tls.SecureContext) {
    super({ ...KEEP_ALIVE, secureContext });
    this.trust = trust;
  }

  /** The rule and its reasons are those of Diagnosis.kt. */
  demandsCertificate({ failure }: TransportFailure): boolean {
    const turnedAway =
      failure === 'tls' || (failure === 'dropped' && !this.hasAnswered);
    return turnedAway && this.wasAskedForCertificate;
  }

  createConnection(
    { handshakeSignal, ...options }: ConnectOptions,
    handOver: (error: Error | null, socket: Duplex) => void,
  ): undefined {
    const socket = tls.connect({
      ...(options as tls.ConnectionOptions),
      // Node still checks the chain and the name; refusalOf reads its verdict.
      rejectUnauthorized: false,
    });
    const abandon = () => socket.destroy(new Error('Abandoned'));
    handshakeSignal?.addEventListener('abort', abandon);

    // A client learns the server's signature algorithms only from a request for a certificate.
    const noteRequest = () => {
      this.wasAskedForCertificate ||= socket.getSharedSigalgs()?.length > 0;
    };
    socket.on('keylog', noteRequest);

    const fail = (error: Error) => handOver(error, socket);
    socket.once('error', fail);

    socket.once('secureConnect', () => {
      handshakeSignal?.removeEventListener('abort', abandon);
      noteRequest();
      const refusal = refusalOf(socket, this.trust);
      if (refusal) {
        socket.destroy(new HandshakeError(refusal));
      } else {
        handOver(null, socket.off('error', fail).setNoDelay());
      }
    });
  }
}
