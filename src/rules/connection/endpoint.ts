import type { Connection, EndpointSettings } from '../../types/connection';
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
