import axios, { type AxiosAdapter } from 'axios';
import { nanoid } from 'nanoid/non-secure';
import { trustOf } from '../../../rules/connection/endpoint';
import type { Endpoint, Login, WaitListener } from '../../../types/connection';
import type { DeviceServices } from '../../../types/device';
import type { EndpointName, HttpReply } from '../../../types/transport';
import { cancellable } from '../../../utils/async';
import { FailureError } from '../../../utils/failure';
import { isAllowed } from './allowList';
import { transportFailure } from './transportFailure';

const MAX_REPLY_BYTES = 32 * 1024 * 1024;

/** Enough for 15 MB at 500 kbit/s. */
const CEILING_MS = 5 * 60_000;

/** The server that an HTTP client talks to, and the device services that it needs. */
export interface HttpTarget {
  endpoint: EndpointName;
  server: Omit<Endpoint, keyof Login>;
  device: Pick<DeviceServices, 'transport' | 'network'>;
  /** Sees every reply that came from the API itself. */
  onReply?(reply: HttpReply, sentAt: number): void;
  onWait?: WaitListener;
}

/** Hands axios's request to the transport. Nothing else calls the transport's `request`. */
export const transportAdapter =
  (route: HttpTarget, signal?: AbortSignal): AxiosAdapter =>
  async config => {
    const { endpoint, server, device } = route;
    const method = String(config.method).toUpperCase();
    if (!isAllowed(endpoint, method, config.url ?? '')) {
      throw new FailureError({ kind: 'notAllowed', endpoint });
    }
    const id = nanoid();
    const seemsOffline = () => device.network.current() === 'none';
    const seemedOffline = seemsOffline();
    const headers = Object.fromEntries([
      ...server.headers.map(({ name, value }) => [name, value]),
      ...Object.entries(config.headers.toJSON(true)),
    ]);
    const reply = await cancellable(
      signal,
      () =>
        device.transport.request({
          id,
          endpoint,
          method,
          url: axios.getUri(config),
          headers,
          body: config.data,
          timeoutMs: config.timeout ?? 0,
          ceilingMs: CEILING_MS,
          maxBytes: MAX_REPLY_BYTES,
          trust: trustOf(server),
          clientCertificate: server.clientCertificate,
        }),
      () => device.transport.cancel(id),
    );
    const reached = !('failure' in reply) || reply.certificate;
    if (reached && seemedOffline && seemsOffline()) {
      device.network.set('other');
    }
    if ('failure' in reply) {
      const failure = transportFailure(
        reply,
        endpoint,
        server,
        device.network.current(),
      );
      throw new FailureError({ ...failure, endpoint });
    }
    return {
      data: reply,
      status: reply.status,
      statusText: '',
      headers: reply.headers,
      config,
    };
  };
