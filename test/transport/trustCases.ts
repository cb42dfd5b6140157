import { X509Certificate } from 'node:crypto';
import { makeCertificates } from '../../dev/servers/certificates';
import { OK, serveHttps } from './servers';

const OTHER_PIN = '0'.repeat(64);
const INSECURE = { trust: { mode: 'insecure' } };
const pinned = (...pins) => ({ trust: { mode: 'pinned', pins } });

const POLICIES = {
  system: () => ({}),
  'its pin': pin => pinned(pin),
  'two pins': pin => pinned(OTHER_PIN, pin),
  'another pin': () => pinned(OTHER_PIN),
  'no pins': () => pinned(),
  insecure: () => INSECURE,
};

const TABLE = [
  ['system', 'trusted', 'accepted'],
  ['system', 'selfSigned', 'untrusted'],
  ['system', 'expired', 'untrusted'],
  ['system', 'wrongName', 'wrong_host'],
  ...['trusted', 'selfSigned', 'expired', 'wrongName'].flatMap(kind => [
    ['its pin', kind, 'accepted'],
    ['another pin', kind, 'pin_mismatch'],
    ['insecure', kind, 'accepted'],
  ]),
  ['two pins', 'selfSigned', 'accepted'],
  ['no pins', 'trusted', 'pin_mismatch'],
];

export function trustCases({ send, reset }) {
  describe.each(['TLSv1.2', 'TLSv1.3'])('on %s', maxVersion => {
    const serve = kind => serveHttps(undefined, { kind, maxVersion });

    test.each(TABLE)('%s against %s: %s', async (policy, kind, expected) => {
      const { sha256 } = (await makeCertificates())[kind];
      const server = await serve(kind);

      const outcome = await send(server.url, POLICIES[policy](sha256));

      if (expected === 'accepted') {
        expect(outcome).toMatchObject(OK);
        return;
      }
      expect(outcome).toMatchObject({
        failure: expected,
        certificate: { sha256 },
      });
      await server.allClosed();
      expect(server.requests).toEqual([]);
      expect(server.handshakes.some(h => h.socket.bytesRead > 0)).toBe(false);
    });

    test.each([
      ['selfSigned', {}, 'untrusted'],
      ['wrongName', {}, 'wrong_host'],
      ['trusted', pinned(OTHER_PIN), 'pin_mismatch'],
    ])('insecure on, then off, refuses %s', async (kind, strict, failure) => {
      const server = await serve(kind);

      expect(await send(server.url, INSECURE)).toMatchObject(OK);
      expect(await send(server.url, strict)).toMatchObject({ failure });
      // A refused handshake must leave no session to resume either.
      expect(await send(server.url, strict)).toMatchObject({ failure });
      expect(server.requests).toHaveLength(1);
    });

    test('reset drops connections and sessions', async () => {
      const server = await serve('trusted');
      await send(server.url);

      reset();

      expect(await send(server.url)).toMatchObject(OK);
      expect(server.handshakes.map(h => h.resumed)).toEqual([false, false]);
    });
  });

  test('a changed certificate stops requests, unless both are pinned', async () => {
    const { selfSigned, expired } = await makeCertificates();
    const one = pinned(selfSigned.sha256);
    const both = pinned(selfSigned.sha256, expired.sha256);
    const { url, server } = await serveHttps(
      response => response.setHeader('Connection', 'close').end('ok'),
      { kind: 'selfSigned' },
    );
    expect(await send(url, one)).toMatchObject(OK);
    expect(await send(url, both)).toMatchObject(OK);

    server.setSecureContext(expired);

    expect(await send(url, both)).toMatchObject(OK);
    expect(await send(url, one)).toMatchObject({
      failure: 'pin_mismatch',
      certificate: { sha256: expired.sha256 },
    });
  });

  test('requests side by side each keep their own policy', async () => {
    const { url, requests } = await serveHttps(undefined, { kind: 'expired' });
    const pair = () => Promise.all([send(url, INSECURE), send(url)]);

    const outcomes = await Promise.all(Array.from({ length: 5 }, pair));

    expect(outcomes).toMatchObject(
      Array(5).fill([OK, { failure: 'untrusted' }]),
    );
    expect(requests).toHaveLength(5);
  });

  test('a refused certificate is described', async () => {
    const { cert, sha256 } = (await makeCertificates()).selfSigned;
    const { validFrom, validTo } = new X509Certificate(cert);
    const subject = 'CN=wazuh.com,O=Wazuh,L=San Francisco,ST=California,C=US';
    const { url } = await serveHttps(undefined, { kind: 'selfSigned' });

    expect((await send(url)).certificate).toEqual({
      sha256,
      subject,
      issuer: subject,
      names: ['localhost'],
      notBefore: Date.parse(validFrom),
      notAfter: Date.parse(validTo),
    });
  });

  test('a server with only a CBC suite works, as a stock manager needs', async () => {
    const { url } = await serveHttps(undefined, {
      maxVersion: 'TLSv1.2',
      ciphers: 'ECDHE-ECDSA-AES256-SHA',
    });
    expect(await send(url)).toMatchObject(OK);
  });
}
