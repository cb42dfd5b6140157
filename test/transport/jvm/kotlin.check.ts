// Run by .ci/native, which compiles the Android client and sets TRANSPORT_CLASSPATH.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { NAMES, transportCases } from '../cases';

function startOnJvm(authority) {
  const folder = mkdtempSync(join(tmpdir(), 'bartizan-jvm-'));
  const write = (name, text) => {
    writeFileSync(join(folder, name), text);
    return join(folder, name);
  };
  const hosts = Object.entries(NAMES).flatMap(([name, addresses]) =>
    addresses.map(address => `${address} ${name}`),
  );
  const jvm = spawn(
    'java',
    [
      '-Dfile.encoding=UTF-8',
      '-Djava.net.preferIPv6Addresses=true',
      `-Djdk.net.hosts.file=${write('hosts', hosts.join('\n'))}`,
      ...['-cp', process.env.TRANSPORT_CLASSPATH, 'HarnessKt'],
      write('authority.pem', authority),
    ],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );

  const waiting = new Map();
  createInterface(jvm.stdout).on('line', line => {
    const [id, outcome] = JSON.parse(line);
    const { resolve, reject } = waiting.get(id);
    return outcome ? resolve(outcome) : reject(new Error('Rejected'));
  });
  const tell = command => jvm.stdin.write(`${JSON.stringify(command)}\n`);

  const ask = (name, fields) =>
    new Promise((resolve, reject) => {
      waiting.set(fields.id, { resolve, reject });
      tell({ [name]: fields });
    });

  return {
    request: request => ask('request', request),
    openClientCertificate: certificate =>
      ask('open', { ...certificate, id: randomUUID() }),
    cancel: id => tell({ cancel: id }),
    reset: () => tell({}),
    async stop() {
      jvm.stdin.end();
      await once(jvm, 'exit');
      rmSync(folder, { recursive: true });
    },
  };
}

describe('the Android transport on a JVM', () => transportCases(startOnJvm));
