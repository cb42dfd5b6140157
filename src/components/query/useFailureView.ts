import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/query/useApp';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useOpen } from '../../hooks/ui/useOpen';
import { describeFailure } from '../../localization/describeFailure';
import type { Failure } from '../../types/failure';
import type { Action } from '../ui/Button';
import type { StatusStyle } from '../ui/Pill';

const FAULT: StatusStyle = { tone: 'danger', glyph: 'alert-circle-outline' };

/** Conditions that are nobody's fault, or that have an icon of their own. */
const STYLES: Partial<Record<Failure['kind'], StatusStyle>> = {
  offline: { tone: 'caution', glyph: 'wifi-off' },
  noIndexer: { tone: 'muted', glyph: 'database-plus-outline' },
  inventoryNeedsIndexer: { tone: 'muted', glyph: 'database-plus-outline' },
  unscannedAgents: { tone: 'caution', glyph: 'help-circle-outline' },
  missingIndex: { tone: 'caution', glyph: 'database-off-outline' },
  unsupportedVersion: { tone: 'muted', glyph: 'information-outline' },
  forbidden: { tone: 'caution', glyph: 'lock-outline' },
};

/** A failure's message, style and action buttons. */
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
        return [];
      case 'noIndexer':
      case 'inventoryNeedsIndexer':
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
      case 'proxyLogin':
      case 'severalNodes':
      case 'nameUnusable':
      case 'clientCertificate':
      case 'clientCertificateRejected':
      case 'clientCertificateUnreadable':
        return [
          {
            label: t('failures.openSetup'),
            onPress: () => open.endpointSetup(failure.endpoint),
          },
          retry,
        ];
      default:
        return [retry];
    }
  }

  return {
    ...(STYLES[failure.kind] ?? FAULT),
    ...words,
    actions: actionsFor(),
  };
}
