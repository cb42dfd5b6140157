import { groupFacts } from '../../../rules/inbox/facts';
import { windowEndingAt } from '../../../rules/time';
import type { Failure } from '../../../types/failure';
import type { InboxRefresh } from '../../../types/inbox';
import type { IndexerClient } from '../../../types/indexerClient';
import { FailureError, failureOf } from '../../../utils/failure';
import { addItems } from '../../storage/inbox/items';
import { readPreferences } from '../../storage/preferences';
import type { Runtime } from '../runtime';
import { gatherAlerts, storeAlerts } from './alertIntake';
import { gatherReviewNews, storeReviewNews } from './checkReviews';

async function refresh(
  { database, clients }: Runtime,
  signal: AbortSignal,
): Promise<InboxRefresh> {
  const attempt = <T>(
    read: (indexer: IndexerClient, inner: AbortSignal) => Promise<T>,
  ): Promise<{ found?: T; failure?: Failure }> =>
    clients.withIndexer(read, signal).then(
      found => ({ found }),
      error => ({ failure: failureOf(error) }),
    );

  const { inboxMinLevel: minLevel, inboxMinSeverity } = await database.read(
    readPreferences,
  );
  const checkedAt = Date.now();
  const filter = { window: windowEndingAt(checkedAt, '24h'), minLevel };

  const [alerts, groups] = await Promise.all([
    attempt((indexer, inner) => gatherAlerts(database, indexer, filter, inner)),
    attempt((indexer, inner) =>
      Promise.all([
        indexer.severeGroups(inboxMinSeverity, inner),
        gatherReviewNews(database, indexer, inner),
      ]),
    ),
  ]);
  const failure = alerts.failure ?? groups.failure;
  // A refresh that fails as offline is the kind that runs again when the network is back.
  if (
    failure &&
    (failure.kind === 'offline' || !(alerts.found ?? groups.found))
  ) {
    throw new FailureError(failure);
  }

  await database.write(
    ['inbox'],
    async db => {
      if (alerts.found) {
        await storeAlerts(db, alerts.found);
      }
      if (groups.found) {
        const [severe, news] = groups.found;
        const facts = severe.map(({ key, severity }) =>
          groupFacts(key, severity, checkedAt),
        );
        await addItems(db, facts, 'auto');
        await storeReviewNews(db, news);
      }
    },
    signal,
  );
  const subject = alerts.failure ? 'alerts' : 'vulnerabilities';
  return { checkedAt, skipped: failure && { subject, failure } };
}

/**
 * Adds the alerts and the groups that reach the thresholds and reopens outgrown reviews, in one
 * transaction. Alerts and vulnerabilities are each stored whole or not at all, so that trouble
 * with one index never hides what the other holds.
 */
export const refreshInbox = (
  runtime: Runtime,
  signal?: AbortSignal,
): Promise<InboxRefresh> =>
  runtime.requestScope.run(inner => refresh(runtime, inner), signal);
