import React from 'react';
import { queryFailure } from '../../store/fromWorkflow';
import { useSavedViewsQuery } from '../../store/savedViewsApi';
import FailureNotice from '../FailureNotice';
import AppText from '../ui/AppText';
import Spinner from '../ui/Spinner';

/** Stands where saved views would. It says that there are none only once that is known. */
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
