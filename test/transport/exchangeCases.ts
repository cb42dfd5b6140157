import { gzipSync } from 'node:zlib';
import { OK, serveHttp, serveHttps } from './servers';

const TEXT = '{"host":"büro-サーバー-🛡"}';

const FRAMINGS = {
  'a declared length': body => response => response.end(body),
  chunks: body => response => response.write(body, () => response.end()),
  gzip: body => (response, request) =>
    request.headers['accept-encoding']?.includes('gzip')
      ? response.setHeader('Content-Encoding', 'gzip').end(gzipSync(body))
      : response.writeHead(406).end(),
};

export function exchangeCases({ send }) {
  test('carries the path, headers and text unchanged, both ways', async () => {
    const long = TEXT.repeat(10_000);
    const server = await serveHttps(response =>
      response.writeHead(201, { 'X-Node': ['a', 'b'] }).end(long),
    );
    const path = '/wazuh-alerts-*/a%2Fb/_search?q=name%3Dweb%201&select=id,ip';

    const outcome = await send(server.url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Access': 'a b' },
      body: TEXT,
    });

    expect(outcome).toMatchObject({
      status: 201,
      headers: { 'x-node': 'a, b' },
      body: long,
    });
    expect(server.requests).toMatchObject([
      {
        method: 'POST',
        url: path,
        headers: { 'content-type': 'application/json', 'x-access': 'a b' },
        body: TEXT,
      },
    ]);
  });

  test('a POST without a body has length 0 and no content type', async () => {
    const { url, requests } = await serveHttps();

    expect(await send(url, { method: 'POST' })).toMatchObject(OK);
    expect(requests[0].headers['content-length']).toBe('0');
    expect(requests[0].headers['content-type']).toBeUndefined();
  });

  test('a header with a line break is never sent', async () => {
    const { url, sockets } = await serveHttps();

    await expect(
      send(url, { headers: { 'X-Access': 'a\r\nX-Other: b' } }),
    ).rejects.toBeDefined();
    expect(sockets).toEqual([]);
  });

  test('plain http works', async () => {
    expect(await send((await serveHttp()).url)).toMatchObject(OK);
  });

  test("a name's next address is tried when the first refuses", async () => {
    const { url } = await serveHttps();
    expect(await send(url.replace('127.0.0.1', 'localhost'))).toMatchObject(OK);
  });

  test.each([
    [302, { location: '/elsewhere' }],
    [307, { location: '/elsewhere' }],
    [401, { 'www-authenticate': 'Basic realm="OpenSearch Security"' }],
    [407, { 'proxy-authenticate': 'Basic' }],
    [408, {}],
    [503, { 'retry-after': '0' }],
  ])('a %i is a reply, and nothing follows it', async (status, headers) => {
    const { url, requests } = await serveHttps(response =>
      response.writeHead(status, headers).end(),
    );

    expect(await send(url)).toMatchObject({ status, headers });
    expect(requests).toHaveLength(1);
  });

  test('keeps no cookie and no copy', async () => {
    const { url, requests } = await serveHttps(response =>
      response
        .setHeader('Set-Cookie', 'session=1')
        .setHeader('Cache-Control', 'public, max-age=600')
        .end(),
    );

    await send(url);
    await send(url);

    expect(requests).toHaveLength(2);
    expect(requests[1].headers.cookie).toBeUndefined();
  });

  test('reuses a connection within an endpoint only, and closes it when idle', async () => {
    const { url, sockets, allClosed } = await serveHttps();

    await send(url);
    await send(url);
    expect(sockets).toHaveLength(1);

    await send(url, { endpoint: 'indexer' });
    expect(sockets).toHaveLength(2);
    await allClosed();
  });

  test.each(Object.keys(FRAMINGS))(
    'the size limit is exact, in bytes, with %s',
    async framing => {
      const body = TEXT.repeat(1000);
      const maxBytes = Buffer.byteLength(body);
      const { url } = await serveHttps(FRAMINGS[framing](body));

      expect(await send(url, { maxBytes })).toMatchObject({ body });
      expect(await send(url, { maxBytes: maxBytes - 1 })).toEqual({
        failure: 'too_large',
      });
    },
  );

  test.each([
    ['declares', { 'Content-Length': 5000 }, 'x'],
    ['has sent', {}, 'x'.repeat(2000)],
  ])('a reply that %s too much is not waited for', async (_, head, start) => {
    const { url, allClosed } = await serveHttps(response =>
      response.writeHead(200, head).write(start),
    );

    expect(await send(url, { maxBytes: 1000 })).toEqual({
      failure: 'too_large',
    });
    await allClosed();
  });
}
