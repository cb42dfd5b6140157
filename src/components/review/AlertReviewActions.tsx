import React from 'react';
import { alertFacts, unreadAlertFacts } from '../../rules/inboxFacts';
import type { Alert, AlertRef } from '../../types/alert';
import ReviewActions from './ReviewActions';

interface AlertReviewActionsProps {
  alertRef: AlertRef;
  /** Absent when the device is offline or the alert has aged out. */
  alert?: Alert;
}

const AlertReviewActions: React.FC<AlertReviewActionsProps> = ({
  alertRef,
  alert,
}) => (
  <ReviewActions
    factsAt={now =>
      alert ? alertFacts(alert) : unreadAlertFacts(alertRef, now)
    }
  />
);

export default AlertReviewActions;
