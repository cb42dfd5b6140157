import React from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureView } from '../../components/query/useFailureView';
import Notice from '../../components/ui/Notice';
import type { QueryResult } from '../../hooks/query/queryResult';
import type { InboxRefresh } from '../../types/inbox';

const SkippedNotice: React.FC<
  Required<InboxRefresh>['skipped'] & { onRetry(): void }
> = ({ subject, failure, onRetry }) => {
  const { t } = useTranslation();
  const view = useFailureView(failure, onRetry);

  return (
    <Notice
      {...view}
      inset
      title={t(`inbox.skipped.${subject}`)}
      body={`${view.title}. ${view.body}`}
    />
  );
};

/** Says why the last refresh failed, in whole or in half. */
const RefreshNotice: React.FC<{ result: QueryResult<InboxRefresh> }> = ({
  result,
}) => {
  const { failure, data, refresh } = result;

  return data?.skipped && !failure ? (
    <SkippedNotice {...data.skipped} onRetry={refresh} />
  ) : null;
};

export default RefreshNotice;
