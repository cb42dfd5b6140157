import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnack } from '../../contexts/SnackContext';
import { useRuntime } from '../query/useApp';

/** Puts text on the clipboard and says so, in the words of `confirmation` if given. */
export function useCopy(): (text: string, confirmation?: string) => void {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const snack = useSnack();

  return useCallback(
    (text, confirmation) => {
      const copied = device.copyText(text);
      snack({
        text: copied
          ? confirmation ?? t('common.copied')
          : t('common.notCopied'),
      });
    },
    [device, snack, t],
  );
}
