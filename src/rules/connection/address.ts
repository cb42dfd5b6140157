import ipaddr from 'ipaddr.js';
import { URL } from 'whatwg-url-minimum';
import type { EndpointName } from '../../types/transport';
import { withoutInvisibleMarks } from '../../utils/text';

export const USUAL_PORT: Record<EndpointName, number> = {
  manager: 55000,
  indexer: 9200,
};

const MAX_ADDRESS_LENGTH = 500;

export type AddressProblem =
  | 'addressMissing'
  | 'addressTooLong'
  | 'addressInvalid'
  | 'addressNotAscii'
  | 'addressScheme'
  | 'addressHasLogin'
  | 'addressHasQuery'
  | 'addressHasFragment'
  | 'addressPublicHttp';

export interface Address {
  /** What requests are sent to: normalised, with no trailing slash. */
  url: string;
  /** Scheme, host and port. Secrets and trust belong to an origin. */
  origin: string;
  /** An IPv6 address has no brackets here. */
  host: string;
  port: number;
  portGiven: boolean;
  encrypted: boolean;
}

const PRIVATE_RANGES = [
  'private',
  'loopback',
  'linkLocal',
  'uniqueLocal',
  'carrierGradeNat',
];

/** Names other than `localhost` never count: a name can resolve to anywhere. */
export const isPrivateHost = (host: string): boolean =>
  host === 'localhost' ||
  (ipaddr.isValid(host) &&
    PRIVATE_RANGES.includes(ipaddr.process(host).range()));

/** Drops what pasting and phone keyboards add: invisible marks, and spaces around punctuation. */
const withoutStraySpaces = (text: string): string =>
  withoutInvisibleMarks(text)
    .trim()
    .replace(/\s*([:/.])\s*/g, '$1');

const bracketed = (rest: string): string =>
  rest.replace(/^[^/]+/, host =>
    ipaddr.IPv6.isValid(host) ? `[${host}]` : host,
  );

/** The parser takes `10.0.5` for 10.0.0.5 and `010.1.0.5` for 8.1.0.5: never the server that was meant. */
const isAsTyped = (hostname: string, location: string): boolean =>
  hostname.startsWith('[') ||
  (/^[\w.-]+$/.test(hostname) &&
    hostname === location.split(/[:/]/)[0]?.toLowerCase());

/** Reads an address as a person typed or pasted it. */
export function readAddress(typed: string): Address | AddressProblem {
  if (typed.length > MAX_ADDRESS_LENGTH) {
    return 'addressTooLong';
  }
  const text = withoutStraySpaces(typed);
  if (text === '') {
    return 'addressMissing';
  }
  if (/[^\s!-~]/.test(text)) {
    return 'addressNotAscii';
  }
  // A mistyped scheme, as in "https//host", would otherwise be read as a host name.
  if (/[\s\\]|^https?(?!:\/\/)[:/]/i.test(text)) {
    return 'addressInvalid';
  }
  const [, scheme = 'https', rest = ''] =
    /^(?:([a-z][a-z\d+.-]*):\/\/)?(.*)$/i.exec(text) ?? [];
  if (!/^https?$/i.test(scheme)) {
    return 'addressScheme';
  }
  if (/^[^/]*@/.test(rest)) {
    return 'addressHasLogin';
  }
  const mark = /[?#]/.exec(rest)?.[0];
  if (mark) {
    return mark === '?' ? 'addressHasQuery' : 'addressHasFragment';
  }
  const location = bracketed(rest);
  const url = /^\/|:\/\//.test(rest)
    ? null
    : URL.parse(`${scheme}://${location}`);
  if (!url || url.port === '0' || !isAsTyped(url.hostname, location)) {
    return 'addressInvalid';
  }
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const encrypted = url.protocol === 'https:';
  if (!encrypted && !isPrivateHost(host)) {
    return 'addressPublicHttp';
  }
  return {
    url: url.href.replace(/\/+$/, ''),
    origin: url.origin,
    host,
    port: Number(url.port) || (encrypted ? 443 : 80),
    // The parser forgets a port that is the scheme's own.
    portGiven: /^[^/]*:\d+(\/|$)/.test(location),
    encrypted,
  };
}

/** The address, or undefined when the text has any problem. */
export function addressOf(typed: string): Address | undefined {
  const address = readAddress(typed);
  return typeof address === 'string' ? undefined : address;
}

export function withUsualPort(url: string, endpoint: EndpointName): string {
  const changed = new URL(url);
  changed.port = String(USUAL_PORT[endpoint]);
  return changed.href.replace(/\/$/, '');
}

/** Whether two addresses name the same scheme, host and port. */
export function sameOrigin(one: string, other = ''): boolean {
  const origin = addressOf(one)?.origin;
  return origin !== undefined && origin === addressOf(other)?.origin;
}
