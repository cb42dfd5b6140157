import type { ConnectionWithSecrets } from '../../src/types/connection';
import type { DeviceControls } from '../device/standInDevice';

/** The app alone, filling the window. */
export const BARE = '/?bare';

/** The same, but the app starts only on `launch`, so that its storage can be prepared first. */
export const PAUSED = `${BARE}&paused`;

/** What the app's page offers the dev panel and Playwright. */
export interface PreviewHandle {
  device: DeviceControls;
  onDeviceChange(listener: () => void): () => void;
  /** Stores a connection as the form would. Call it before `launch`. */
  saveConnection(setup: ConnectionWithSecrets): Promise<void>;
  launch(): void;
}

declare global {
  interface Window {
    preview: Promise<PreviewHandle>;
  }
}
