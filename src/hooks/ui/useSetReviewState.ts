import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnack } from '../../contexts/SnackContext';
import { setReviewState } from '../../services/workflows/inbox/review';
import type { InboxFacts, InboxRow, InboxState } from '../../types/inbox';
import { useWorkflow } from './useWorkflow';

/** Moves a row, an alert or a group to Open or Reviewed, and offers Undo. */
export function useSetReviewState(): (
  target: InboxRow | InboxFacts,
  state: InboxState,
  cvesShown?: number,
) => Promise<boolean> {
  const { t } = useTranslation();
  const run = useWorkflow();
  const snack = useSnack();

  return useCallback(
    (target, state, cvesShown) =>
      run(async runtime => {
        const { count, undo } = await setReviewState(
          runtime,
          target,
          state,
          cvesShown,
        );
        // A second tap changes nothing, and must not take the first one's Undo away.
        if (count > 0) {
          snack({
            text: t(`inbox.moved.${state}`, { count }),
            action: { label: t('inbox.undo'), onPress: () => run(undo) },
          });
        }
      }),
    [run, snack, t],
  );
}
