/** The preview's entry: the dev panel around a frame, or with `?bare` the app on a stand-in device. */
import { createRoot } from 'react-dom/client';
import App from '../App';
import { createClientFactory } from '../src/services/wazuh/clientFactory';
import { saveConnection } from '../src/services/workflows/connection/save';
import { createRuntime } from '../src/services/workflows/runtime';
import { shutDown, startUp } from '../src/services/workflows/startUp';
import { createBrowserDevice } from './device/browserDevice';
import Workbench from './panel/Workbench';
import { loadFonts } from './preview/fonts';
import { BARE, type PreviewHandle } from './preview/handle';

const root = createRoot(document.getElementById('root')!);
const flags = new URLSearchParams(location.search);

async function prepareApp(): Promise<PreviewHandle> {
  const [{ device, controls, onChange }] = await Promise.all([
    createBrowserDevice(),
    loadFonts(),
  ]);
  const createClients = createClientFactory(device);

  function launch() {
    history.replaceState(null, '', BARE);
    root.render(<App device={device} createClients={createClients} />);
  }

  if (!flags.has('paused')) {
    launch();
  }
  return {
    launch,
    device: controls,
    onDeviceChange: onChange,
    async saveConnection(setup) {
      const runtime = createRuntime(device, createClients);
      await startUp(runtime);
      await saveConnection(runtime, setup);
      await shutDown(runtime);
    },
  };
}

if (flags.has('bare')) {
  window.preview = prepareApp();
} else {
  root.render(<Workbench />);
}
