import * as v from 'valibot';
import { bareVersion, requireSupport } from '../../../rules/versions';
import type { Subject } from '../../../types/failure';
import { shared } from '../../../utils/async';
import { msSince } from '../../../utils/clock';
import { stopIfCancelled } from '../../../utils/failure';
import type { Query } from '../http/createHttp';
import { readJson } from '../http/replies';
import { refusalOf } from './refusals';
import { createTokens, type ManagerOptions } from './tokens';

const VERSION_LASTS_MS = 10 * 60_000;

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
  let clockLead = 0;

  async function get<Schema extends v.GenericSchema>(
    { path, query, subject, schema }: Read<Schema>,
    signal?: AbortSignal,
  ): Promise<v.InferOutput<Schema>> {
    const send = (token: string) =>
      http.send(
        { method: 'GET', path, query, authorization: `Bearer ${token}` },
        signal,
      );

    const token = await tokens.usable(signal);
    let reply = await send(token);
    if (reply.status === 401) {
      reply = await send(await tokens.usable(signal, token));
    }
    if (reply.status === 401) {
      guard.reject();
    }
    if (reply.status !== 200) {
      throw refusalOf(reply, subject);
    }
    const sentAt = Date.parse(reply.headers.date ?? '');
    clockLead = Number.isNaN(sentAt) ? clockLead : sentAt - Date.now();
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
      session.write({ ...session.read(), version: root.api_version });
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

  /**
   * Runs a read whose form depends on the version. It starts at once with the remembered one, so
   * that checking costs no round trip, and runs again if the manager turns out to have changed.
   */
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
    const early = attempt(assumed);
    const [actual] = await Promise.allSettled([version(signal), early]);
    return actual.status === 'fulfilled' && actual.value !== assumed
      ? attempt(actual.value)
      : early;
  }

  return {
    get,
    version,
    byVersion,
    signIn: tokens.signIn,
    /** The time on the server's clock, going by its latest reply. */
    serverTime: () => Date.now() + clockLead,
  };
}
