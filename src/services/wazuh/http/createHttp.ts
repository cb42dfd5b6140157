import { Semaphore } from 'async-mutex';
import axios from 'axios';
import type { WaitListener } from '../../../types/connection';
import type { Failure } from '../../../types/failure';
import type { EndpointName, HttpReply } from '../../../types/transport';
import { FailureError, failureOf } from '../../../utils/failure';
import { type HttpTarget, transportAdapter } from './adapter';
import { nonApiReply } from './nonApiReply';

/** How long a request may go without any more of its reply. */
const TIMEOUT_MS = 15_000;
/** Further requests wait here, before their time starts, and not in a queue of the platform's. */
const MOST_AT_ONCE = 16;

const WORTH_A_RETRY: Failure['kind'][] = [
  'nameNotFound',
  'refused',
  'unreachable',
  'timeout',
  'stalled',
  'dropped',
  'gateway',
];

const isWorthARetry = (failure: Failure) =>
  WORTH_A_RETRY.includes(failure.kind) || 'hungUp' in failure;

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
  onWait?: WaitListener,
) => Promise<HttpReply>;

export function createHttp(
  route: HttpTarget,
  pace: RateLimiter = attempt => attempt(),
): Http {
  const { endpoint, server } = route;
  const slots = new Semaphore(MOST_AT_ONCE);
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
    let sentAt = 0;
    const attempt = async () => {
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
    };
    const reply = await slots.runExclusive(() =>
      pace(attempt, signal, route.onWait),
    );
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
        if (isWorthARetry(failureOf(error))) {
          return once(request, signal);
        }
        throw error;
      }),
  };
}
