import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { constants, createGzip, gzipSync } from 'node:zlib';
import { OK, serveHttp, serveHttps, serveTcp } from './servers';

const CANCELLED = { failure: 'cancelled' };
const DROPPED = { failure: 'dropped' };

const stall = () => {};

function drip(response) {
  const timer = setInterval(() => response.write('x'), 20);
  response.on('close', () => clearInterval(timer));
}

const dropOnRequest = (response, request) =>
  request.url === '/drop' ? response.destroy() : response.end('ok');

/** Where a server stalls, how to start it, the event by which it has got there, and how the wait ends. */
const STALLS = [
  ['the handshake', () => serveTcp(stall), 'connection', 'timeout'],
  ['the headers', () => serveHttps(stall), 'answering', 'timeout'],
  [
    'the body',
    () => serveHttps(response => response.write('x')),
    'answering',
    'stalled',
  ],
  ['a body that drips', () => serveHttps(drip), 'answering', 'too_slow'],
];

const SHORT_LIMITS = { timeoutMs: 1000, ceilingMs: 2500 };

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

  test.each(['identity', 'gzip'])(
    'a reply that keeps arriving outlasts the timeout, encoded as %s',
    async encoding => {
      const { url } = await serveHttps(async response => {
        response.setHeader('Content-Encoding', encoding);
        const body =
          encoding === 'gzip'
            ? createGzip({ flush: constants.Z_SYNC_FLUSH })
            : new PassThrough();
        body.pipe(response);
        for (const digit of '0123456789') {
          body.write(digit);
          await sleep(150);
        }
        body.end();
      });

      expect(await send(url, { timeoutMs: 1000 })).toMatchObject({
        body: '0123456789',
      });
    },
  );

  test('a gzip body that is cut off is not taken for whole', async () => {
    const { url } = await serveHttps(response =>
      response
        .setHeader('Content-Encoding', 'gzip')
        .end(gzipSync('{"hosts":[]}').subarray(0, -10)),
    );
    expect(await send(url)).toEqual(DROPPED);
  });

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

  describe.each(STALLS)('waiting for %s', (_, serve, reached, failure) => {
    test(`ends as ${failure}`, async () => {
      const { url, allClosed } = await serve();

      expect(await send(url, SHORT_LIMITS)).toEqual({ failure });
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
