import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FailurePanel from '../../components/query/FailurePanel';
import RefreshButton from '../../components/query/RefreshButton';
import Page from '../../components/ui/Page';
import StatePanel from '../../components/ui/StatePanel';
import UnderlineTabs from '../../components/ui/UnderlineTabs';
import { useClock } from '../../hooks/query/useClock';
import { useInboxRefresh } from '../../hooks/query/useInbox';
import { queryFailure } from '../../store/fromWorkflow';
import { useInboxListingQuery } from '../../store/inboxApi';
import type { InboxState } from '../../types/inbox';
import InboxList from './InboxList';

const SEGMENTS: InboxState[] = ['open', 'reviewed'];

const startOf = (state: InboxState) => ({ state, limit: 50 });

const InboxScreen: React.FC = () => {
  const { t } = useTranslation();
  const { moment } = useClock();
  const result = useInboxRefresh();
  const [wanted, setWanted] = useState(startOf('open'));
  const { data, error, isFetching, refetch } = useInboxListingQuery(wanted);
  const checkedAt = data?.progress.alertsCheckedAt;

  // The rows are always one consistent read. Doubling keeps a long scroll to a few of them.
  const readMore = () => {
    if (data?.rows.length === wanted.limit) {
      setWanted({ ...wanted, limit: wanted.limit * 2 });
    }
  };

  function body() {
    if (error) {
      return <FailurePanel failure={queryFailure(error)} onRetry={refetch} />;
    }
    return data?.state === wanted.state ? (
      <InboxList
        key={data.state}
        listing={data}
        reloading={isFetching}
        result={result}
        onEndReached={readMore}
      />
    ) : (
      <StatePanel title={t('common.loading')} />
    );
  }

  return (
    <Page
      title={t('common.tabs.Inbox')}
      subtitle={
        checkedAt
          ? t('inbox.lastChecked', { time: moment(checkedAt) })
          : data && t('inbox.neverChecked')
      }
      actions={<RefreshButton result={result} />}
    >
      <UnderlineTabs
        tabs={SEGMENTS.map(key => ({ key, label: t(`inbox.segment.${key}`) }))}
        selected={wanted.state}
        onSelect={state => state !== wanted.state && setWanted(startOf(state))}
      />
      {body()}
    </Page>
  );
};

export default InboxScreen;
