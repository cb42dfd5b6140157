import React from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../hooks/query/useClock';
import { reopenReason } from '../../rules/inbox/reopening';
import type { InboxItem } from '../../types/inbox';
import Pill from '../ui/Pill';

const ReviewStatusPill: React.FC<
  Pick<InboxItem, 'reviewedAt' | 'reopenedAt' | 'review'>
> = ({ reviewedAt, reopenedAt, review }) => {
  const { t } = useTranslation();
  const { moment } = useClock();

  if (reviewedAt) {
    const time = moment(Date.parse(reviewedAt));
    return (
      <Pill tone="good" glyph="check" label={t('inbox.reviewedAt', { time })} />
    );
  }
  return reopenedAt ? (
    <Pill
      tone="caution"
      glyph="restore"
      label={t(`inbox.reopened.${reopenReason({ review })}`)}
    />
  ) : (
    <Pill tone="accent" glyph="inbox-outline" label={t('inbox.inInbox')} />
  );
};

export default ReviewStatusPill;
