import { makeCertificates } from '../../dev/servers/certificates';
import { clientCertificateCases } from './clientCertificateCases';
import { exchangeCases } from './exchangeCases';
import { failureCases } from './failureCases';
import { stopServers } from './servers';
import { trustCases } from './trustCases';

/** The only names that exist. Each runner stands in for the name server, so none is asked. */
export const NAMES = { localhost: ['::1', '127.0.0.1'] };

/** What every transport must do. `start` gets the authority that its system trust is to hold. */
export function transportCases(start) {
  let transport;
  let count = 0;

  beforeAll(async () => {
    transport = start((await makeCertificates()).authority);
  });
  afterEach(() => {
    transport.reset();
    stopServers();
  });
  afterAll(() => transport.stop());

  const client = {
    send: (url, changes = {}) =>
      transport.request({
        id: String(++count),
        endpoint: 'manager',
        method: 'GET',
        url,
        headers: { Authorization: 'Bearer secret' },
        timeoutMs: 20_000,
        ceilingMs: 60_000,
        maxBytes: 1_000_000,
        trust: { mode: 'system' },
        ...changes,
      }),
    open: certificate => transport.openClientCertificate(certificate),
    cancel: id => transport.cancel(id),
    reset: () => transport.reset(),
  };

  describe('trust', () => trustCases(client));
  describe('client certificates', () => clientCertificateCases(client));
  describe('an exchange', () => exchangeCases(client));
  describe('failures', () => failureCases(client));
}
