import type { X509Certificate } from 'node:crypto';
import type { Certificate } from '../../src/types/transport';

export const fingerprintOf = (leaf: X509Certificate): string =>
  leaf.fingerprint256.replaceAll(':', '').toLowerCase();

/** Node lists a name's parts a line each, widest first. Android writes them as RFC 2253 does. */
const oneLine = (name = '') => name.split('\n').reverse().join(',');

function namesOf({ subjectAltName = '' }: X509Certificate): string[] {
  return subjectAltName.match(/(?<=(?:^|, )(?:DNS|IP Address):)[^,]+/g) ?? [];
}

export const describeCertificate = (leaf: X509Certificate): Certificate => ({
  sha256: fingerprintOf(leaf),
  subject: oneLine(leaf.subject),
  issuer: oneLine(leaf.issuer),
  names: namesOf(leaf),
  notBefore: Date.parse(leaf.validFrom),
  notAfter: Date.parse(leaf.validTo),
});
