import { X509Certificate } from 'node:crypto';
import tls from 'node:tls';
import type { TransportFailure, Trust } from '../../src/types/transport';
import { describeCertificate } from './describeCertificate';

/** `authorized` is set only after the handshake, when a client certificate has been sent. This is its source. */
interface EarlyVerdict {
  _handle: { verifyError(): Error | null };
}

/** Node also trusts the authorities inside a client certificate's PKCS#12, which a phone does not. */
function endsIn(roots: string[], leaf: tls.DetailedPeerCertificate): boolean {
  let top = leaf;
  while (top.issuerCertificate && top.issuerCertificate !== top) {
    top = top.issuerCertificate;
  }
  const encoded = top.raw.toString('base64');
  return roots.some(pem => pem.replace(/\s/g, '').includes(encoded));
}

/** Judges the server's certificate, from the moment that it has been shown. */
export function refusalOf(
  socket: tls.TLSSocket,
  host: string,
  trust: Trust,
  roots: string[],
): TransportFailure | undefined {
  const leaf = socket.getPeerCertificate(true);
  if (!leaf?.raw) {
    return { failure: 'tls' };
  }
  const certificate = describeCertificate(new X509Certificate(leaf.raw));
  if (trust.mode === 'pinned' && !trust.pins.includes(certificate.sha256)) {
    return { failure: 'pin_mismatch', certificate };
  }
  if (trust.mode !== 'system') {
    return undefined;
  }
  if (
    (socket as tls.TLSSocket & EarlyVerdict)._handle.verifyError() ||
    !endsIn(roots, leaf)
  ) {
    return { failure: 'untrusted', certificate };
  }
  return (
    tls.checkServerIdentity(host, leaf) && {
      failure: 'wrong_host',
      certificate,
    }
  );
}
