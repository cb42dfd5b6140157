import { addressOf, isPrivateHost } from '../../../rules/connection/address';
import type { Endpoint, Login } from '../../../types/connection';
import type { NetworkKind } from '../../../types/device';
import type { Failure } from '../../../types/failure';
import type { EndpointName, TransportFailure } from '../../../types/transport';

const KINDS = {
  dns: 'nameNotFound',
  bad_name: 'nameUnusable',
  refused: 'refused',
  stalled: 'stalled',
  too_slow: 'tooSlow',
  local_network_denied: 'localNetworkDenied',
  cancelled: 'cancelled',
  dropped: 'dropped',
  too_large: 'tooLarge',
  not_tls: 'notTls',
  pkcs12_password: 'clientCertificateUnreadable',
  pkcs12_unreadable: 'clientCertificateUnreadable',
  tls: 'tls',
} as const;

/** What it means that an exchange ended without a reply. */
export function transportFailure(
  { failure, certificate }: TransportFailure,
  endpoint: EndpointName,
  { url, pins, clientCertificate }: Omit<Endpoint, keyof Login>,
  network: NetworkKind,
): Failure {
  if (network === 'none') {
    return { kind: 'offline' };
  }
  const host = addressOf(url)?.host ?? '';
  const turnedAway = clientCertificate
    ? 'clientCertificateRejected'
    : 'clientCertificate';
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
    case 'client_certificate':
      return { kind: turnedAway };
    case 'dropped_after_asking':
      // A stock indexer asks for a certificate and does without. A manager asks only if it needs one.
      return endpoint === 'indexer' && !clientCertificate
        ? { kind: 'dropped' }
        : { kind: turnedAway, hungUp: true };
    default:
      return { kind: KINDS[failure] };
  }
}
