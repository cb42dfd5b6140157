import React from 'react';
import { groupFacts } from '../../rules/inbox/facts';
import type { PackageGroup, PackageKey } from '../../types/vulnerability';
import ReviewActions from './ReviewActions';

interface GroupReviewActionsProps {
  group: PackageKey;
  /** Absent when the device is offline or the group is no longer reported. */
  shown?: PackageGroup;
}

const GroupReviewActions: React.FC<GroupReviewActionsProps> = ({
  group,
  shown,
}) => (
  <ReviewActions
    factsAt={now => groupFacts(group, shown?.severity, now)}
    cvesShown={shown?.cveCount}
  />
);

export default GroupReviewActions;
