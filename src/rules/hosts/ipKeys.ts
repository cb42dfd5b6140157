import ipaddr from 'ipaddr.js';
import { searchTermOf } from '../../utils/text';

type Ip = ipaddr.IPv4 | ipaddr.IPv6;

const familyOf = (text: string) =>
  text.includes(':') ? ipaddr.IPv6 : ipaddr.IPv4;

/** A host's address. One that was enrolled for a range counts as the range's first. */
export function parseIp(text: string): Ip | undefined {
  try {
    const family = familyOf(text);
    return text.includes('/')
      ? family.networkAddressFromCIDR(text)
      : family.parse(text);
  } catch {
    return undefined;
  }
}

/** Text that sorts as the address does, with IPv4 before IPv6. */
export function ipKeyOf(ip: Ip): string {
  const bytes = ip.toByteArray();
  return String.fromCharCode(bytes.length, ...bytes);
}

/** The manager spells IPv6 in full. People write `2001:db8::17`, and `10.0.0.5` for `::ffff:10.0.0.5`. */
export function shortAddress(text: string): string {
  if (!ipaddr.IPv6.isValid(text)) {
    return text;
  }
  const ip = ipaddr.IPv6.parse(text);
  return ip.isIPv4MappedAddress()
    ? ip.toIPv4Address().toString()
    : ip.toRFC5952String();
}

/** A search term, with an IPv4 address that was typed in its IPv6 form spelt as it is shown. */
export const addressTermOf = (typed?: string): string =>
  searchTermOf(typed).replace(/^\[?::ffff:(\d+\.[\d.]*)\]?/, '$1');

/** `10.64.3.*` as a pattern. A star is special only in what looks like an IPv4 address. */
export const addressPatternOf = (term: string): RegExp | undefined =>
  /^(?=.*\d)(?=.*\.)(?=.*\*)[\d.*]{3,15}$/.test(term)
    ? new RegExp(`^${term.replaceAll('.', '\\.').replace(/\*+/g, '.*')}$`)
    : undefined;

/** An IPv6 address as the manager spells it. */
export const fullSpelling = (ip?: Ip): string | undefined =>
  ip instanceof ipaddr.IPv6
    ? ip.parts.map(part => part.toString(16).padStart(4, '0')).join(':')
    : undefined;

/** The first and last key of a typed CIDR range or IPv6 address. `10.10` is neither. */
export function keyRangeOf(typed: string): [string, string] | undefined {
  const text = typed.replace(/[\s[\]]/g, '');
  const range = ipaddr.IPv6.isValid(text) ? `${text}/128` : text;
  if (
    !ipaddr.IPv4.isValidCIDRFourPartDecimal(range) &&
    !ipaddr.IPv6.isValidCIDR(range)
  ) {
    return undefined;
  }
  const family = familyOf(range);
  return [
    ipKeyOf(family.networkAddressFromCIDR(range)),
    ipKeyOf(family.broadcastAddressFromCIDR(range)),
  ];
}

/** The part of a key that an address shares with its /24 or /64. The manager does not know a host's real mask. */
export const subnetKeyOf = (ipKey: string): string =>
  ipKey.slice(0, ipKey.charCodeAt(0) === 4 ? 4 : 9);

export function subnetNameOf(subnetKey: string): string {
  const bytes = Array.from(
    { length: subnetKey.charCodeAt(0) },
    (_, place) => subnetKey.charCodeAt(place + 1) || 0,
  );
  return `${ipaddr.fromByteArray(bytes).toString()}/${
    8 * (subnetKey.length - 1)
  }`;
}
