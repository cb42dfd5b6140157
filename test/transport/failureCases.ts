import { once } from 'node:events';
import { OK, serveHttp, serveHttps, serveTcp } from './servers';

const CANCELLED = { failure: 'cancelled' };
const DROPPED = { failure: 'dropped' };
const CLIENT_CERTIFICATE = { failure: 'client_certificate' };

const stall = () => {};

function drip(response) {
  const timer = setInterval(() => response.write('x'), 20);
  response.on('close', () => clearInterval(timer));
}

const dropOnRequest = (response, request) =>
  request.url === '/drop' ? response.destroy() : response.end('ok');

/** Where a server stalls, how to start it, and the event by which it has got there. */
const STALLS = [
  ['the handshake', () => serveTcp(stall), 'connection'],
  ['the headers', () => serveHttps(stall), 'answering'],
  ['the body', () => serveHttps(response => response.write('x')), 'answering'],
  ['a body that drips', () => serveHttps(drip), 'answering'],
];

export function failureCases({ send, cancel, reset }) {
  test('a name that does not exist', async () => {
    expect(await send('https://missing.invalid/')).toEqual({ failure: 'dns' });
  });

  test.each(['127.0.0.1', 'localhost'])('a closed port on %s', async host => {
    const { url, stop } = await serveHttps();
    stop();
    expect(await send(url.replace('127.0.0.1', host))).toEqual({
      failure: 'refused',
    });
  });

  test('https to a plain port', async () => {
    const { url } = await serveHttp();
    expect(await send(url.replace('http', 'https'))).toEqual({
      failure: 'not_tls',
    });
  });

  test('http to a TLS port', async () => {
    const { url } = await serveHttps();
    expect(await send(url.replace('https', 'http'))).toEqual(DROPPED);
  });

  test('a hang-up during the handshake', async () => {
    const { url } = await serveTcp(socket => socket.end());
    expect(await send(url)).toEqual(DROPPED);
  });

  test('no cipher suite in common', async () => {
    const { url } = await serveHttps(undefined, {
      maxVersion: 'TLSv1.2',
      ciphers: 'ECDHE-ECDSA-NULL-SHA:@SECLEVEL=0',
    });
    expect(await send(url)).toEqual({ failure: 'tls' });
  });

  describe.each(['TLSv1.2', 'TLSv1.3'])(
    'a client certificate on %s',
    maxVersion => {
      const asking = rejectUnauthorized =>
        serveHttps(dropOnRequest, {
          maxVersion,
          requestCert: true,
          rejectUnauthorized,
        });

      test('demanded with an alert', async () => {
        const { url } = await asking(true);
        expect(await send(url)).toEqual(CLIENT_CERTIFICATE);
      });

      test('demanded by hanging up', async () => {
        const { url, server } = await asking(false);
        server.on('secureConnection', socket => socket.destroy());
        expect(await send(url)).toEqual(CLIENT_CERTIFICATE);
      });

      test('optional, as on a stock indexer', async () => {
        const { url } = await asking(false);
        expect(await send(url)).toMatchObject(OK);
        expect(await send(`${url}/drop`)).toEqual(DROPPED);
      });
    },
  );

  test.each(['GET', 'POST'])('a dropped %s is not sent again', async method => {
    const { url, requests } = await serveHttps(dropOnRequest);
    await send(url);

    expect(await send(`${url}/drop`, { method })).toEqual(DROPPED);
    expect(await send(url)).toMatchObject(OK);
    expect(requests.map(request => request.url)).toEqual(['/', '/drop', '/']);
  });

  test.each([
    ['a declared length', { 'Content-Length': 100 }],
    ['chunks', {}],
  ])('a body with %s, cut off', async (_, headers) => {
    const { url } = await serveHttps(response =>
      response.writeHead(200, headers).write('{}', () => response.socket.end()),
    );
    expect(await send(url)).toEqual(DROPPED);
  });

  describe.each(STALLS)('waiting for %s', (_, serve, reached) => {
    test('times out', async () => {
      const { url, allClosed } = await serve();

      expect(await send(url, { timeoutMs: 300 })).toEqual({
        failure: 'timeout',
      });
      await allClosed();
    });

    test.each([
      ['cancel', () => cancel('stalled')],
      ['reset', reset],
    ])('ends on %s', async (__, end) => {
      const { url, server, allClosed } = await serve();
      const outcome = send(url, { id: 'stalled' });
      await once(server, reached);

      end();

      expect(await outcome).toEqual(CANCELLED);
      await allClosed();
    });
  });

  test('cancel ends only its own request, even before it has started', async () => {
    const stalled = await serveHttps(stall);
    const working = await serveHttps();
    const outcomes = [send(stalled.url, { id: 'first' }), send(working.url)];

    cancel('first');
    cancel('unknown');

    expect(await Promise.all(outcomes)).toMatchObject([CANCELLED, OK]);
  });
}
