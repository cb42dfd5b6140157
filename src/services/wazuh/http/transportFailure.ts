import { addressOf, isPrivateHost } from '../../../rules/connection/address';
import type { EndpointSettings } from '../../../types/connection';
import type { NetworkKind } from '../../../types/device';
import type { Failure } from '../../../types/failure';
import type { TransportFailure } from '../../../types/transport';

const KINDS = {
  dns: 'nameNotFound',
  refused: 'refused',
  local_network_denied: 'localNetworkDenied',
  cancelled: 'cancelled',
  dropped: 'dropped',
  too_large: 'tooLarge',
  not_tls: 'notTls',
  client_certificate: 'clientCertificate',
  tls: 'tls',
} as const;

/** What it means that an exchange ended without a reply. */
export function transportFailure(
  { failure, certificate }: TransportFailure,
  { url, pins }: EndpointSettings,
  network: NetworkKind,
): Failure {
  if (network === 'none') {
    return { kind: 'offline' };
  }
  const host = addressOf(url)?.host ?? '';
  switch (failure) {
    case 'timeout':
    case 'unreachable':
      return {
        kind: failure,
        suspectVpn: network === 'cellular' && isPrivateHost(host),
      };
    case 'untrusted':
    case 'wrong_host':
      return { kind: 'untrustedCertificate', host, certificate };
    case 'pin_mismatch':
      return { kind: 'certificateChanged', pins, certificate };
    default:
      return { kind: KINDS[failure] };
  }
}
