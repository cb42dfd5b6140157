import * as v from 'valibot';
import type { EndpointName, HttpReply } from '../../../types/transport';
import { FailureError } from '../../../utils/failure';

const MAX_DETAIL_LENGTH = 300;

/** The reply's body if it is JSON of this shape; otherwise undefined. */
export function tryJson<Schema extends v.GenericSchema>(
  schema: Schema,
  reply: HttpReply,
): v.InferOutput<Schema> | undefined {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema),
    reply.body,
    { abortEarly: true },
  );
  return result.success ? result.output : undefined;
}

/** The reply's body, which must be JSON of this shape. */
export function readJson<Schema extends v.GenericSchema>(
  schema: Schema,
  reply: HttpReply,
  endpoint: EndpointName,
): v.InferOutput<Schema> {
  const body = tryJson(schema, reply);
  if (body === undefined) {
    throw new FailureError({ kind: 'malformed', endpoint });
  }
  return body;
}

/** The error for a refusal that a client has no better name for. `said` is the server's reason. */
export function replyFailure(
  { status }: HttpReply,
  endpoint: EndpointName,
  said?: string,
): FailureError {
  if (status === 429) {
    return new FailureError({ kind: 'rateLimited', endpoint });
  }
  const detail = said
    ? `${said.slice(0, MAX_DETAIL_LENGTH)} (HTTP ${status})`
    : `HTTP ${status}`;
  return new FailureError({ kind: 'serverError', endpoint, detail });
}
