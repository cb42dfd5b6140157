import * as v from 'valibot';
import type { EndpointName, HttpReply } from '../../../types/transport';
import { FailureError } from '../../../utils/failure';
import type { Http } from './createHttp';
import { speaksAsIndexer } from './nonApiReply';
import { replyFailure, tryJson } from './replies';

/** Never the manager's login path, where even a request with no login counts toward a block. */
const PROBE_PATH: Record<EndpointName, string> = {
  manager: '/',
  indexer: '/_cluster/health',
};

/** The words are those of its web framework, whose `type` and `status` Wazuh takes out. */
const managerProblem = (title: string, detail: string) =>
  v.object({
    title: v.literal(title),
    detail: v.literal(detail),
    type: v.optional(v.never()),
    status: v.optional(v.never()),
  });

/** All that a manager from 4.4 on says to a request with no token. */
const ManagerRefusal = v.union([
  managerProblem('Unauthorized', 'No authorization token provided'),
  managerProblem('Not Found', '404: Not Found'),
  // A blocked address, and the two request limits.
  v.object({ title: v.string(), error: v.picklist([6000, 6001, 6005]) }),
]);
const OpenIndexer = v.object({ cluster_name: v.string() });

function serviceOf(reply: HttpReply): EndpointName | 'other' {
  if (tryJson(ManagerRefusal, reply)) {
    return 'manager';
  }
  return speaksAsIndexer(reply) || tryJson(OpenIndexer, reply)
    ? 'indexer'
    : 'other';
}

/** Checks by a request with no login that the expected service answers, so that a password never goes to another. */
export async function identify(
  { send, endpoint }: Http,
  signal?: AbortSignal,
): Promise<void> {
  const reply = await send(
    { method: 'GET', path: PROBE_PATH[endpoint] },
    signal,
  );
  // Each API has the path that it is asked for, so a 404 can identify only the other one.
  const seen = serviceOf(reply);
  const found = seen === endpoint && reply.status === 404 ? 'other' : seen;
  if (found === 'other' && (reply.status === 429 || reply.status >= 500)) {
    throw replyFailure(reply, endpoint);
  }
  if (found === 'other' && [401, 403, 407].includes(reply.status)) {
    throw new FailureError({ kind: 'signInPage', endpoint });
  }
  if (found !== endpoint) {
    throw new FailureError({ kind: 'wrongService', endpoint, found });
  }
}
