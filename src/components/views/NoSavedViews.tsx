import React from 'react';
import { queryFailure } from '../../store/fromWorkflow';
import { useSavedViewsQuery } from '../../store/savedViewsApi';
import FailureNotice from '../query/FailureNotice';
import AppText from '../ui/AppText';
import Spinner from '../ui/Spinner';

/** The placeholder for an empty list of saved views. It shows a spinner until they have been read. */
const NoSavedViews: React.FC<{ advice: string }> = ({ advice }) => {
  const { data, error, refetch } = useSavedViewsQuery();

  if (error) {
    return <FailureNotice failure={queryFailure(error)} onRetry={refetch} />;
  }
  return data ? (
    <AppText kind="detail" tone="muted">
      {advice}
    </AppText>
  ) : (
    <Spinner />
  );
};

export default NoSavedViews;
