import React from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureView } from '../../components/query/useFailureView';
import Notice from '../../components/ui/Notice';
import type { Failure } from '../../types/failure';

const HistoryNotSaved: React.FC<{ failure: Failure; onRetry(): void }> = ({
  failure,
  onRetry,
}) => {
  const { t } = useTranslation();
  const view = useFailureView(failure, onRetry);

  return (
    <Notice
      {...view}
      title={t('dashboard.notSaved.title')}
      body={
        failure.kind === 'storageFull'
          ? t('dashboard.notSaved.full')
          : view.body
      }
    />
  );
};

export default HistoryNotSaved;
