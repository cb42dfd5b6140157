import type { TFunction } from 'i18next';
import type { StatePanelProps } from '../../components/ui/StatePanel';
import { joinResults, type QueryResult } from '../../hooks/query/queryResult';
import { formatAge } from '../../localization/format';
import { hidesData } from '../../rules/failures';
import { allClearBy } from '../../rules/inbox/intake';
import type { Warned } from '../../types/dataWarning';
import type { AlertCheck, InboxListing } from '../../types/inbox';

export interface InboxChecks {
  alerts: QueryResult<AlertCheck>;
  vulnerabilities: QueryResult<Warned>;
}

const STYLES = {
  clear: { glyph: 'check', tone: 'good' },
  clearButQuiet: { glyph: 'check', tone: 'caution' },
  stalled: { glyph: 'clock-alert-outline', tone: 'caution' },
  noAlerts: { glyph: 'clock-alert-outline', tone: 'caution' },
  incomplete: { glyph: 'inbox-outline' },
  noReviews: { glyph: 'check-all' },
} as const;

function meaningOf(
  { data, fetching }: QueryResult<InboxListing>,
  checks: InboxChecks,
) {
  const { alerts, vulnerabilities } = checks;
  const both = joinResults(alerts, vulnerabilities);
  if (data?.state === 'reviewed') {
    return 'noReviews';
  }
  // While the list reloads, it may lack what the refresh has just stored.
  if (both.fetching || fetching) {
    return undefined;
  }
  if (
    both.failure ||
    both.old ||
    both.warnings?.some(hidesData) ||
    data?.progress?.remaining
  ) {
    return 'incomplete';
  }
  if (!alerts.data || vulnerabilities.data === undefined) {
    return undefined;
  }
  const { newestAlertAt } = alerts.data;
  return newestAlertAt === undefined
    ? 'noAlerts'
    : allClearBy(newestAlertAt, alerts.fetchedAt ?? Infinity);
}

/** What an Inbox with no rows says. The all-clear needs a fresh and complete check, at the current thresholds. */
export function emptyInbox(
  t: TFunction,
  listing: QueryResult<InboxListing>,
  checks: InboxChecks,
  now: number,
): StatePanelProps {
  const meaning = meaningOf(listing, checks);
  const age = formatAge(t, now - (checks.alerts.data?.newestAlertAt ?? now));
  return meaning
    ? {
        ...STYLES[meaning],
        title: t(`inbox.${meaning}.title`),
        body: t(`inbox.${meaning}.body`, { age }),
      }
    : { title: t('inbox.checking') };
}
