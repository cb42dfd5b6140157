import React from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import MessagePage from '../../components/ui/MessagePage';
import { useStoreDispatch } from '../../hooks/query/useApp';
import { launch } from '../../store/launchSlice';
import type { Failure } from '../../types/failure';

/** A reset under way, or one that failed. The only way on from there is to finish it. */
const ResetScreen: React.FC<{ failure?: Failure }> = ({ failure }) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();

  if (!failure) {
    return <MessagePage title={t('settings.reset.working')} />;
  }
  return (
    <MessagePage
      glyph="alert-circle-outline"
      tone="danger"
      title={t('settings.reset.failed.title')}
      body={t(
        failure.kind === 'keychain'
          ? 'settings.reset.failed.keychain'
          : 'settings.reset.failed.database',
      )}
    >
      <Button
        look="filled"
        label={t('common.retry')}
        onPress={() => dispatch(launch({ reset: true }))}
      />
    </MessagePage>
  );
};

export default ResetScreen;
