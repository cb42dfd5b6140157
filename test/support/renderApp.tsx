/**
 * The real <App> under Testing Library, connected to canned clients. Unlike the browser tests,
 * these take React Native's own code paths.
 *
 *   const fakes = createFakeClients();
 *   fakes.manager.trouble = 'timeout';
 *   const { controls } = await renderApp(fakes);
 *   await openTab('Hosts');
 *   await screen.findByText('Timed out');
 */
import {
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import App from '../../App';
import { setupFor } from '../../dev/servers/startStandIns';
import { saveConnection } from '../../src/services/workflows/connection/save';
import type { TabName } from '../../src/types/routes';
import { createFakeClients } from './fakeClients';
import { startRuntime } from './harness';

configure({ asyncUtilTimeout: 20_000 });

const SETUP = setupFor({
  manager: 'https://wazuh.example:55000',
  indexer: 'https://wazuh.example:9200',
});

export async function renderApp({ createClients } = createFakeClients()) {
  const { device, controls, runtime } = await startRuntime(createClients);
  await saveConnection(runtime, SETUP);
  controls.kill();
  render(<App device={device} createClients={createClients} />);
  return { controls };
}

export const openTab = async (tab: TabName) =>
  userEvent.press(await screen.findByTestId(`tab-${tab}`));
