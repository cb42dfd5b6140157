import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type UnlockMethods, unlockOptions } from '../../rules/lock';
import { promptOwner } from '../../store/lockSlice';
import type { Biometrics } from '../../types/device';
import { useRuntime, useStoreDispatch, useStoreState } from '../query/useApp';

/** If the passcode check fails, a passcode is assumed, so that the user is still offered it. */
const readUnlockMethods = async (
  biometrics: Biometrics,
): Promise<UnlockMethods> => ({
  biometrics: await biometrics.state().catch(() => 'unsupported' as const),
  hasPasscode: await biometrics.hasPasscode().catch(() => true),
});

/** The system's unlock prompt, and which unlock methods are available. Both are undefined until first read. */
export function useOwnerPrompt() {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const dispatch = useStoreDispatch();
  const misses = useStoreState(({ lock }) => lock.misses);
  const prompting = useStoreState(({ lock }) => lock.prompting);
  const presence = useStoreState(({ status }) => status.presence);
  const [means, setMeans] = useState<UnlockMethods>();

  // A prompt can lock biometrics out, and a visit to the system's settings can change anything.
  useEffect(() => {
    let wanted = true;
    readUnlockMethods(device.biometrics).then(
      found => wanted && setMeans(found),
    );
    return () => {
      wanted = false;
    };
  }, [device, misses, presence]);

  return {
    means,
    ways: means && unlockOptions(means, misses),
    /** Resolves to nothing if a prompt is already up. */
    async prompt(title: string, allowPasscode: boolean) {
      if (prompting) {
        return undefined;
      }
      const { outcome } = await dispatch(
        promptOwner({ title, cancelLabel: t('common.cancel'), allowPasscode }),
      ).unwrap();
      return outcome;
    },
  };
}
