import { once } from 'node:events';
import http from 'node:http';
import { WebSocket } from 'ws';
import { attachBridge } from '../../dev/bridge/server';
import { listen } from '../../dev/servers/listen';
import { startServer } from '../../dev/servers/server';
import { forThisTest } from '../support/cleanUp';
import { requestTo } from '../support/exchange';

let port;

beforeEach(async () => {
  const server = http.createServer();
  await attachBridge(server);
  ({ port } = await forThisTest(listen(server)));
});

async function openPage(host = 'localhost:PORT', origin = `http://${host}`) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}/bridge`, {
    headers: { host: host.replace('PORT', port) },
    origin: origin.replace('PORT', port),
  });
  await once(socket, 'open');
  let sent = 0;
  const call = (name, ...args) =>
    new Promise(resolve => {
      const serial = ++sent;
      socket.on('message', data => {
        const answer = JSON.parse(data);
        return (
          answer.serial === serial && resolve(answer.error ?? answer.result)
        );
      });
      socket.send(JSON.stringify({ serial, name, args }));
    });
  return { socket, call };
}

test.each([
  ['another site', '127.0.0.1:PORT', 'https://elsewhere.example'],
  ['another local port', '127.0.0.1:PORT', 'http://127.0.0.1:1'],
  ['a sandboxed frame', '127.0.0.1:PORT', 'null'],
  ['a caller with no origin', '127.0.0.1:PORT', ''],
  ['a name pointed at loopback', 'elsewhere.example:PORT', undefined],
])('refuses %s', async (_, host, origin) => {
  await expect(openPage(host, origin)).rejects.toThrow('403');
});

test('makes and cancels requests for its own page', async () => {
  const server = await forThisTest(
    startServer(() => ({ status: 200, body: 'Hello' })),
  );
  server.faults.always('stall', '/slow');
  const { call } = await openPage();

  const slow = call('request', requestTo(`${server.url}/slow`, { id: 'slow' }));
  expect(await call('request', requestTo(server.url))).toMatchObject({
    body: 'Hello',
  });
  await call('cancel', 'slow');
  expect(await slow).toEqual({ failure: 'cancelled' });
});

test('keeps one keychain for each browser profile', async () => {
  await (await openPage()).call('keepKeychain', 'first', { token: 'abc' });
  const { call } = await openPage();
  expect(await call('loadKeychain', 'first')).toEqual({ token: 'abc' });
  expect(await call('loadKeychain', 'second')).toEqual({});
});

test('outlives messages that make no sense', async () => {
  const { socket, call } = await openPage();
  expect(await call('request', requestTo('no address'))).toContain(
    'Invalid URL',
  );
  socket.send('{');
  await once(socket, 'close');
  expect(await (await openPage()).call('loadKeychain', 'first')).toEqual({});
});
