import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetReviewState } from '../../hooks/ui/useSetReviewState';
import { queryFailure } from '../../store/fromWorkflow';
import { useReviewStatusQuery } from '../../store/inboxApi';
import { TOUCH_TARGET } from '../../styles/tokens';
import type { InboxFacts, InboxState } from '../../types/inbox';
import FailureNotice from '../query/FailureNotice';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import ReviewStatusPill from './ReviewStatusPill';

interface ReviewActionsProps {
  factsAt(now: number): InboxFacts;
  cvesShown?: number;
}

/** The Inbox status of an alert or a package, and the buttons that change it. */
const ReviewActions: React.FC<ReviewActionsProps> = ({
  factsAt,
  cvesShown,
}) => {
  const { t } = useTranslation();
  const move = useSetReviewState();
  const { kind, refKey } = factsAt(0);
  const query = useReviewStatusQuery({ kind, refKey });
  const reviewStatus = query.currentData;
  const setReviewState = (state: InboxState) => () =>
    move(factsAt(Date.now()), state, cvesShown);

  if (query.error) {
    return (
      <FailureNotice
        failure={queryFailure(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  if (reviewStatus === undefined) {
    return <View style={styles.reserved} />;
  }
  return (
    <ButtonRow>
      {reviewStatus ? (
        <View style={styles.reviewStatus}>
          <ReviewStatusPill {...reviewStatus} />
        </View>
      ) : (
        <Button
          label={t('inbox.add')}
          onPress={setReviewState('open')}
          style={styles.shared}
        />
      )}
      {reviewStatus?.state === 'reviewed' ? (
        <Button label={t('inbox.unmark')} onPress={setReviewState('open')} />
      ) : (
        <Button
          look="filled"
          label={t(kind === 'alert' ? 'inbox.mark' : 'inbox.markGroup')}
          onPress={setReviewState('reviewed')}
          style={!reviewStatus && styles.shared}
        />
      )}
    </ButtonRow>
  );
};

const styles = StyleSheet.create({
  reserved: { height: TOUCH_TARGET },
  reviewStatus: { flexGrow: 1, alignItems: 'flex-start' },
  shared: { flexGrow: 1 },
});

export default ReviewActions;
