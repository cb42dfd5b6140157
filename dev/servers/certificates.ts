import { X509Certificate } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { generate } from 'selfsigned';
import { fingerprintOf } from '../transport/describeCertificate';

export type CertificateKind =
  | 'trusted'
  | 'selfSigned'
  | 'expired'
  | 'wrongName';

export interface ServerIdentity {
  key: string;
  cert: string;
  sha256: string;
}

/** `authority` is the PEM of the root that signed every kind but `selfSigned`. */
export type Certificates = { authority: string } & Record<
  CertificateKind,
  ServerIdentity
>;

type Options = NonNullable<Parameters<typeof generate>[1]>;
type Extension = NonNullable<Options['extensions']>[number];

const STOCK_MANAGER = {
  C: 'US',
  ST: 'California',
  L: 'San Francisco',
  O: 'Wazuh',
  CN: 'wazuh.com',
};

const issuedFor = (name: string, ...addresses: string[]): Extension => ({
  name: 'subjectAltName',
  altNames: [
    { type: 2, value: name },
    ...addresses.map(ip => ({ type: 7 as const, ip })),
  ],
});

export const AS_AUTHORITY: Options = {
  extensions: [
    { name: 'basicConstraints', cA: true, critical: true },
    { name: 'keyUsage', keyCertSign: true, critical: true },
  ],
};

export async function issue(
  subject: Record<string, string>,
  options: Options,
): Promise<ServerIdentity> {
  const { private: key, cert } = await generate(
    Object.entries(subject).map(([shortName, value]) => ({ shortName, value })),
    {
      // RSA keys would add seconds to every test file.
      keyType: 'ec',
      algorithm: 'sha256',
      notBeforeDate: addDays(Date.now(), -30),
      ...options,
    },
  );
  return { key, cert, sha256: fingerprintOf(new X509Certificate(cert)) };
}

async function issueAll(): Promise<Certificates> {
  const ca = await issue(
    { CN: 'Bartizan development authority' },
    AS_AUTHORITY,
  );
  const loopback = {
    ca,
    extensions: [issuedFor('localhost', '127.0.0.1', '::1')],
  };
  const [trusted, selfSigned, expired, wrongName] = await Promise.all([
    issue({ CN: 'localhost' }, loopback),
    issue(STOCK_MANAGER, { extensions: [issuedFor('localhost')] }),
    issue(
      { CN: 'localhost' },
      { ...loopback, notAfterDate: addDays(Date.now(), -3) },
    ),
    issue(
      { CN: 'other.example' },
      { ca, extensions: [issuedFor('other.example')] },
    ),
  ]);
  return { authority: ca.cert, trusted, selfSigned, expired, wrongName };
}

let certificates: Promise<Certificates> | undefined;

/** The certificates of this process's stand-in servers. No key ever outlives the process. */
export function makeCertificates(): Promise<Certificates> {
  certificates ??= issueAll();
  return certificates;
}
