import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../types/failure';
import { formatMoment } from '../../utils/format';
import Notice from '../ui/Notice';
import { useFailureView } from './useFailureView';

interface FailureNoticeProps {
  failure: Failure;
  onRetry(): void;
  /** When what is still on the screen was fetched. */
  shownFrom?: number;
  /** What is on the screen is only part of a list. */
  partial?: boolean;
  inset?: boolean;
}

/** A failure inside a card, or beside rows that are still shown. */
const FailureNotice: React.FC<FailureNoticeProps> = ({
  failure,
  onRetry,
  shownFrom,
  partial,
  inset,
}) => {
  const { t } = useTranslation();
  const view = useFailureView(failure, onRetry);
  const sentences = [
    partial && t('common.partialList'),
    view.body,
    shownFrom !== undefined &&
      t('common.oldData', { time: formatMoment(shownFrom) }),
  ];

  return (
    <Notice
      {...view}
      body={sentences.filter(Boolean).join(' ')}
      inset={inset}
    />
  );
};

export default FailureNotice;
