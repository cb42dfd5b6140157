import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { waysIn, type Means } from '../rules/waysIn';
import { promptOwner } from '../store/lockSlice';
import type { Biometrics } from '../types/device';
import { useRuntime } from './useRuntime';
import { useStoreDispatch, useStoreState } from './useStoreState';

/** A device that will not say is taken to have a passcode, so that its owner can still try it. */
const readMeans = async (biometrics: Biometrics): Promise<Means> => ({
  biometrics: await biometrics.state().catch(() => 'unsupported' as const),
  hasPasscode: await biometrics.hasPasscode().catch(() => true),
});

/** The system's prompt, and the ways in which it can be passed. Both are unknown for a moment at first. */
export function useOwnerPrompt() {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const dispatch = useStoreDispatch();
  const misses = useStoreState(({ lock }) => lock.misses);
  const prompting = useStoreState(({ lock }) => lock.prompting);
  const presence = useStoreState(({ status }) => status.presence);
  const [means, setMeans] = useState<Means>();

  // A prompt can lock biometrics out, and a visit to the system's settings can change anything.
  useEffect(() => {
    let wanted = true;
    readMeans(device.biometrics).then(found => wanted && setMeans(found));
    return () => {
      wanted = false;
    };
  }, [device, misses, presence]);

  return {
    means,
    ways: means && waysIn(means, misses),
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
