import { X509Certificate } from 'node:crypto';
import { issue, makeCertificates } from '../../dev/servers/certificates';
import {
  exportPkcs12,
  makeClientCertificates,
} from '../../dev/servers/clientCertificates';
import { OK, serveCounting, serveHttps } from './servers';

const REFUSED = { failure: 'client_certificate' };
const HUNG_UP = { failure: 'dropped_after_asking' };

const sayWho = (response, request) =>
  request.url === '/drop'
    ? response.destroy()
    : response.end(request.socket.getPeerCertificate().subject?.CN ?? 'nobody');

export function clientCertificateCases({ send, open, reset }) {
  let made;
  beforeAll(async () => {
    made = await makeClientCertificates();
  });
  const as = name => ({ clientCertificate: made[name] });

  test.each([
    ['the documented export', undefined],
    ['the default export', ''],
  ])('%s opens, and says whose it is', async (_, options) => {
    expect(await open(exportPkcs12(made.pems, options))).toMatchObject({
      subject: 'CN=on-call phone',
      issuer: 'CN=Client issuer',
      notAfter: Date.parse(new X509Certificate(made.pems[1]).validTo),
    });
  });

  test.each([
    ['a wrong password', () => ({ password: 'wrong' }), 'pkcs12_password'],
    ['no password', () => ({ password: '' }), 'pkcs12_password'],
    [
      'PEM',
      () => ({ pkcs12: btoa(made.pems.join('\n')) }),
      'pkcs12_unreadable',
    ],
    [
      'half of one',
      () => ({ pkcs12: made.phone.pkcs12.slice(0, 800) }),
      'pkcs12_unreadable',
    ],
    [
      'one with no key',
      () => exportPkcs12(made.pems, '-nokeys'),
      'pkcs12_unreadable',
    ],
  ])(
    '%s does not open, and nothing is sent with it',
    async (_, change, failure) => {
      const { url, sockets } = await serveHttps();
      const clientCertificate = { ...made.phone, ...change() };

      expect(await open(clientCertificate)).toEqual({ failure });
      expect(await send(url, { clientCertificate })).toEqual({ failure });
      expect(sockets).toEqual([]);
    },
  );

  describe.each(['TLSv1.2', 'TLSv1.3'])('on %s', maxVersion => {
    const asking = options =>
      serveHttps(sayWho, {
        maxVersion,
        requestCert: true,
        ca: made.root.cert,
        ...options,
      });
    const optional = { rejectUnauthorized: false };

    test('one is sent with its intermediate, under each trust policy', async () => {
      const { url } = await asking();
      const pins = [(await makeCertificates()).trusted.sha256];
      for (const mode of ['system', 'pinned', 'insecure']) {
        expect(
          await send(url, { ...as('phone'), trust: { mode, pins } }),
        ).toMatchObject({ body: 'on-call phone' });
      }
    });

    test('one with an RSA key works', async () => {
      const { key, cert } = await issue(
        { CN: 'rsa' },
        {
          keyType: 'rsa',
          extensions: [{ name: 'extKeyUsage', clientAuth: true }],
        },
      );
      const { url } = await asking(optional);
      expect(
        await send(url, { clientCertificate: exportPkcs12([key, cert]) }),
      ).toMatchObject({ body: 'rsa' });
    });

    test('a server that does not ask works as before', async () => {
      const { url } = await serveHttps(undefined, { maxVersion });
      expect(await send(url, as('phone'))).toMatchObject(OK);
    });

    test.each([
      ['selfSigned', { mode: 'system' }, 'untrusted'],
      ['wrongName', { mode: 'system' }, 'wrong_host'],
      ['trusted', { mode: 'pinned', pins: [] }, 'pin_mismatch'],
    ])(
      'a %s server that is refused never sees it',
      async (kind, trust, failure) => {
        const server = await asking({ kind });
        const relay = await serveCounting(server.url);

        expect(await send(relay.url, { ...as('tablet'), trust })).toMatchObject(
          { failure },
        );
        await relay.allClosed();

        expect(server.handshakes).toEqual([]);
        // After its greeting, the client has room for an alert and no more.
        expect(
          relay.sizes.slice(1).reduce((sum, size) => sum + size, 0),
        ).toBeLessThan(100);
      },
    );

    test('its authority gains no trust as a signer of servers', async () => {
      const { key, cert } = await issue(
        { CN: 'localhost' },
        {
          ca: made.root,
          extensions: [
            {
              name: 'subjectAltName',
              altNames: [{ type: 7, ip: '127.0.0.1' }],
            },
          ],
        },
      );
      const { url } = await asking({ key, cert });
      expect(await send(url, as('tablet'))).toMatchObject({
        failure: 'untrusted',
      });
    });

    test('no connection or session outlives a change or a removal', async () => {
      const { url, handshakes, allClosed } = await asking(optional);
      const seen = [];
      for (const changes of [
        as('phone'),
        as('tablet'),
        {},
        { endpoint: 'indexer' },
      ]) {
        seen.push((await send(url, changes)).body);
      }

      expect(seen).toEqual([
        'on-call phone',
        'on-call tablet',
        'nobody',
        'nobody',
      ]);
      expect(handshakes.map(({ resumed }) => resumed)).toEqual(
        Array(4).fill(false),
      );
      reset();
      await allClosed();
    });

    // The server's alert, if it sends one, races with its closing of the connection.
    test.each(['missing', 'stranger', 'expired'])(
      'a %s one is turned away',
      async name => {
        const { url, requests } = await asking();
        expect([REFUSED, HUNG_UP]).toContainEqual(await send(url, as(name)));
        expect(requests).toEqual([]);
      },
    );

    test('a hang-up is suspect only until the server has answered', async () => {
      const { url } = await asking(optional);
      expect(await send(`${url}/drop`)).toEqual(HUNG_UP);
      expect(await send(url)).toMatchObject({ body: 'nobody' });
      expect(await send(`${url}/drop`)).toEqual({ failure: 'dropped' });
    });
  });
}
