import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkflow } from '../../hooks/ui/useWorkflow';
import { LONGEST_VIEW_NAME } from '../../rules/savedViews';
import type { Runtime } from '../../services/workflows/runtime';
import type { Naming } from '../../services/workflows/savedViews';
import type { ViewNameProblem } from '../../types/savedView';
import type { TextFieldProps } from '../ui/TextField';

/** The one-field form that names a view, for saving and renaming alike. */
export function useViewName(
  initial: string,
  write: (runtime: Runtime, name: string) => Naming,
  onWritten: () => void,
) {
  const { t } = useTranslation();
  const run = useWorkflow();
  const [name, setName] = useState(initial);
  const [problem, setProblem] = useState<ViewNameProblem>();
  const [busy, setBusy] = useState(false);

  async function submit() {
    setBusy(true);
    await run(async runtime => {
      const refusal = await write(runtime, name);
      setProblem(refusal);
      if (!refusal) {
        setName(initial);
        onWritten();
      }
    });
    setBusy(false);
  }

  const field: TextFieldProps = {
    label: t('views.name'),
    value: name,
    error:
      problem && t(`views.problems.${problem}`, { most: LONGEST_VIEW_NAME }),
    autoCapitalize: 'sentences',
    enterKeyHint: 'done',
    onSubmitEditing: submit,
    onChangeText(typed) {
      setName(typed);
      setProblem(undefined);
    },
  };

  return { field, busy, submit };
}
