import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnack } from '../../contexts/SnackContext';
import { describeFailure } from '../../localization/describeFailure';
import type { Runtime } from '../../services/workflows/runtime';
import { reported } from '../../utils/failure';
import { useRuntime } from '../query/useApp';

/** Runs something that the user asked for and shows its failure. Resolves to whether it succeeded. */
export function useWorkflow(): (
  work: (runtime: Runtime) => Promise<unknown>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const snack = useSnack();

  return useCallback(
    work =>
      work(runtime).then(
        () => true,
        error => {
          const { title, body } = describeFailure(
            t,
            reported(runtime.device, error).failure,
          );
          snack({ text: `${title}. ${body}` });
          return false;
        },
      ),
    [runtime, snack, t],
  );
}
