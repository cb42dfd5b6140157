import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { storedResult } from '../../hooks/query/queryResult';
import { useSetReviewState } from '../../hooks/ui/useSetReviewState';
import { useInboxItemQuery } from '../../store/inboxApi';
import { TOUCH_TARGET } from '../../styles/tokens';
import type { InboxFacts, InboxRef, InboxState } from '../../types/inbox';
import FailureNotice from '../query/FailureNotice';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import ReviewStatusPill from './ReviewStatusPill';

interface ReviewActionsProps {
  item: InboxRef;
  /** What the screen shows of the alert or package. Without it, the stored item serves. */
  shown?: InboxFacts;
}

/** The Inbox status of an alert or a package, and the buttons that change it. */
const ReviewActions: React.FC<ReviewActionsProps> = ({
  item: { kind, refKey },
  shown,
}) => {
  const { t } = useTranslation();
  const setState = useSetReviewState();
  const query = useInboxItemQuery({ kind, refKey });
  const { data: stored, failure, refresh } = storedResult(query);

  if (failure) {
    return <FailureNotice failure={failure} onRetry={refresh} />;
  }
  const facts = shown ?? stored;
  if (stored === undefined || !facts) {
    return <View style={styles.reserved} />;
  }

  const { title, severity, subject, rowKey, happenedAt } = facts;
  const contents = facts.contents ?? stored?.contents ?? null;
  const moveTo = (state: InboxState) => () =>
    setState(
      { kind, refKey, title, severity, subject, rowKey, happenedAt, contents },
      state,
    );
  const listed = stored && stored.state !== 'gone';

  return (
    <ButtonRow>
      {listed ? (
        <View style={styles.status}>
          <ReviewStatusPill {...stored} />
        </View>
      ) : (
        <Button
          label={t('inbox.add')}
          onPress={moveTo('open')}
          style={styles.shared}
        />
      )}
      {stored?.state === 'reviewed' ? (
        <Button label={t('inbox.unmark')} onPress={moveTo('open')} />
      ) : (
        <Button
          look="filled"
          label={t(kind === 'alert' ? 'inbox.mark' : 'inbox.markGroup')}
          onPress={moveTo('reviewed')}
          style={!listed && styles.shared}
        />
      )}
    </ButtonRow>
  );
};

const styles = StyleSheet.create({
  reserved: { height: TOUCH_TARGET },
  status: { flexGrow: 1, alignItems: 'flex-start' },
  shared: { flexGrow: 1 },
});

export default ReviewActions;
