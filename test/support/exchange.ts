import { randomUUID } from 'node:crypto';
import { makeCertificates } from '../../dev/servers/certificates';
import { createNodeTransport } from '../../dev/transport/nodeTransport';
import type { TransportRequest } from '../../src/types/transport';

export const requestTo = (
  url: string,
  changes: Partial<TransportRequest> = {},
): TransportRequest => ({
  id: randomUUID(),
  endpoint: 'manager',
  method: 'GET',
  url,
  headers: {},
  timeoutMs: 20_000,
  ceilingMs: 60_000,
  maxBytes: 32_000_000,
  trust: { mode: 'system' },
  ...changes,
});

/** One raw request on a connection of its own, below the app's clients. */
export async function exchange(
  url: string,
  changes?: Partial<TransportRequest>,
) {
  const transport = createNodeTransport(await makeCertificates());
  const outcome = await transport.request(requestTo(url, changes));
  transport.reset();
  return outcome;
}
