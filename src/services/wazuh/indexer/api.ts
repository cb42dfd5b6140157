import * as v from 'valibot';
import type {
  Login,
  LoginGuard,
  SessionHolder,
} from '../../../types/connection';
import { withAssumption } from '../../../utils/async';
import { FailureError, stopIfCancelled } from '../../../utils/failure';
import type { Http, HttpRequest } from '../http/createHttp';
import { readJson } from '../http/replies';
import { refusalOf } from './refusals';
import { type IndexedSubject, type Schema, schemaFor } from './schema';
import { withBasicAuth } from './withBasicAuth';

const endpoint = 'indexer';

export interface IndexerAccess {
  http: Http;
  login: Login;
  guard: LoginGuard;
  session: SessionHolder;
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
export interface Search {
  <Result>(body: object, aggregation: Aggregation<Result>): Promise<Result>;
  schema: Schema;
}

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
  session,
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
    schema: Schema,
    subject: IndexedSubject,
    body: object,
    { aggs, keep, read }: Aggregation<Result>,
    signal?: AbortSignal,
  ) {
    const request: HttpRequest = {
      method: 'POST',
      path: `/${schema.indices[subject]}/_search`,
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

  /** Runs a read of one kind of data, with the schema of the manager's version. */
  const reading = <T>(
    subject: IndexedSubject,
    read: (search: Search) => Promise<T>,
    signal?: AbortSignal,
  ) =>
    withAssumption(
      session.read().version,
      () => platformVersion(signal),
      async version => {
        const schema = schemaFor(version, subject);
        const search = <Result>(
          body: object,
          aggregation: Aggregation<Result>,
        ) => wholeResult(schema, subject, body, aggregation, signal);
        return read(Object.assign(search, { schema }));
      },
    ).finally(() => stopIfCancelled(signal));

  return { ask, reading };
}
