import fc from 'fast-check';
import {
  certificateProblems,
  fingerprintCommand,
} from '../../src/rules/connection/certificate';
import {
  passwordProblem,
  refreshTime,
  usernameProblem,
} from '../../src/rules/connection/credentials';
import { wholeEndpoint } from '../../src/rules/connection/endpoint';
import {
  headerNameProblem,
  headerValueProblem,
} from '../../src/rules/connection/extraHeaders';
import { blockingSave } from '../../src/rules/connection/saving';

test('only the manager is limited to Latin-1', () => {
  expect(passwordProblem(' Wächter: ', 'manager')).toBeUndefined();
  expect(passwordProblem('5 €', 'manager')).toBe('credentialNotLatin1');
  expect(passwordProblem('🔑', 'manager')).toBe('credentialNotLatin1');
  expect(passwordProblem('5 €', 'indexer')).toBeUndefined();
  expect(passwordProblem('x'.repeat(1001), 'indexer')).toBe(
    'credentialTooLong',
  );
  expect(usernameProblem('  ', 'indexer')).toBe('usernameMissing');
  expect(usernameProblem('a:b', 'indexer')).toBe('usernameHasColon');
});

test.each([
  [' CF-Access-Client-Id ', undefined],
  ['AUTHORIZATION', 'headerReserved'],
  [' host', 'headerReserved'],
  ['Content-Length', 'headerReserved'],
  ['Transfer-Encoding', 'headerReserved'],
  ['X-One\r\nHost', 'headerNameInvalid'],
  ['X-Token:', 'headerNameInvalid'],
  ['x-earlier', 'headerRepeated'],
])('the header name %j gives %s', (name, problem) => {
  expect(headerNameProblem(name, ['X-Earlier'])).toBe(problem);
});

test('a header value is one line of ASCII', () => {
  expect(['a b\n', 'a\r\nHost: b', 'é', ''].map(headerValueProblem)).toEqual([
    undefined,
    'headerValueInvalid',
    'headerValueInvalid',
    'headerValueMissing',
  ]);
});

test('a token is refreshed a minute early, or halfway through a short life, whatever its dates', () => {
  fc.assert(
    fc.property(fc.nat(), nbf => {
      expect(refreshTime(5000, { nbf, exp: nbf + 900 })).toBe(845_000);
      expect(refreshTime(5000, { nbf, exp: nbf + 30 })).toBe(20_000);
    }),
    { seed: 3 },
  );
});

describe('doubts about a certificate', () => {
  const sound = {
    sha256: '',
    subject: 'a',
    issuer: 'b',
    names: ['*.Example.com', 'FD00:0:0:0:0:0:0:1'],
    notBefore: 10,
    notAfter: 20,
  };

  test.each([
    [{}, 'wazuh.example.com', 15, ['unknownIssuer']],
    [{}, 'fd00::1', 5, ['notYetValid']],
    [{}, 'a.b.example.com', 15, ['wrongName']],
    [{ names: undefined }, 'other', 25, ['expired']],
    [
      { issuer: 'a', names: ['localhost'] },
      '10.0.0.5',
      25,
      ['selfSigned', 'wrongName', 'expired'],
    ],
  ])('%j for %s at %d', (change, host, now, doubts) => {
    expect(certificateProblems({ ...sound, ...change }, host, now)).toEqual(
      doubts,
    );
  });
});

test.each([
  ['10.0.0.5', ['localhost'], 'localhost'],
  ['10.0.0.5', ['10.0.0.5'], '10.0.0.5'],
  ['fd00::5', undefined, '[fd00::5]'],
])(
  'on the server at %s, a certificate for %j is checked at %s',
  (host, names, target) => {
    expect(fingerprintCommand({ host, port: 9200 }, { names })).toContain(
      `-connect '${target}:9200' `,
    );
  },
);

describe('what blocks Save', () => {
  const endpoint = {
    url: 'https://a:1',
    username: 'u',
    password: 'p',
    headers: [],
    insecure: true,
    pins: ['one', 'two'],
  };
  const saved = { manager: endpoint, indexer: endpoint };
  const edited = (manager, indexer = {}) => ({
    manager: { ...endpoint, ...manager },
    indexer: { ...endpoint, ...indexer },
  });

  test('only a new or edited endpoint needs a passing test', () => {
    expect(blockingSave(saved, undefined, [])).toEqual(['manager', 'indexer']);
    expect(blockingSave(edited({ password: 'q' }), saved, [])).toEqual([
      'manager',
    ]);
    expect(blockingSave(edited({ password: 'q' }), saved, ['manager'])).toEqual(
      [],
    );
    expect(
      blockingSave(edited({}, { indices: { alerts: 'a*' } }), saved, [
        'manager',
      ]),
    ).toEqual(['indexer']);
    expect(blockingSave({ manager: endpoint }, undefined, ['manager'])).toEqual(
      [],
    );
  });

  test('so does one that is still blank, or has lost its login', () => {
    const blank = { manager: endpoint, indexer: wholeEndpoint() };
    expect(blockingSave(blank, undefined, ['manager'])).toEqual(['indexer']);
    const lost = { url: endpoint.url };
    expect(
      blockingSave({ manager: wholeEndpoint(lost) }, { manager: lost }, []),
    ).toEqual(['manager']);
  });

  test('withdrawing trust needs none', () => {
    expect(blockingSave(edited({ insecure: false }), saved, [])).toEqual([]);
    expect(blockingSave(edited({}, { pins: ['two'] }), saved, [])).toEqual([]);
  });

  test('no other change gets through with it', () => {
    expect(
      blockingSave(
        edited({ insecure: false, password: 'q' }, { pins: [] }),
        saved,
        [],
      ),
    ).toEqual(['manager']);
    expect(
      blockingSave(edited({ insecure: false }, { pins: ['three'] }), saved, []),
    ).toEqual(['indexer']);
  });
});
