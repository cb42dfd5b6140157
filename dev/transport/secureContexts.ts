import net from 'node:net';
import tls from 'node:tls';
import type {
  Certificate,
  ClientCertificate,
  TransportFailure,
} from '../../src/types/transport';
import { describeCertificate } from './describeCertificate';

/** What stands for a phone's trust store: Node's roots, and one more if given. */
export const systemRoots = (authority?: string): string[] => [
  ...tls.rootCertificates,
  ...(authority ? [authority] : []),
];

// Parsing Node's roots is slow, and tests make many transports.
const plainContexts = new Map<string | undefined, tls.SecureContext>();

export function secureContextFor(
  authority?: string,
  client?: ClientCertificate,
): tls.SecureContext | TransportFailure {
  const ca = authority && systemRoots(authority);
  if (!client) {
    const context =
      plainContexts.get(authority) ?? tls.createSecureContext({ ca });
    plainContexts.set(authority, context);
    return context;
  }
  try {
    const pfx = Buffer.from(client.pkcs12, 'base64');
    return tls.createSecureContext({ ca, pfx, passphrase: client.password });
  } catch (error) {
    return {
      failure: /mac verify failure/.test(String(error))
        ? 'pkcs12_password'
        : 'pkcs12_unreadable',
    };
  }
}

export async function openClientCertificate(
  client: ClientCertificate,
): Promise<Certificate | TransportFailure> {
  const secureContext = secureContextFor(undefined, client);
  if ('failure' in secureContext) {
    return secureContext;
  }
  // Node shows a context's own certificate only through a socket. This one never connects.
  const socket = new tls.TLSSocket(new net.Socket(), { secureContext });
  const leaf = socket.getX509Certificate();
  socket.destroy();
  return leaf ? describeCertificate(leaf) : { failure: 'pkcs12_unreadable' };
}
