import type { IncomingMessage, Server } from 'node:http';
import { type WebSocket, WebSocketServer } from 'ws';
import type { KeychainItems } from '../device/keychain';
import { makeCertificates } from '../servers/certificates';
import { LOOPBACK } from '../servers/listen';
import { createNodeTransport } from '../transport/nodeTransport';
import {
  type Answer,
  BRIDGE_PATH,
  type BridgeCalls,
  type Question,
  type Stage,
} from './protocol';

/**
 * The bridge reaches any server and holds passwords, so no other page may use it. `Origin` keeps
 * out other sites, and `Host` those that point a name of their own at loopback.
 */
function isOwnPage({ headers: { host, origin }, socket }: IncomingMessage) {
  return (
    [LOOPBACK, 'localhost'].some(
      name => host === `${name}:${socket.localPort}`,
    ) && origin === `http://${host}`
  );
}

async function answer(
  calls: Partial<BridgeCalls>,
  text: string,
): Promise<Answer> {
  const { serial, name, args }: Question = JSON.parse(text);
  try {
    return { serial, result: await Reflect.apply(calls[name]!, calls, args) };
  } catch (error) {
    return { serial, error: String(error) };
  }
}

/**
 * Gives the preview's page real TLS and a keychain, which lives only in this process's memory.
 * It is a WebSocket because a browser makes only six HTTP requests to a host at a time.
 */
export async function attachBridge(
  server: Server,
  stage?: Stage,
): Promise<void> {
  const certificates = await makeCertificates();
  const keychains = new Map<string, KeychainItems>();
  const sockets = new WebSocketServer({ noServer: true });

  function serve(page: WebSocket) {
    const transport = createNodeTransport(certificates);
    const calls: Partial<BridgeCalls> = {
      ...transport,
      ...stage,
      loadKeychain: profile => keychains.get(profile) ?? {},
      keepKeychain(profile, items) {
        keychains.set(profile, items);
      },
    };
    page.on('message', data =>
      answer(calls, String(data)).then(
        reply => page.send(JSON.stringify(reply)),
        () => page.terminate(),
      ),
    );
    page.on('error', () => page.terminate());
    page.on('close', transport.reset);
  }

  server.on('upgrade', (request, socket, head) => {
    if (request.url !== BRIDGE_PATH) {
      return;
    }
    if (isOwnPage(request)) {
      sockets.handleUpgrade(request, socket, head, serve);
    } else {
      socket.on('error', () => socket.destroy());
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    }
  });
}
