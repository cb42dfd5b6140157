import * as v from 'valibot';
import { bareVersion, requireSupport } from '../../../rules/versions';
import type { Subject } from '../../../types/failure';
import { shared, withAssumption } from '../../../utils/async';
import { msSince } from '../../../utils/clock';
import { stopIfCancelled } from '../../../utils/failure';
import type { Query } from '../http/createHttp';
import { readJson } from '../http/replies';
import { isUnauthenticated, refusalOf } from './refusals';
import { createTokens, type ManagerOptions } from './tokens';

const VERSION_LASTS_MS = 10 * 60_000;

/** Sent side by side, so that they take separate connections and can reach separate nodes. */
const NODE_PROBES = 4;

const Root = v.object({
  api_version: v.pipe(v.string(), v.transform(bareVersion), v.string()),
});

interface Read<Schema> {
  path: string;
  query?: Query;
  /** What a 403 is reported as being about. */
  subject?: Subject;
  /** The shape of the reply's `data`. */
  schema: Schema;
}

export type ManagerApi = ReturnType<typeof createManagerApi>;

/** Signed-in, version-aware GETs: what every read of the manager is built on. */
export function createManagerApi(options: ManagerOptions) {
  const { http, guard, session } = options;
  const tokens = createTokens(options);
  let versionReadAt = -Infinity;

  let probing: Promise<boolean> | undefined;

  const sendWith = (
    token: string,
    read: Pick<Read<unknown>, 'path' | 'query'>,
    signal?: AbortSignal,
  ) =>
    http.send(
      { ...read, method: 'GET', authorization: `Bearer ${token}` },
      signal,
    );

  /** A new token was refused. If the same request then both passes and fails, several nodes answer here. */
  async function rejectToken(token: string, signal?: AbortSignal) {
    guard.check();
    probing ??= Promise.allSettled(
      Array.from({ length: NODE_PROBES }, () =>
        sendWith(token, { path: '/' }, signal),
      ),
    )
      .then(probes =>
        probes.flatMap(probe => ('value' in probe ? [probe.value] : [])),
      )
      .then(
        replies =>
          replies.some(isUnauthenticated) &&
          replies.some(({ status }) => status === 200),
      )
      .finally(() => (probing = undefined));
    const worksSometimes = await probing;
    stopIfCancelled(signal);
    guard.reject(
      worksSometimes
        ? { kind: 'severalNodes' }
        : { kind: 'credentialsRejected', how: 'tokenRefused' },
    );
  }

  async function get<Schema extends v.GenericSchema>(
    { path, query, subject, schema }: Read<Schema>,
    signal?: AbortSignal,
  ): Promise<v.InferOutput<Schema>> {
    let token = await tokens.usable(signal);
    let reply = await sendWith(token, { path, query }, signal);
    if (isUnauthenticated(reply)) {
      token = await tokens.usable(signal, token);
      reply = await sendWith(token, { path, query }, signal);
    }
    if (isUnauthenticated(reply)) {
      await rejectToken(token, signal);
    }
    guard.accept();
    if (reply.status !== 200) {
      throw refusalOf(reply, subject);
    }
    return readJson(
      v.pipe(
        v.object({ data: v.unknown() }),
        v.transform(body => body.data),
        schema,
      ),
      reply,
      'manager',
    );
  }

  const readVersion = shared(async signal => {
    const root = await get({ path: '/', schema: Root }, signal);
    stopIfCancelled(signal);
    if (root.api_version !== session.read().version) {
      // An upgrade can be a new install, so the remembered cluster name goes.
      session.write({ token: session.read().token, version: root.api_version });
    }
    versionReadAt = Date.now();
    return root.api_version;
  });

  async function version(signal?: AbortSignal): Promise<string> {
    const known = session.read().version;
    return known && msSince(versionReadAt) < VERSION_LASTS_MS
      ? known
      : readVersion(signal);
  }

  /** Runs a read whose form depends on the version, starting with the remembered one. */
  async function byVersion<T>(
    subject: Subject,
    read: (version: string) => Promise<T>,
    signal?: AbortSignal,
  ): Promise<T> {
    const attempt = async (of: string) => {
      requireSupport(of, subject);
      return read(of);
    };
    const assumed = session.read().version ?? (await version(signal));
    return withAssumption(
      assumed,
      () => version(signal).catch(() => assumed),
      attempt,
    );
  }

  return {
    get,
    version,
    byVersion,
    signIn: tokens.signIn,
    session,
    clock: options.clock,
  };
}
