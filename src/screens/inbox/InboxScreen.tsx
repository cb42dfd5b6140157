import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RefreshButton from '../../components/query/RefreshButton';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import GlyphButton from '../../components/ui/GlyphButton';
import Page from '../../components/ui/Page';
import UnderlineTabs from '../../components/ui/UnderlineTabs';
import {
  alsoOnRefresh,
  joinResults,
  storedResult,
  withData,
} from '../../hooks/query/queryResult';
import { useClock } from '../../hooks/query/useClock';
import { useAlertRefresh, usePackageRefresh } from '../../hooks/query/useInbox';
import { useUnscannedWarning } from '../../hooks/query/useUnscannedAgents';
import { sameCause } from '../../rules/failures';
import { useInboxListingQuery } from '../../store/inboxApi';
import type { InboxFilter, InboxState } from '../../types/inbox';
import BulkReviewSheet from './BulkReviewSheet';
import { emptyInbox } from './emptyInbox';
import InboxList from './InboxList';
import { RemainingNotice, UncheckedNotice } from './InboxNotices';

const SEGMENTS: InboxState[] = ['open', 'reviewed'];
const KINDS = ['alert', 'cveGroup'] as const;
const SUBJECTS = ['alerts', 'vulnerabilities'] as const;
const FIRST_ROWS = 50;

const InboxScreen: React.FC = () => {
  const { t } = useTranslation();
  const { now, moment } = useClock();
  const [filter, setFilter] = useState<InboxFilter>({
    state: 'open',
    limit: FIRST_ROWS,
  });
  const [choosing, setChoosing] = useState(false);
  const checks = {
    alerts: useAlertRefresh(),
    vulnerabilities: useUnscannedWarning(usePackageRefresh()),
  };
  const query = useInboxListingQuery(filter);

  // A longer read of the same rows keeps the shorter one on screen.
  const data =
    query.data?.state === filter.state && query.data.kind === filter.kind
      ? query.data
      : undefined;
  const listing = withData(storedResult(query), data);
  const { counts, progress } =
    query.data?.state === filter.state ? query.data : {};
  const hasBothKinds = counts && KINDS.every(kind => counts[kind] > 0);
  if (filter.kind && counts && !hasBothKinds) {
    setFilter({ ...filter, kind: undefined });
  }

  // A failure of one half has its own notice. The list shows one that both halves share.
  const refresh = joinResults(checks.alerts, checks.vulnerabilities);
  const { alerts, vulnerabilities } = checks;
  const shared =
    alerts.failure &&
    vulnerabilities.failure &&
    sameCause(alerts.failure, vulnerabilities.failure);
  const result = {
    ...alsoOnRefresh(withData(refresh, data?.rows), listing.refresh),
    failure: listing.failure ?? (shared ? refresh.failure : undefined),
  };
  const isOpen = filter.state === 'open';

  return (
    <Page
      title={t('common.tabs.Inbox')}
      subtitle={
        progress?.checkedAt
          ? t('inbox.lastChecked', { time: moment(progress.checkedAt) })
          : counts && t('inbox.neverChecked')
      }
      actions={
        <>
          {isOpen && !!counts?.alert && (
            <GlyphButton
              glyph="check-all"
              label={t('inbox.bulk.title')}
              onPress={() => setChoosing(true)}
            />
          )}
          <RefreshButton result={result} />
        </>
      }
    >
      <UnderlineTabs
        tabs={SEGMENTS.map(key => ({ key, label: t(`inbox.segment.${key}`) }))}
        selected={filter.state}
        onSelect={state =>
          state !== filter.state && setFilter({ state, limit: FIRST_ROWS })
        }
      />
      {hasBothKinds && (
        <ChipRow>
          {[undefined, ...KINDS].map(kind => (
            <Chip
              key={kind ?? 'all'}
              label={
                kind
                  ? t(`inbox.kind.${kind}`, { amount: counts[kind] })
                  : t('inbox.kind.all')
              }
              selected={kind === filter.kind}
              onPress={() => setFilter({ ...filter, kind, limit: FIRST_ROWS })}
            />
          ))}
        </ChipRow>
      )}
      <InboxList
        key={`${filter.state} ${filter.kind}`}
        result={result}
        headed={isOpen}
        empty={emptyInbox(t, listing, checks, now)}
        // The rows are always one consistent read. Doubling keeps a long scroll to a few reads.
        onEndReached={() =>
          data?.rows.length === filter.limit &&
          setFilter({ ...filter, limit: filter.limit * 2 })
        }
        header={
          <>
            {SUBJECTS.map(subject => {
              const { failure } = checks[subject];
              return (
                failure &&
                !shared && (
                  <UncheckedNotice
                    key={subject}
                    subject={subject}
                    failure={failure}
                    onRetry={result.refresh}
                  />
                )
              );
            })}
            {isOpen && !!progress?.remaining && (
              <RemainingNotice progress={progress} />
            )}
          </>
        }
      />
      {choosing && <BulkReviewSheet onClose={() => setChoosing(false)} />}
    </Page>
  );
};

export default InboxScreen;
