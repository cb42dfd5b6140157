/**
 * The preview as a built bundle, for browser tests, benchmarks and screenshots.
 *
 *   const preview = await startProductionPreview();
 *   const standIns = await startStandIns();             // in the same process, so that they are trusted
 *   const browser = await chromium.launch(chromiumOptions());
 *   const page = await browser.newPage({ baseURL: preview.url });
 *   await launchApp(page, { setup: standIns.setup() }); // drive.ts
 *   await preview.stop();
 */
import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import { attachBridge } from '../bridge/server';
import { listen, LOOPBACK } from '../servers/listen';

/** `development` keeps React's warnings. */
type Mode = 'development' | 'production';

const ROOT = path.resolve(__dirname, '../..');

const TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

const folderFor = (mode: Mode) => path.join(ROOT, 'build/preview', mode);

/** It runs in a process of its own, because Vite goes by `NODE_ENV`. */
export async function buildPreview(mode: Mode): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      'node_modules/vite/bin/vite.js',
      'build',
      '--config=dev/vite.config.mts',
      '--assetsDir=.',
      `--mode=${mode}`,
      `--outDir=${folderFor(mode)}`,
    ],
    { cwd: ROOT, env: { ...process.env, NODE_ENV: mode } },
  );
}

/** Serves the last build, with its bridge, on a free port. */
export async function servePreview(mode: Mode) {
  const files = new Map<string, Buffer>();
  for (const name of await readdir(folderFor(mode))) {
    files.set(name, await readFile(path.join(folderFor(mode), name)));
  }

  const server = http.createServer(({ url = '' }, response) => {
    const name = url.slice(1).split('?')[0] || 'index.html';
    const type = TYPES[path.extname(name)] ?? 'application/octet-stream';
    response.writeHead(files.has(name) ? 200 : 404, { 'content-type': type });
    response.end(files.get(name));
  });
  await attachBridge(server);
  const { port, stop } = await listen(server);
  return { url: `http://${LOOPBACK}:${port}`, stop };
}

export async function startProductionPreview() {
  await buildPreview('production');
  return servePreview('production');
}
