import React from 'react';
import { useTranslation } from 'react-i18next';
import FailureNotice from '../../components/query/FailureNotice';
import { useFailureView } from '../../components/query/useFailureView';
import Notice from '../../components/ui/Notice';
import type { QueryResult } from '../../hooks/query/useScreenQuery';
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

  if (failure) {
    return <FailureNotice inset failure={failure} onRetry={refresh} />;
  }
  return data?.skipped ? (
    <SkippedNotice {...data.skipped} onRetry={refresh} />
  ) : null;
};

export default RefreshNotice;
