import ipaddr from 'ipaddr.js';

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

/** The manager spells IPv6 in full. People write `2001:db8::17`. */
export const shortAddress = (text: string): string =>
  ipaddr.IPv6.isValid(text) ? ipaddr.IPv6.parse(text).toRFC5952String() : text;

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

/** The /24 or /64 around an address. The manager does not know a host's real mask. */
export function subnetOf(text = ''): string | undefined {
  const bits = familyOf(text) === ipaddr.IPv6 ? 64 : 24;
  const first = parseIp(`${text}/${bits}`);
  return first && `${first.toString()}/${bits}`;
}
