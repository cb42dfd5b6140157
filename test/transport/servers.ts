import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { makeCertificates } from '../../dev/servers/certificates';

export const OK = { status: 200, body: 'ok' };

const sayOk = response => response.end('ok');
const stops = [];

export const stopServers = () => stops.splice(0).forEach(stop => stop());

/** Starts a server on loopback and records what reaches it. */
async function listen(server, scheme, answer?) {
  const seen = { sockets: [], handshakes: [], requests: [] };
  const closings = [];
  server.on('connection', socket => {
    seen.sockets.push(socket.on('error', () => {}));
    closings.push(new Promise(resolve => socket.on('close', resolve)));
  });
  server.on('secureConnection', socket =>
    seen.handshakes.push({ socket, resumed: socket.isSessionReused() }),
  );
  server.on('request', async (request, response) => {
    const { method, url, headers } = request;
    const body = await text(request).catch(() => undefined);
    seen.requests.push({ method, url, headers, body });
    answer(response, request);
    server.emit('answering');
  });
  // Only the client may end an idle connection, or a test of its closing would pass by itself.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const stop = () => {
    server.close();
    seen.sockets.forEach(socket => socket.destroy());
  };
  stops.push(stop);
  return {
    ...seen,
    url: `${scheme}://127.0.0.1:${server.address().port}`,
    server,
    stop,
    allClosed: () => Promise.all(closings),
  };
}

export async function serveHttps(
  answer = sayOk,
  { kind = 'trusted', ...options } = {},
) {
  const identity = (await makeCertificates())[kind];
  const server = https.createServer({ ...identity, ...options });
  return listen(server, 'https', answer);
}

export const serveHttp = () => listen(http.createServer(), 'http', sayOk);

/** A server at an https address that never speaks TLS. */
export const serveTcp = onData =>
  listen(
    net.createServer(socket => socket.on('data', () => onData(socket))),
    'https',
  );

/** Passes connections on to another server, and records the size of each piece that a client sends. */
export async function serveCounting(url) {
  const sizes = [];
  const relay = net.createServer(client => {
    const server = net.connect(Number(new URL(url).port), '127.0.0.1');
    server.on('error', () => client.destroy());
    client.on('data', ({ length }) => sizes.push(length));
    client.pipe(server).pipe(client);
  });
  return { ...(await listen(relay, 'https')), sizes };
}
