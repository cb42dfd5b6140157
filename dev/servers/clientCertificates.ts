import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays } from 'date-fns/addDays';
import { PORTABLE_EXPORT_OPTIONS } from '../../src/rules/connection/pkcs12';
import type { ClientCertificate } from '../../src/types/transport';
import { CLIENT_CERTIFICATE_PASSWORD as password } from '../logins';
import { AS_AUTHORITY, issue } from './certificates';

/** Packs a key and its certificates with the `openssl` command, as a user would. */
export function exportPkcs12(
  pems: string[],
  options = PORTABLE_EXPORT_OPTIONS,
): ClientCertificate {
  const folder = mkdtempSync(join(tmpdir(), 'bartizan-pkcs12-'));
  try {
    writeFileSync(join(folder, 'all.pem'), pems.join('\n'));
    const line = `pkcs12 -export -in all.pem -passout pass:${password} ${options}`;
    const packed = execFileSync('openssl', line.trim().split(' '), {
      cwd: folder,
    });
    return { pkcs12: packed.toString('base64'), password };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

async function issueAll() {
  const root = await issue({ CN: 'Client root' }, AS_AUTHORITY);
  const ca = await issue(
    { CN: 'Client issuer' },
    { ...AS_AUTHORITY, ca: root },
  );
  const client = (name: string, options: Parameters<typeof issue>[1]) =>
    issue(
      { CN: name },
      { extensions: [{ name: 'extKeyUsage', clientAuth: true }], ...options },
    );
  const [phone, tablet, expired, stranger] = await Promise.all([
    client('on-call phone', { ca }),
    client('on-call tablet', { ca }),
    client('old phone', { ca, notAfterDate: addDays(Date.now(), -3) }),
    client('stranger', {}),
  ]);
  const pems = [phone.key, phone.cert, ca.cert];

  return {
    /** Servers trust only this, so a client has to send its intermediate. */
    root,
    /** The key, certificate and intermediate of `phone`. */
    pems,
    phone: exportPkcs12(pems),
    tablet: exportPkcs12([tablet.key, tablet.cert, ca.cert, root.cert]),
    expired: exportPkcs12([expired.key, expired.cert, ca.cert]),
    stranger: exportPkcs12([stranger.key, stranger.cert]),
  };
}

let certificates: ReturnType<typeof issueAll> | undefined;

/** Client certificates for this process's stand-in servers. */
export function makeClientCertificates() {
  certificates ??= issueAll();
  return certificates;
}
