import * as v from 'valibot';
import { requireSupport } from '../../../rules/versions';
import type { Login, LoginGuard } from '../../../types/connection';
import { FailureError, stopIfCancelled } from '../../../utils/failure';
import type { Http, HttpRequest } from '../http/createHttp';
import { readJson } from '../http/replies';
import { refusalOf } from './refusals';
import { type IndexedSubject, INDICES } from './schema';
import { withBasicAuth } from './withBasicAuth';

const endpoint = 'indexer';

export interface IndexerAccess {
  http: Http;
  login: Login;
  guard: LoginGuard;
  /** The manager's version, if it is known. The indexer does not tell Wazuh's. */
  platformVersion(signal?: AbortSignal): Promise<string | undefined>;
}

/** An aggregation's definition, the reply paths that it needs, and the schema that reads its result. */
export interface Aggregation<Value> {
  aggs?: object;
  /** The paths of the reply to send. A stock indexer does not compress, so every byte counts. */
  keep: string[];
  read: v.GenericSchema<unknown, Value>;
}

/**
 * Searches one kind of data for one caller, and gives a whole result or rejects. There are no
 * hits and no total unless the body asks for them.
 */
export type Search = <Result>(
  body: object,
  measure: Aggregation<Result>,
) => Promise<Result>;

const Coverage = v.looseObject({
  timed_out: v.boolean(),
  _shards: v.object({ total: v.number(), successful: v.number() }),
});

const ALWAYS_KEPT = [
  'error',
  'timed_out',
  '_shards.total',
  '_shards.successful',
];

export function createApi({
  http,
  login,
  guard,
  platformVersion,
}: IndexerAccess) {
  const send = withBasicAuth(http, login, guard);

  async function ask(
    subject: IndexedSubject | 'health',
    request: HttpRequest,
    signal?: AbortSignal,
  ) {
    const reply = await send(request, signal);
    if (reply.status !== 200) {
      throw refusalOf(reply, subject);
    }
    return reply;
  }

  async function wholeResult<Result>(
    subject: IndexedSubject,
    body: object,
    { aggs, keep, read }: Aggregation<Result>,
    signal?: AbortSignal,
  ) {
    const request: HttpRequest = {
      method: 'POST',
      path: `/${INDICES[subject]}/_search`,
      query: {
        allow_partial_search_results: false,
        filter_path: Array.from(new Set([...ALWAYS_KEPT, ...keep])).join(),
      },
      body: { size: 0, track_total_hits: false, aggs, ...body },
    };
    const found = readJson(
      Coverage,
      await ask(subject, request, signal),
      endpoint,
    );
    // A pattern that matches no index is answered like one with no matches.
    if (found._shards.total === 0) {
      throw new FailureError({ kind: 'missingIndex', endpoint, subject });
    }
    if (found.timed_out || found._shards.successful < found._shards.total) {
      throw new FailureError({ kind: 'partialResult', endpoint });
    }
    const result = v.safeParse(read, found, { abortEarly: true });
    if (!result.success) {
      throw new FailureError({ kind: 'malformed', endpoint });
    }
    return result.output;
  }

  const searcher =
    (subject: IndexedSubject, signal?: AbortSignal): Search =>
    async (body, measure) => {
      const result = wholeResult(subject, body, measure, signal);
      // Its failure waits for the verdict on the version, which is the more useful to hear.
      result.catch(() => {});
      const version = await platformVersion(signal);
      stopIfCancelled(signal);
      if (version) {
        requireSupport(version, subject);
      }
      return result;
    };

  return { ask, searcher };
}
