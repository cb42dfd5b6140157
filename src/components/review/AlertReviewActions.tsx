import React from 'react';
import { alertFacts, unreadAlertFacts } from '../../rules/inbox/facts';
import { useReviewStatusQuery } from '../../store/inboxApi';
import type { Alert, AlertRef } from '../../types/alert';
import AppText from '../ui/AppText';
import ReviewActions from './ReviewActions';

interface AlertReviewActionsProps {
  alertRef: AlertRef;
  /** Absent when the device is offline or the alert has aged out. */
  alert?: Alert;
}

/** Without the alert, the title that the Inbox has kept says what the actions apply to. */
const AlertReviewActions: React.FC<AlertReviewActionsProps> = ({
  alertRef,
  alert,
}) => {
  const { currentData: kept } = useReviewStatusQuery({
    kind: 'alert',
    refKey: alertRef.docId,
  });

  return (
    <>
      {!alert && kept?.title ? (
        <AppText kind="heading" role="heading" selectable>
          {kept.title}
        </AppText>
      ) : null}
      <ReviewActions
        factsAt={now =>
          alert ? alertFacts(alert) : unreadAlertFacts(alertRef, now)
        }
      />
    </>
  );
};

export default AlertReviewActions;
