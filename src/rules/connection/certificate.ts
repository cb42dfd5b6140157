import ipaddr from 'ipaddr.js';
import type { Certificate } from '../../types/transport';
import type { Address } from './address';

export type CertificateProblem =
  | 'selfSigned'
  | 'unknownIssuer'
  | 'wrongName'
  | 'noName'
  | 'expired'
  | 'notYetValid';

/** The only names on the certificates that Wazuh makes for its manager and its all-in-one indexer. */
const STOCK_NAMES = ['localhost', '127.0.0.1', 'wazuh.indexer'];

const canonical = (name: string) =>
  ipaddr.isValid(name) ? ipaddr.parse(name).toString() : name.toLowerCase();

const covers = (name: string, host: string) =>
  canonical(name) === canonical(host) ||
  (!ipaddr.isValid(host) && canonical(name) === host.replace(/^[^.]+/, '*'));

/** Explains, as far as the certificate shows, why the system refused it. It decides no trust. */
export function certificateProblems(
  certificate: Certificate,
  host: string,
  now: number,
): CertificateProblem[] {
  const {
    subject,
    issuer,
    names,
    notBefore = -Infinity,
    notAfter = Infinity,
  } = certificate;
  const found: [CertificateProblem, unknown][] = [
    ['selfSigned', issuer === subject],
    ['noName', names?.length === 0],
    ['wrongName', names?.length && !names.some(name => covers(name, host))],
    ['expired', now > notAfter],
    ['notYetValid', now < notBefore],
  ];
  const doubts = found.flatMap(([doubt, holds]) => (holds ? [doubt] : []));
  return doubts.length > 0 ? doubts : ['unknownIssuer'];
}

export const looksStock = ({ names = [] }: Certificate): boolean =>
  names.length === 1 && names.every(name => STOCK_NAMES.includes(name));

/** Lets a distinguished name wrap between its parts. */
export const spacedName = (name?: string): string | undefined =>
  name?.replace(/,(?=\w+=)/g, ', ');

/** As openssl prints it: `AB:CD:…`. */
export const formatFingerprint = (sha256: string): string =>
  sha256.toUpperCase().replace(/..(?!$)/g, '$&:');

export const shortFingerprint = (sha256: string): string =>
  `${formatFingerprint(sha256.slice(0, 12))}…`;

/**
 * Prints the fingerprint when run on the machine that serves the address, where nobody can sit in
 * between. A stock install listens on loopback, and may not reach itself by its outside address.
 */
export function fingerprintCommand(
  { host, port }: Pick<Address, 'host' | 'port'>,
  certificate: Certificate,
): string {
  const own = host.includes(':') ? `[${host}]` : host;
  const target = `${looksStock(certificate) ? 'localhost' : own}:${port}`;
  return `openssl s_client -connect '${target}' </dev/null | openssl x509 -noout -fingerprint -sha256`;
}
