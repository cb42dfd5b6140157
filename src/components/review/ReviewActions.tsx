import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMove } from '../../hooks/useMove';
import { queryFailure } from '../../store/fromWorkflow';
import { useStandingQuery } from '../../store/inboxApi';
import { TOUCH_TARGET } from '../../styles/tokens';
import type { InboxFacts, InboxState } from '../../types/inbox';
import FailureNotice from '../FailureNotice';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import StandingPill from './StandingPill';

interface ReviewActionsProps {
  factsAt(now: number): InboxFacts;
  cvesShown?: number;
}

/** Where an alert or a group stands in the Inbox, and the ways to change that. */
const ReviewActions: React.FC<ReviewActionsProps> = ({
  factsAt,
  cvesShown,
}) => {
  const { t } = useTranslation();
  const move = useMove();
  const { kind, refKey } = factsAt(0);
  const query = useStandingQuery({ kind, refKey });
  const standing = query.currentData;
  const moveTo = (state: InboxState) => () =>
    move(factsAt(Date.now()), state, cvesShown);

  if (query.error) {
    return (
      <FailureNotice
        failure={queryFailure(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  if (standing === undefined) {
    return <View style={styles.reserved} />;
  }
  return (
    <ButtonRow>
      {standing ? (
        <View style={styles.standing}>
          <StandingPill {...standing} />
        </View>
      ) : (
        <Button
          label={t('inbox.add')}
          onPress={moveTo('open')}
          style={styles.shared}
        />
      )}
      {standing?.state === 'reviewed' ? (
        <Button label={t('inbox.unmark')} onPress={moveTo('open')} />
      ) : (
        <Button
          look="filled"
          label={t(kind === 'alert' ? 'inbox.mark' : 'inbox.markGroup')}
          onPress={moveTo('reviewed')}
          style={!standing && styles.shared}
        />
      )}
    </ButtonRow>
  );
};

const styles = StyleSheet.create({
  reserved: { height: TOUCH_TARGET },
  standing: { flexGrow: 1, alignItems: 'flex-start' },
  shared: { flexGrow: 1 },
});

export default ReviewActions;
