import type {
  Connection,
  ConnectionWithSecrets,
  Endpoint,
} from '../../types/connection';
import type { EndpointName } from '../../types/transport';
import { partsOf, wholeEndpoint } from './endpoint';

/** Everything but the trust settings. */
const identityOf = (endpoint: Partial<Endpoint>) =>
  JSON.stringify(wholeEndpoint({ ...endpoint, insecure: false, pins: [] }));

/** `stricter` means that the only change is "Allow insecure" turned off, or pins forgotten. */
export function changeBetween(
  before: Partial<Endpoint> = {},
  after: Endpoint,
): 'none' | 'stricter' | 'other' {
  const { insecure = false, pins = [] } = before;
  const trustsMore =
    (after.insecure && !insecure) ||
    after.pins.some(pin => !pins.includes(pin));
  if (trustsMore || identityOf(before) !== identityOf(after)) {
    return 'other';
  }
  return after.insecure === insecure && after.pins.length === pins.length
    ? 'none'
    : 'stricter';
}

/**
 * The endpoints that keep a setup from being saved. Each needs a passing test, except that
 * withdrawing trust can always be saved: it is the very thing that makes the test fail.
 */
export function blockingSave(
  setup: ConnectionWithSecrets,
  saved: Connection<Partial<Endpoint>> | undefined,
  passed: EndpointName[],
): EndpointName[] {
  const changes = partsOf(setup).map(([name, endpoint]) => ({
    name,
    change: changeBetween(saved?.[name], endpoint),
  }));
  const withdrawing = changes.some(({ change }) => change === 'stricter');

  return changes
    .filter(
      ({ name, change }) =>
        !passed.includes(name) && (change === 'other' || !withdrawing),
    )
    .map(({ name }) => name);
}
