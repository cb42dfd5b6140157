import * as v from 'valibot';
import {
  type Connection,
  type Endpoint,
  ENDPOINT_SECRETS,
  ENDPOINT_SETTINGS,
  type EndpointSettings,
} from '../../types/connection';
import type { Protection } from '../../types/connectionTest';
import type { EndpointName, Trust } from '../../types/transport';

export const ENDPOINTS: readonly EndpointName[] = ['manager', 'indexer'];

/** The endpoints that a connection has, each with its name. */
export const partsOf = <Part>(
  connection?: Partial<Connection<Part>>,
): [EndpointName, Part][] =>
  ENDPOINTS.flatMap(name => {
    const part = connection?.[name];
    return part ? [[name, part]] : [];
  });

export function trustOf({ insecure, pins }: EndpointSettings): Trust {
  if (insecure) {
    return { mode: 'insecure' };
  }
  return pins.length > 0 ? { mode: 'pinned', pins } : { mode: 'system' };
}

export const protectionOf = (endpoint: EndpointSettings): Protection =>
  endpoint.url.startsWith('http:') ? 'plain' : trustOf(endpoint).mode;

export const isVerified = (protection: Protection): boolean =>
  protection === 'system' || protection === 'pinned';

const WHOLE_ENDPOINT = v.object({
  ...ENDPOINT_SETTINGS.entries,
  ...ENDPOINT_SECRETS.entries,
});

/** Every setting and secret and nothing else, in a fixed order, with defaults for those not given. */
export const wholeEndpoint = (parts: Partial<Endpoint> = {}): Endpoint =>
  v.parse(WHOLE_ENDPOINT, { url: '', username: '', password: '', ...parts });
