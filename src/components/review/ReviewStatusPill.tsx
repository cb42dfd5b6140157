import React from 'react';
import { useTranslation } from 'react-i18next';
import type { InboxItem } from '../../types/inbox';
import { formatMoment } from '../../utils/format';
import Pill from '../ui/Pill';

const ReviewStatusPill: React.FC<
  Pick<InboxItem, 'reviewedAt' | 'reopenedAt'>
> = ({ reviewedAt, reopenedAt }) => {
  const { t } = useTranslation();

  if (reviewedAt) {
    const time = formatMoment(Date.parse(reviewedAt));
    return (
      <Pill tone="good" glyph="check" label={t('inbox.reviewedAt', { time })} />
    );
  }
  return reopenedAt ? (
    <Pill tone="caution" glyph="restore" label={t('inbox.reopened')} />
  ) : (
    <Pill tone="accent" glyph="inbox-outline" label={t('inbox.inInbox')} />
  );
};

export default ReviewStatusPill;
