import axios from 'axios';
import type { Failure } from '../../../types/failure';
import type { EndpointName, HttpReply } from '../../../types/transport';
import { FailureError, failureOf } from '../../../utils/failure';
import { type HttpTarget, transportAdapter } from './adapter';
import { nonApiReply } from './nonApiReply';

const TIMEOUT_MS = 15_000;

const WORTH_A_RETRY: Failure['kind'][] = [
  'nameNotFound',
  'refused',
  'unreachable',
  'timeout',
  'dropped',
  'gateway',
];

export type Query = Record<string, string | number | boolean | undefined>;

export interface HttpRequest {
  method: 'GET' | 'POST';
  /** Must be on the allow-list. */
  path: string;
  query?: Query;
  /** Sent as JSON. */
  body?: object;
  authorization?: string;
}

export interface Http {
  endpoint: EndpointName;
  /**
   * Resolves with whatever the API answered, at any status. Rejects when nothing answered, or
   * when something else did, such as a proxy.
   */
  send(request: HttpRequest, signal?: AbortSignal): Promise<HttpReply>;
}

/** Decides when an attempt may start, and sees its reply. */
export type RateLimiter = (
  attempt: () => Promise<HttpReply>,
  signal?: AbortSignal,
) => Promise<HttpReply>;

export function createHttp(
  route: HttpTarget,
  pace: RateLimiter = attempt => attempt(),
): Http {
  const { endpoint, server, device } = route;
  const client = axios.create({
    baseURL: server.url,
    allowAbsoluteUrls: false,
    timeout: TIMEOUT_MS,
    paramsSerializer: { encode: encodeURIComponent },
    transformResponse: [],
  });

  async function once(
    { method, path, query, body, authorization }: HttpRequest,
    signal?: AbortSignal,
  ) {
    if (device.network.current() === 'none') {
      throw new FailureError({ kind: 'offline' });
    }
    let sentAt = 0;
    const reply = await pace(async () => {
      sentAt = Date.now();
      const { data } = await client.request<HttpReply>({
        adapter: transportAdapter(route, signal),
        method,
        url: path,
        params: query,
        data: body,
        headers: {
          Accept: 'application/json',
          'Content-Type': body ? 'application/json' : false,
          Authorization: authorization ?? false,
        },
      });
      return data;
    }, signal);
    const failure = nonApiReply(reply);
    if (failure) {
      throw new FailureError({ ...failure, endpoint });
    }
    route.onReply?.(reply, sentAt);
    return reply;
  }

  return {
    endpoint,
    send: (request, signal) =>
      once(request, signal).catch(error => {
        if (WORTH_A_RETRY.includes(failureOf(error).kind)) {
          return once(request, signal);
        }
        throw error;
      }),
  };
}
