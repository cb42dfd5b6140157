import * as v from 'valibot';
import type { Failure, Subject } from '../../../types/failure';
import type { HttpReply } from '../../../types/transport';
import { FailureError } from '../../../utils/failure';
import { replyFailure, tryJson } from '../http/replies';
import { toDaemon } from './daemonRecord';

const Problem = v.object({
  detail: v.optional(v.string()),
  error: v.optional(v.number()),
  remediation: v.fallback(v.string(), ''),
  /** Keyed by the name of the node where it went wrong. */
  dapi_errors: v.fallback(v.record(v.string(), v.unknown()), {}),
});

/** A refusal by the manager. Its error number is for the reads that expect one. */
export class ManagerRefusal extends FailureError {
  readonly code?: number;

  constructor(failure: Failure, code?: number) {
    super({ ...failure, endpoint: 'manager' });
    this.code = code;
  }
}

const daemonsIn = (detail = '') =>
  Array.from(
    detail.matchAll(/(wazuh-[\w-]+?)->(\w+)/g),
    ([, name = '', state = '']) => toDaemon(name, state),
  );

/** After ten of these from an address in a minute, Wazuh 5 answers with error 6005 in place of the 401. */
export const isUnauthenticated = (reply: HttpReply): boolean =>
  reply.status === 401 ||
  (reply.status === 429 && tryJson(Problem, reply)?.error === 6005);

/** Which limit a 429 is about. It can come before the version is known, but it links to its version's manual. */
export function limitOf(reply: HttpReply): 'shared' | 'perAddress' | undefined {
  const [, major] =
    /wazuh\.com\/(\d+)\./.exec(tryJson(Problem, reply)?.remediation ?? '') ??
    [];
  if (!major) {
    return undefined;
  }
  return Number(major) < 5 ? 'shared' : 'perAddress';
}

/** `subject` is what the request was for, where reading it takes a permission. */
export function refusalOf(reply: HttpReply, subject?: Subject): ManagerRefusal {
  // iOS drops the body of a 403 from a server that asked for a client certificate.
  const emptyRefusal = reply.status === 403 && reply.body === '';
  const {
    error: code = emptyRefusal ? 4000 : undefined,
    detail,
    dapi_errors: byNode = {},
  } = tryJson(Problem, reply) ?? {};
  const known: Record<number, Failure | undefined> = {
    1017: { kind: 'daemonsDown', daemons: daemonsIn(detail) },
    3012: { kind: 'clusterStopped', node: Object.keys(byNode)[0] },
    3021: { kind: 'serverTimeout' },
    3022: { kind: 'nodeMissing' },
    4000: subject && { kind: 'forbidden', subject },
    6000: { kind: 'addressBlocked' },
  };
  return new ManagerRefusal(
    known[code ?? 0] ?? replyFailure(reply, 'manager', detail).failure,
    code,
  );
}
