import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Transport } from '../../src/types/transport';
import { delay } from '../../src/utils/async';
import { callBridge } from '../bridge/client';
import { openDisk } from './browserDisk';
import type { KeychainVault } from './keychain';
import { createStandInDevice } from './standInDevice';

const ignore = () => {};

const transport: Transport = {
  request: request =>
    callBridge('request', request).catch(() => ({ failure: 'dropped' })),
  openClientCertificate: certificate =>
    callBridge('openClientCertificate', certificate),
  cancel: id => callBridge('cancel', id).catch(ignore),
  reset: () => callBridge('reset').catch(ignore),
};

async function openVault(): Promise<KeychainVault> {
  const profile = localStorage.getItem('profile') ?? crypto.randomUUID();
  localStorage.setItem('profile', profile);

  const vault: KeychainVault = {
    items: await callBridge('loadKeychain', profile),
    // A phone's keychain works offline, when the browser cannot reach the dev server.
    async keep(items) {
      vault.items = items;
      if (navigator.onLine) {
        await callBridge('keepKeychain', profile, items);
      }
    },
  };
  addEventListener('online', () => vault.keep(vault.items));
  return vault;
}

/** The stand-in device of a browser tab. Its storage and its conditions survive a reload. */
export async function createBrowserDevice() {
  const [sqlite, disk, vault] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    openDisk(),
    openVault(),
  ]);
  const standIn = createStandInDevice({
    sqlite,
    disk,
    vault,
    transport,
    glance: () => delay(100),
    copyText: text => navigator.clipboard.writeText(text).catch(ignore),
  });

  const { set } = standIn.controls;
  set({
    ...JSON.parse(sessionStorage.getItem('conditions') ?? '{}'),
    presence: 'active',
  });
  standIn.onChange(() =>
    sessionStorage.setItem(
      'conditions',
      JSON.stringify(standIn.controls.conditions()),
    ),
  );
  addEventListener('offline', () => set({ network: 'none' }));
  addEventListener('online', () => set({ network: 'other' }));
  document.addEventListener('visibilitychange', () =>
    set({ presence: document.hidden ? 'background' : 'active' }),
  );
  return standIn;
}
