import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
  const { CHROMIUM, PATH = '' } = process.env;
  const found =
    CHROMIUM ||
    NAMES.flatMap(name =>
      PATH.split(path.delimiter).map(folder => path.join(folder, name)),
    ).find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM to its full path.',
    );
  }
  return found;
}

/** Playwright's launch options for the installed Chromium, kept from calling any outside host. */
export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
  ],
});
