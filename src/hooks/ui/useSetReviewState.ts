import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnack } from '../../contexts/SnackContext';
import { describeTarget } from '../../localization/describeInbox';
import { refreshPackage } from '../../services/workflows/inbox/onePackage';
import {
  type ReviewTarget,
  setReviewState,
} from '../../services/workflows/inbox/review';
import type { InboxState } from '../../types/inbox';
import { useWorkflow } from './useWorkflow';

/** Moves a target to Open or Reviewed, says what changed, and offers Undo. */
export function useSetReviewState(): (
  target: ReviewTarget,
  state: InboxState,
) => Promise<boolean> {
  const { t } = useTranslation();
  const run = useWorkflow();
  const snack = useSnack();

  return useCallback(
    (target, state) =>
      run(async runtime => {
        const { count, undo } = await setReviewState(runtime, target, state);
        if (count === 0) {
          return;
        }
        snack({
          text: t(`inbox.moved.${state}`, {
            count,
            what: describeTarget(t, target),
          }),
          action: { label: t('inbox.undo'), onPress: () => run(undo) },
        });
        // Getting the ids before the next rescan keeps that from reopening the package. The next refresh tries again.
        if (
          'subject' in target &&
          'group' in target.subject &&
          !target.contents?.cveIds
        ) {
          refreshPackage(runtime, target.subject.group).catch(() => {});
        }
      }),
    [run, snack, t],
  );
}
