/** What the browser cannot show of the lock: the back button, the keyboard and the screen reader's voice. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Modal,
  Platform,
  Text,
} from 'react-native';
import { Provider } from 'react-redux';
import { useSnack } from '../../src/contexts/SnackContext';
import { RuntimeContext } from '../../src/hooks/query/useApp';
import { createTranslator } from '../../src/localization/translator';
import LaunchGate from '../../src/navigation/LaunchGate';
import { createStore } from '../../src/store/createStore';
import { followDevice } from '../../src/store/followDevice';
import { localApi } from '../../src/store/localApi';
import { cleanUp } from '../support/cleanUp';
import { startRuntime } from '../support/harness';

let snack;
function Content() {
  snack = useSnack();
  return <Text>payroll-db</Text>;
}

test('on Android, nothing reaches through the lock in either direction', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const exit = jest.spyOn(BackHandler, 'exitApp');
  const { runtime, controls } = await startRuntime();
  await controls.sql('UPDATE preferences SET biometric_lock = 1');
  const store = createStore(runtime);
  followDevice(store, runtime.device);
  cleanUp(async () => {
    store.dispatch(localApi.util.resetApiState());
    // The store tells its subscribers at the next frame.
    await new Promise(requestAnimationFrame);
  });
  render(
    <RuntimeContext value={runtime}>
      <Provider store={store}>
        <I18nextProvider i18n={createTranslator()}>
          <LaunchGate>
            <Content />
          </LaunchGate>
        </I18nextProvider>
      </Provider>
    </RuntimeContext>,
  );
  const content = await screen.findByText(
    'payroll-db',
    {},
    { timeout: 25_000 },
  );

  controls.set({ promptOutcome: 'wait' });
  await act(async () => controls.leaveFor(60_000));
  await act(async () => snack({ text: 'Reviewed payroll-db' }));
  expect(screen.getByText('Bartizan is locked')).toBeVisible();
  expect(screen.queryByText(/payroll-db/)).toBeNull();
  expect(content).not.toBeVisible();
  expect(dismiss).toHaveBeenCalledTimes(2);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(exit).toHaveBeenCalled();
  expect(content).not.toBeVisible();

  await act(async () => controls.answerPrompt('passed'));
  expect(content).toBeVisible();
});
