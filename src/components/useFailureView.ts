import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOpen } from '../hooks/useOpen';
import { useRuntime } from '../hooks/useRuntime';
import { describeFailure } from '../localization/describeFailure';
import type { Failure } from '../types/failure';
import type { Action } from './ui/Button';
import type { Mark } from './ui/Pill';

const FAULT: Mark = { tone: 'danger', glyph: 'alert-circle-outline' };

/** Conditions that are nobody's fault, or that have an icon of their own. */
const MARKS: Partial<Record<Failure['kind'], Mark>> = {
  offline: { tone: 'caution', glyph: 'wifi-off' },
  noIndexer: { tone: 'muted', glyph: 'database-plus-outline' },
  missingIndex: { tone: 'caution', glyph: 'database-off-outline' },
  unsupportedVersion: { tone: 'muted', glyph: 'information-outline' },
  forbidden: { tone: 'caution', glyph: 'lock-outline' },
};

/** The words, the look and the ways out of a failure. */
export function useFailureView(failure: Failure, onRetry: () => void) {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const open = useOpen();
  const words = describeFailure(t, failure);
  useAnnouncement(useIsFocused() ? words.title : undefined);
  const retry = { label: t('common.retry'), onPress: onRetry };

  function actionsFor(): Action[] {
    switch (failure.kind) {
      case 'unsupportedVersion':
      case 'offline':
        return [];
      case 'noIndexer':
        return [
          { label: t('failures.setUpIndexer'), onPress: open.indexerSetup },
        ];
      case 'localNetworkDenied':
        return [
          {
            label: t('failures.openSystemSettings'),
            onPress: device.openSystemSettings,
          },
          retry,
        ];
      case 'credentialsRejected':
      case 'untrustedCertificate':
      case 'certificateChanged':
      case 'wrongService':
      case 'redirected':
      case 'signInPage':
        return [
          { label: t('failures.openSetup'), onPress: open.connection },
          retry,
        ];
      default:
        return [retry];
    }
  }

  return {
    ...(MARKS[failure.kind] ?? FAULT),
    ...words,
    actions: actionsFor(),
  };
}
