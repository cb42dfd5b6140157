import React from 'react';
import { useTranslation } from 'react-i18next';
import CopyTraceButton from '../../components/CopyTraceButton';
import { CrashPage } from '../../components/CrashBoundary';
import ResetDefaultsButton from '../../components/ResetDefaultsButton';
import Button from '../../components/ui/Button';
import MessagePage from '../../components/ui/MessagePage';
import type { StatusStyle } from '../../components/ui/Pill';
import { useStoreDispatch } from '../../hooks/query/useApp';
import { launch } from '../../store/launchSlice';
import type { Failure } from '../../types/failure';

const STYLES = {
  storage: { tone: 'danger', glyph: 'database-alert-outline' },
  storageTooNew: { tone: 'caution', glyph: 'update' },
  storageFull: { tone: 'caution', glyph: 'harddisk' },
  keychain: { tone: 'caution', glyph: 'key-alert-outline' },
} satisfies Partial<Record<Failure['kind'], StatusStyle>>;

const isForeseen = (kind: string): kind is keyof typeof STYLES =>
  kind in STYLES;

/** What is stored could not be opened. It stays as it is unless the user resets. */
const LaunchFailureScreen: React.FC<{ failure: Failure }> = ({ failure }) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { kind: cause, trace } = failure;
  const retry = () => dispatch(launch({ reset: false }));
  if (!isForeseen(cause)) {
    return <CrashPage trace={trace} onRestart={retry} />;
  }

  return (
    <MessagePage
      {...STYLES[cause]}
      title={t(`settings.launch.${cause}.title`)}
      body={t(`settings.launch.${cause}.body`)}
    >
      <Button look="filled" label={t('common.retry')} onPress={retry} />
      <ResetDefaultsButton />
      <CopyTraceButton trace={trace} />
    </MessagePage>
  );
};

export default LaunchFailureScreen;
