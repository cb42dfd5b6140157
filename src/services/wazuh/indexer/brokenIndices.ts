import { isIndexPattern } from '../../../rules/connection/indexPattern';
import type { TimeWindow } from '../../../types/alert';
import type { BrokenIndex, DataWarning } from '../../../types/dataWarning';
import type { IndexedSubject } from '../../../types/indexerClient';
import type { HttpReply } from '../../../types/transport';
import type { Query } from '../http/createHttp';
import { daysOfSeriesBefore, mayCover, seriesOf } from './indexDates';
import { brokenIndicesIn, refusalOf } from './refusals';

/** A request line may hold 4 kB. */
const MOST_EXCLUSIONS = 40;

export interface IndexSearch {
  subject: IndexedSubject;
  pattern: string;
  period?: TimeWindow;
  /** Whether the result would lack something without this index. */
  matters(index: string): boolean | Promise<boolean>;
  send(target: string, query: Query): Promise<HttpReply>;
  /** Asks only whether the target can be searched. */
  probe(target: string, query: Query): Promise<HttpReply>;
}

interface Outcome {
  reply: HttpReply;
  /** The broken indices that matter. */
  missed: BrokenIndex[];
  /** Whether the reply was allowed to lack shards. */
  partial: boolean;
}

const without = (pattern: string, names: Iterable<string>) =>
  [pattern, ...Array.from(names, name => `-${name}`)].join();

/** Keeps one broken index from failing searches of all the others, and says which ones were missed. */
export function createIndexWorkarounds() {
  /** Leaving these out where they do not matter saves a refusal on every search. */
  const knownBroken = new Set<string>();
  const patternsWithClosed = new Set<string>();
  const seriesWithClosed = new Set<string>();

  /** The indexer names one closed index at a time, so all days before the period are ruled out at once. */
  async function findClosed(
    search: IndexSearch,
    passed: string[] = [],
  ): Promise<BrokenIndex[]> {
    const { pattern, period, matters, probe } = search;
    const earlier = Array.from(seriesWithClosed).flatMap(series =>
      period ? daysOfSeriesBefore(series, period.from) : [],
    );
    const reply = await probe(without(pattern, [...earlier, ...passed]), {
      expand_wildcards: 'open,closed',
    });
    const broken = brokenIndicesIn(reply);
    if (reply.status !== 200 && broken.length === 0) {
      throw refusalOf(reply, search.subject);
    }
    const closed = broken.find(({ cause }) => cause === 'closed');
    if (!closed) {
      return [];
    }
    if (
      !canExclude(pattern, [...passed, closed.index]) ||
      (await matters(closed.index))
    ) {
      return [closed];
    }
    const series = seriesOf(closed.index);
    if (series && seriesWithClosed.size < 2) {
      seriesWithClosed.add(series);
    }
    return findClosed(search, [...passed, closed.index]);
  }

  async function attempt(
    search: IndexSearch,
    excluded: string[],
  ): Promise<Outcome> {
    const { pattern, send } = search;
    const target = without(pattern, excluded);
    const skipsClosed = patternsWithClosed.has(pattern);
    const reply = await send(target, {
      allow_partial_search_results: false,
      // A wildcard skips closed indices in silence unless it is asked to include them.
      expand_wildcards: skipsClosed ? undefined : 'open,closed',
    });
    if (reply.status === 404 && excluded.length > 0 && knownBroken.size > 0) {
      // An excluded index has been deleted.
      knownBroken.clear();
      return attempt(search, []);
    }

    const broken = reply.status === 200 ? [] : brokenIndicesIn(reply);
    if (broken.length === 0) {
      return { reply, missed: [], partial: false };
    }
    if (!skipsClosed && broken.some(({ cause }) => cause === 'closed')) {
      patternsWithClosed.add(pattern);
      return attempt(search, excluded);
    }

    const names = broken.map(({ index }) => index);
    names.forEach(index => knownBroken.add(index));
    const harmless = await notMattering(search, names);
    const missed = broken.filter(({ index }) => !harmless.includes(index));
    // A block fails the whole search, even if partial results are allowed.
    const blocked = broken.some(({ cause }) => cause === 'blocked');
    if (!blocked || !canExclude(pattern, [...excluded, ...names])) {
      const readable = canExclude(pattern, [...excluded, ...harmless])
        ? without(target, harmless)
        : target;
      return {
        reply: await send(readable, { allow_partial_search_results: true }),
        missed,
        partial: true,
      };
    }
    const rest = await attempt(search, [...excluded, ...names]);
    return { ...rest, missed: [...missed, ...rest.missed] };
  }

  return async (search: IndexSearch): Promise<Outcome> => {
    const { pattern, period } = search;
    // One inside the period may have been repaired, so it is tried again.
    const harmless = await notMattering(
      search,
      Array.from(knownBroken).filter(
        index =>
          isPartOf(pattern, index) && !(period && mayCover(index, period)),
      ),
    );
    const hadClosed = patternsWithClosed.has(pattern);
    const [outcome, closed] = await Promise.all([
      attempt(search, canExclude(pattern, harmless) ? harmless : []),
      hadClosed ? findClosed(search) : [],
    ]);
    const found =
      !hadClosed && patternsWithClosed.has(pattern)
        ? await findClosed(search)
        : closed;
    return { ...outcome, missed: [...outcome.missed, ...found] };
  };
}

async function notMattering({ matters }: IndexSearch, indices: string[]) {
  const verdicts = await Promise.all(indices.map(matters));
  return indices.filter((_, place) => !verdicts[place]);
}

const isPartOf = (pattern: string, index: string) =>
  pattern.split(',').some(item => index.startsWith(item.replace(/\*.*/, '')));

/** A refusal does not say which cluster an index is on, so nothing is excluded from a remote pattern. */
const canExclude = (pattern: string, names: string[]) =>
  !pattern.includes(':') &&
  names.length <= MOST_EXCLUSIONS &&
  new Set(names).size === names.length &&
  names.every(isIndexPattern);

/** One warning for each cause. */
export function warningsFor(missed: BrokenIndex[]): DataWarning[] {
  const byCause = new Map(missed.map(one => [one.cause, one]));
  return Array.from(byCause.values(), one => ({
    kind: 'brokenIndex',
    ...one,
    others:
      new Set(
        missed
          .filter(({ cause }) => cause === one.cause)
          .map(({ index }) => index),
      ).size - 1,
  }));
}
