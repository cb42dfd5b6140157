import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../types/failure';
import Notice from '../ui/Notice';
import { useFailureView } from './useFailureView';

interface FailureNoticeProps {
  failure: Failure;
  onRetry(): void;
  /** What is on the screen is only part of a list. */
  partial?: boolean;
  inset?: boolean;
}

/** A failure inside a card, or beside rows that are still shown. */
const FailureNotice: React.FC<FailureNoticeProps> = ({
  failure,
  onRetry,
  partial,
  inset,
}) => {
  const { t } = useTranslation();
  const view = useFailureView(failure, onRetry);

  return (
    <Notice
      {...view}
      body={partial ? `${t('common.partialList')} ${view.body}` : view.body}
      inset={inset}
    />
  );
};

export default FailureNotice;
