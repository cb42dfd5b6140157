import fc from 'fast-check';
import {
  exportPkcs12,
  makeClientCertificates,
} from '../../dev/servers/clientCertificates';
import { readPkcs12 } from '../../src/rules/connection/pkcs12';
import { checkClientCertificate } from '../../src/services/workflows/connection/checkClientCertificate';
import { saveConnection } from '../../src/services/workflows/connection/save';
import { resetDefaults } from '../../src/services/workflows/startUp';
import { startConnected, startRuntime } from '../support/harness';
import { bench } from './bench';

let made;
beforeAll(async () => {
  made = await makeClientCertificates();
});

describe('pasted text', () => {
  test('is the same certificate however it was wrapped, quoted or armoured', () => {
    const dressings = fc.constantFrom(
      text => text,
      text => `\ufeff${text}\n`,
      text => `"${text}"`,
      text => `${text}%`,
      text => text.replaceAll('=', '').replace(/\+/g, '-').replace(/\//g, '_'),
      text =>
        `-----BEGIN CERTIFICATE-----\r\n${text}\r\n-----END CERTIFICATE-----`,
      text => `data:application/x-pkcs12;base64,${text}`,
    );
    const breaks = fc.constantFrom(
      '',
      '\n',
      '\r\n',
      ' ',
      '\u00a0',
      '\u200b',
      '\n    ',
      '\\n',
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 20, max: 120 }),
        breaks,
        dressings,
        (width, gap, dress) => {
          const wrapped = made.phone.pkcs12
            .match(new RegExp(`.{1,${width}}`, 'g'))
            .join(gap);
          expect(readPkcs12(dress(wrapped))).toEqual({
            pkcs12: made.phone.pkcs12,
            modernEncryption: false,
          });
        },
      ),
      { seed: 13 },
    );
  });

  test('that is cut anywhere is said to be cut', () => {
    const { pkcs12 } = made.phone;
    fc.assert(
      fc.property(fc.integer({ min: 12, max: pkcs12.length - 4 }), length => {
        expect(readPkcs12(pkcs12.slice(0, length))).toBe('certificateCutShort');
      }),
      { seed: 13 },
    );
  });

  test.each([
    ['PEM', () => made.pems.join('\n'), 'certificateIsPem'],
    ['a PEM certificate', () => made.pems[1], 'certificateIsPem'],
    ['PEM in base64', () => btoa(made.pems[1]), 'certificateIsPem'],
    [
      'a DER certificate',
      () => made.pems[1].replace(/-----.*/g, ''),
      'certificateNotPkcs12',
    ],
    ['the raw file', () => atob(made.phone.pkcs12), 'certificateNotPkcs12'],
    ['a file name', () => 'C:\\certs\\phone.p12', 'certificateNotPkcs12'],
    [
      'a bundle of authorities',
      () => made.phone.pkcs12.repeat(30),
      'certificateTooLarge',
    ],
    ['a whole document', () => 'A'.repeat(5_000_000), 'certificateTooLarge'],
  ])('that is %s is told apart', (_, text, problem) => {
    expect(readPkcs12(text())).toBe(problem);
  });
});

test('a wrong password is told from an unreadable file, and from encryption that older phones lack', async () => {
  const { runtime } = await startRuntime();
  const check = (options, change) =>
    checkClientCertificate(runtime, {
      ...exportPkcs12(made.pems, options),
      ...change,
    });

  expect(await check(undefined, { password: 'wrong' })).toEqual({
    passwordProblem: 'certificatePassword',
  });
  expect(await check('-keypbe AES-256-CBC', { password: 'wrong' })).toEqual({
    passwordProblem: 'certificatePasswordOrEncryption',
  });
  expect(await check('-nokeys', {})).toEqual({
    problem: 'certificateUnreadable',
  });
});

test.each(['manager', 'indexer'])(
  'the test tells needed from rejected on the %s',
  async name => {
    const { check } = await bench({
      [name]: { clientCertificate: 'required' },
    });

    expect((await check(name)).title).toBe('Client certificate required');
    for (const clientCertificate of [made.stranger, made.expired]) {
      expect((await check(name, { clientCertificate })).title).toBe(
        'Client certificate rejected',
      );
    }
    expect(
      (await check(name, { clientCertificate: made.phone })).passed,
    ).toContain('data');
  },
);

test('a dropped connection is not blamed on a stock indexer’s asking for a certificate', async () => {
  const { check, indexer } = await bench({
    indexer: { clientCertificate: 'optional' },
  });
  indexer.faults.always('drop');
  expect((await check('indexer')).title).toBe('Connection lost');

  indexer.faults.clear();
  indexer.faults.once('drop');
  expect(
    (await check('indexer', { clientCertificate: made.phone })).passed,
  ).toContain('data');
});

test('a manager that asks and then hangs up needs one', async () => {
  const { check, manager } = await bench({
    manager: { clientCertificate: 'optional' },
  });
  manager.faults.always('drop');
  expect(await check('manager')).toMatchObject({
    title: 'Client certificate required',
    body: expect.stringContaining('hung up'),
  });
});

test('a saved one lives only in the keychain, until it is removed or reset', async () => {
  const withCertificate = { manager: { clientCertificate: made.phone } };
  const { relaunch, controls, setup, manager } = await startConnected({
    fleetSize: 3,
    alerts: 0,
    findings: 0,
    manager: { clientCertificate: 'required' },
    setup: withCertificate,
  });
  const runtime = await relaunch();
  const count = () =>
    runtime.clients.withManager(client => client.agentCounts());
  const holders = () =>
    Object.entries(controls.keychainItems()).flatMap(([item, text]) =>
      text.includes(made.phone.pkcs12) ? [item] : [],
    );

  expect(await count()).toMatchObject({ total: 3 });
  expect(holders()).toEqual([`manager ${manager.url}`]);
  for (const secret of Object.values(made.phone)) {
    expect(
      Buffer.from(controls.databaseBytes()).includes(secret.slice(0, 20)),
    ).toBe(false);
  }

  await saveConnection(runtime, setup());
  await expect(count()).rejects.toMatchObject({
    failure: { kind: 'clientCertificate' },
  });
  expect(holders()).toEqual([]);

  await saveConnection(runtime, setup(withCertificate));
  await resetDefaults(runtime);
  expect(holders()).toEqual([]);
});
