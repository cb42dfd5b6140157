import React from 'react';
import { groupFacts } from '../../rules/inboxFacts';
import type { PackageKey, Severity } from '../../types/vulnerability';
import ReviewActions from './ReviewActions';

interface GroupReviewActionsProps {
  group: PackageKey;
  /** Absent when the device is offline or the group is no longer reported. */
  severity?: Severity;
}

const GroupReviewActions: React.FC<GroupReviewActionsProps> = ({
  group,
  severity,
}) => <ReviewActions factsAt={now => groupFacts(group, severity, now)} />;

export default GroupReviewActions;
