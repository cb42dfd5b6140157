import type { EndpointSettings } from '../types/connection';
import type { Protection } from '../types/connectionTest';
import type { Trust } from '../types/transport';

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
