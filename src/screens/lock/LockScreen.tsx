import React from 'react';
import { useTranslation } from 'react-i18next';
import ResetDefaultsButton from '../../components/ResetDefaultsButton';
import Button from '../../components/ui/Button';
import MessagePage from '../../components/ui/MessagePage';
import { useRuntime, useStoreState } from '../../hooks/query/useApp';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { useOwnerPrompt } from '../../hooks/ui/useOwnerPrompt';

const LockScreen: React.FC = () => {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { ways, prompt } = useOwnerPrompt();
  const promptDue = useStoreState(
    ({ lock, status }) => lock.promptDue && status.presence === 'active',
  );
  const shutOut = ways?.situation === 'noPasscode';
  const unlock = (allowPasscode: boolean) =>
    prompt(t('lock.prompt.unlock'), allowPasscode);

  useOnBecomeTrue(promptDue && ways !== undefined && !shutOut, () =>
    unlock(ways?.passcode === true),
  );

  return (
    <MessagePage
      glyph={shutOut ? 'lock-alert-outline' : 'lock-outline'}
      tone={shutOut ? 'caution' : 'accent'}
      title={t('lock.title')}
      body={ways && t(`lock.situation.${ways.situation}`)}
    >
      {ways?.biometrics && (
        <Button
          look="filled"
          label={t('lock.unlock')}
          onPress={() => unlock(false)}
        />
      )}
      {ways?.passcode && (
        <Button
          look={ways.biometrics ? 'outlined' : 'filled'}
          label={t('lock.usePasscode')}
          onPress={() => unlock(true)}
        />
      )}
      {shutOut && (
        <>
          <Button
            look="filled"
            label={t('failures.openSystemSettings')}
            onPress={device.openSystemSettings}
          />
          <ResetDefaultsButton />
        </>
      )}
    </MessagePage>
  );
};

export default LockScreen;
