import type { Biometrics, PromptOutcome } from '../../src/types/device';
import type { Conditions } from './conditions';

export function createBiometrics(
  conditions: () => Conditions,
  set: (changes: Partial<Conditions>) => void,
  glance?: () => Promise<unknown>,
) {
  const prompts: Parameters<Biometrics['prompt']>[0][] = [];
  const waiting: ((outcome: PromptOutcome) => void)[] = [];

  async function userAnswer(): Promise<PromptOutcome> {
    const { promptOutcome } = conditions();
    if (promptOutcome === 'wait') {
      return new Promise(resolve => waiting.push(resolve));
    }
    await glance?.();
    return promptOutcome;
  }

  const biometrics: Biometrics = {
    state: async () => conditions().biometrics,
    hasPasscode: async () => conditions().hasPasscode,
    async prompt(options) {
      prompts.push(options);
      const { biometrics: state, hasPasscode } = conditions();
      if (state !== 'ready' && !(options.allowPasscode && hasPasscode)) {
        return state === 'lockedOut' ? 'lockedOut' : 'failed';
      }
      // The system's prompt covers the app.
      set({ presence: 'inactive' });
      const outcome = await userAnswer();
      if (conditions().presence === 'inactive') {
        set({ presence: 'active' });
      }
      return outcome;
    },
  };

  const answerPrompt = (outcome: PromptOutcome) =>
    waiting.splice(0).forEach(answer => answer(outcome));

  return { biometrics, prompts, answerPrompt };
}
