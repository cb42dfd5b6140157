import { distinctWarnings, hidesData } from '../../../rules/failures';
import { generationOf, supports } from '../../../rules/versions';
import type {
  EndpointSettings,
  Login,
  LoginGuard,
  ServerClock,
} from '../../../types/connection';
import type { DataWarning, Warned } from '../../../types/dataWarning';
import type { IndexedSubject } from '../../../types/indexerClient';
import { withAssumption } from '../../../utils/async';
import {
  FailureError,
  failureOf,
  stopIfCancelled,
} from '../../../utils/failure';
import type { Http } from '../http/createHttp';
import { mayCover } from './indexDates';
import type { ManagerFacts } from './managerFacts';
import {
  aggregateAll,
  BY_NAME,
  NO_AGGREGATION,
  valuesOf,
} from './query/aggregations';
import { CLUSTER_NAME, type Schema, SCHEMAS } from './schema';
import { createSearcher, type Search, type SearchTarget } from './search';
import { withBasicAuth } from './withBasicAuth';

const endpoint = 'indexer';

export interface IndexerAccess {
  http: Http;
  login: Login;
  guard: LoginGuard;
  clock: ServerClock;
  manager: ManagerFacts;
  indices?: EndpointSettings['indices'];
}

interface ReadOptions
  extends Partial<Pick<SearchTarget, 'period' | 'matters' | 'signal'>> {
  /** Completes the schema's index name. */
  suffix?: string;
}

/** What decides how a search is built. */
interface Install {
  generation: keyof typeof SCHEMAS;
  /** The manager's version, if it is too old to have the subject. */
  tooOld?: string;
  /** This manager's cluster, where documents must be limited to it. */
  cluster?: string;
  /** The clusters present, where it is in doubt whether their data is this manager's. */
  clusters?: string[];
}

export function requireWhole(warnings: DataWarning[]): void {
  const missing = warnings.find(hidesData);
  if (missing) {
    throw new FailureError({ ...missing, endpoint });
  }
}

export type IndexerApi = ReturnType<typeof createApi>;

/** Runs reads with the right schema, indices and cluster. */
export function createApi({
  http,
  login,
  guard,
  manager,
  indices,
}: IndexerAccess) {
  const send = withBasicAuth(http, login, guard);
  const searchOf = createSearcher(send);
  const lastInstalls = new Map<IndexedSubject, Install>();
  const ownPatterns: Partial<Schema['indices']> = indices ?? {};

  function targetOf(
    subject: IndexedSubject,
    schema: Schema,
    options: ReadOptions,
  ): SearchTarget {
    const { period, signal, suffix = '' } = options;
    const pattern = (ownPatterns[subject] || schema.indices[subject]) + suffix;

    async function matters(index: string) {
      // On Wazuh 4, a renamed cluster leaves its old vulnerability index behind.
      const stockName =
        subject === 'vulnerabilities' &&
        !schema.sharedIndices &&
        !ownPatterns[subject];
      const cluster = stockName ? await manager.cluster(signal) : undefined;
      return cluster
        ? index.endsWith(`-${cluster.toLowerCase()}`)
        : !period || mayCover(index, period);
    }
    return {
      subject,
      schema,
      pattern,
      matters,
      warn() {},
      confirmed: async () => false,
      ...options,
    };
  }

  /** For when the manager has never answered. Only Wazuh 5 has these indices, or refuses them. */
  const detectGeneration = (signal?: AbortSignal) =>
    searchOf({
      ...targetOf('alerts', SCHEMAS[5], { signal }),
      pattern: SCHEMAS[5].indices.alerts,
    })({}, NO_AGGREGATION).then(
      () => 5 as const,
      error => {
        const { kind } = failureOf(error);
        if (kind !== 'missingIndex' && kind !== 'forbidden') {
          throw error;
        }
        return kind === 'forbidden' ? 5 : 4;
      },
    );

  const versionFacts = (
    subject: IndexedSubject,
    version?: string,
  ): Install => ({
    generation: generationOf(version),
    tooOld: version && !supports(version, subject) ? version : undefined,
  });

  function assumedInstall(subject: IndexedSubject): Install {
    const { version, cluster } = manager.assumed();
    const facts = versionFacts(subject, version);
    return (
      lastInstalls.get(subject) ??
      (SCHEMAS[facts.generation].sharedIndices ? { ...facts, cluster } : facts)
    );
  }

  async function installOf(
    version: string | undefined,
    subject: IndexedSubject,
    options: ReadOptions,
  ): Promise<Install> {
    const { signal } = options;
    const facts: Install = version
      ? versionFacts(subject, version)
      : { generation: await detectGeneration(signal) };
    const schema = SCHEMAS[facts.generation];
    const known = schema.sharedIndices
      ? await manager.cluster(signal)
      : undefined;
    if (
      (known && known === lastInstalls.get(subject)?.cluster) ||
      facts.tooOld ||
      !(schema.sharedIndices || subject === 'vulnerabilities')
    ) {
      return { ...facts, cluster: known };
    }

    const clusters = await aggregateAll(
      searchOf(targetOf(subject, schema, options)),
      valuesOf(CLUSTER_NAME, 20, BY_NAME),
    );
    if (clusters.length < (known ? 1 : 2)) {
      return facts;
    }
    const cluster = await manager.cluster(signal);
    return cluster && clusters.includes(cluster)
      ? { ...facts, cluster }
      : { ...facts, clusters };
  }

  /** Gives what can be read, and the reasons why it may be less than all. */
  async function readPartly<T>(
    subject: IndexedSubject,
    read: (search: Search) => Promise<T>,
    options: ReadOptions,
  ) {
    async function check() {
      const install = await withAssumption(
        manager.assumed().version ?? (await manager.version(options.signal)),
        () => manager.version(options.signal),
        version => installOf(version, subject, options),
      );
      lastInstalls.set(subject, install);
      return install;
    }

    const checked = check();

    async function readFrom(install: Install) {
      const { generation, tooOld, cluster, clusters } = install;
      const confirmed = () =>
        checked.then(
          actual => JSON.stringify(actual) === JSON.stringify(install),
          () => false,
        );
      if (tooOld) {
        throw new FailureError({
          kind: 'unsupportedVersion',
          subject,
          version: tooOld,
        });
      }
      const warnings: DataWarning[] = clusters
        ? [{ kind: 'severalClusters', names: clusters }]
        : [];
      const target = targetOf(subject, SCHEMAS[generation], options);
      const value = await read(
        searchOf({
          ...target,
          cluster,
          confirmed,
          warn: warning => warnings.push(warning),
        }),
      );
      return { value, warnings: distinctWarnings(warnings) };
    }

    const result = await withAssumption(
      assumedInstall(subject),
      () => checked,
      readFrom,
    );
    stopIfCancelled(options.signal);
    return result;
  }

  return {
    send,
    readPartly,
    /** `readPartly` for a result that has room for the warnings. */
    async readWarned<T extends Warned | undefined>(
      ...given: Parameters<typeof readPartly<T>>
    ): Promise<T> {
      const { value, warnings } = await readPartly(...given);
      // "Not found" is no answer when part of the data could not be read.
      requireWhole(value ? [] : warnings);
      return value && warnings.length > 0 ? { ...value, warnings } : value;
    },
    /** Rejects rather than give less than all. */
    async readWhole<T>(...given: Parameters<typeof readPartly<T>>): Promise<T> {
      const { value, warnings } = await readPartly(...given);
      requireWhole(warnings);
      return value;
    },
  };
}
