import type {
  Connection,
  ConnectionWithSecrets,
  Endpoint,
} from '../../types/connection';
import type { EndpointName } from '../../types/transport';
import { sameOrigin } from './address';
import { partsOf, wholeEndpoint } from './endpoint';

/** Everything but the trust settings. */
const identityOf = (endpoint: Partial<Endpoint>) =>
  JSON.stringify(wholeEndpoint({ ...endpoint, insecure: false, pins: [] }));

/** `stricter` means only that "Allow insecure" is turned off, pins are forgotten or a client certificate is removed. */
export function changeBetween(
  before: Partial<Endpoint> = {},
  after: Endpoint,
): 'none' | 'stricter' | 'other' {
  const { insecure = false, pins = [] } = before;
  const trustsMore =
    (after.insecure && !insecure) ||
    after.pins.some(pin => !pins.includes(pin));
  const removesCertificate =
    before.clientCertificate && !after.clientCertificate;
  const kept = removesCertificate
    ? { ...before, clientCertificate: undefined }
    : before;
  if (trustsMore || identityOf(kept) !== identityOf(after)) {
    return 'other';
  }
  return !removesCertificate &&
    after.insecure === insecure &&
    after.pins.length === pins.length
    ? 'none'
    : 'stricter';
}

/** A saved endpoint whose login the keychain has lost is as good as new. */
const needsTest = (before: Partial<Endpoint> | undefined, after: Endpoint) =>
  before?.password === undefined || changeBetween(before, after) === 'other';

/**
 * The endpoints that keep a setup from being saved. Each new or edited one needs a passing test, except that
 * withdrawing trust can always be saved: it is the very thing that makes the test fail.
 */
export const blockingSave = (
  setup: ConnectionWithSecrets,
  saved: Connection<Partial<Endpoint>> | undefined,
  passed: EndpointName[],
): EndpointName[] =>
  partsOf(setup).flatMap(([name, endpoint]) =>
    !passed.includes(name) && needsTest(saved?.[name], endpoint) ? [name] : [],
  );

/** Whether any saved endpoint now has another scheme, host or port. */
export const hasMoved = (setup: Connection, saved?: Connection): boolean =>
  partsOf(saved).some(
    ([name, { url }]) => setup[name] && !sameOrigin(url, setup[name].url),
  );
