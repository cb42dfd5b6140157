/** `npm run dev`: the stand-in servers and the preview, all on loopback. `PORT` sets the preview's port. */
import http from 'node:http';
import path from 'node:path';
import { attachBridge } from './bridge/server';
import { LOGINS } from './logins';
import { createStage } from './scenarios';
import { listen, LOOPBACK } from './servers/listen';
import { startStandIns } from './servers/startStandIns';

const USUAL_PORT = 5173;

const describeLogins = (name: keyof typeof LOGINS) =>
  Object.entries(LOGINS[name])
    .map(
      ([role, { username, password }]) =>
        `  ${role.padEnd(15)}${username.padEnd(16)}"${password}"`,
    )
    .join('\n');

async function start() {
  const standIns = await startStandIns();
  const server = http.createServer();
  await attachBridge(server, createStage(standIns));

  const { createServer } = await import('vite');
  const vite = await createServer({
    configFile: path.join(__dirname, 'vite.config.mts'),
    server: { middlewareMode: true, hmr: { server } },
  });
  server.on('request', vite.middlewares);

  const { PORT } = process.env;
  const { port } = await (PORT
    ? listen(server, Number(PORT))
    : listen(server, USUAL_PORT).catch(() => listen(server)));

  console.log(`
Preview  http://${LOOPBACK}:${port}/
         Add ?bare for the app alone. Ctrl-C stops everything.

Manager  ${standIns.manager.url}
${describeLogins('manager')}

Indexer  ${standIns.indexer.url}
${describeLogins('indexer')}
`);
}

start().catch(error => {
  console.error(`The preview did not start: ${error.message}`);
  process.exit(1);
});
