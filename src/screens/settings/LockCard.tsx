import React from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import ToggleRow from '../../components/ui/ToggleRow';
import { useSnack } from '../../contexts/SnackContext';
import { useRuntime } from '../../hooks/query/useApp';
import {
  useChangePreferences,
  usePreferences,
} from '../../hooks/query/usePreferences';
import { useOwnerPrompt } from '../../hooks/ui/useOwnerPrompt';
import { LOCK_AFTER_MS, lockSwitch } from '../../rules/lock';

const LockCard: React.FC = () => {
  const { t } = useTranslation();
  const snack = useSnack();
  const { device } = useRuntime();
  const { biometricLock: on } = usePreferences();
  const change = useChangePreferences();
  const { means, ways, prompt } = useOwnerPrompt();
  const state = means && lockSwitch(on, means);

  async function turn(biometricLock: boolean) {
    const direction = biometricLock ? 'turnOn' : 'turnOff';
    // Turning it on takes biometrics themselves, as proof that they work.
    const allowPasscode = on && ways?.passcode === true;
    const outcome = await prompt(t(`lock.prompt.${direction}`), allowPasscode);
    if (outcome === 'passed') {
      await change({ biometricLock });
    } else if (outcome) {
      snack({ text: t(`lock.unconfirmed.${direction}`) });
    }
  }

  return (
    state && (
      <Card title={t('lock.card')}>
        <ToggleRow
          label={t('lock.toggle')}
          note={t(`lock.note.${state.note}`, { seconds: LOCK_AFTER_MS / 1000 })}
          value={on}
          disabled={!state.movable}
          onChange={turn}
        />
        {means.biometrics === 'refused' && (
          <Button
            label={t('failures.openSystemSettings')}
            onPress={device.openSystemSettings}
          />
        )}
      </Card>
    )
  );
};

export default LockCard;
