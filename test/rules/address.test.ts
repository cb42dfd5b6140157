import fc from 'fast-check';
import {
  addressOf,
  readAddress,
  sameOrigin,
  withUsualPort,
} from '../../src/rules/connection/address';

const seeded = { seed: 20, numRuns: 300 };

test.each([
  ['https://wazuh.example.com:55000', 'https://wazuh.example.com:55000'],
  ['  HTTPS://Wazuh.Example.COM:55000/ \n', 'https://wazuh.example.com:55000'],
  ['wazuh.example.com:55000', 'https://wazuh.example.com:55000'],
  ['https:// wazuh. example. com : 55000', 'https://wazuh.example.com:55000'],
  ['\ufeff\u00a0https://10.0.0.5:55000\u200b', 'https://10.0.0.5:55000'],
  ['localhost:9200//', 'https://localhost:9200'],
  ['https://[FD00:0::1]:9200', 'https://[fd00::1]:9200'],
  ['fd00::1', 'https://[fd00::1]'],
  [
    'https://proxy.example.com:443/Wazuh/api/',
    'https://proxy.example.com/Wazuh/api',
  ],
  ['https://httpsgw:55000', 'https://httpsgw:55000'],
])('%j is read as %s', (typed, url) => {
  expect(addressOf(typed)?.url).toBe(url);
});

test.each([
  ['   ', 'addressMissing'],
  ['not a url', 'addressInvalid'],
  ['https://', 'addressInvalid'],
  ['https//wazuh:55000', 'addressInvalid'],
  ['https:/wazuh:55000', 'addressInvalid'],
  ['https://https://wazuh', 'addressInvalid'],
  ['https://wazuh:99999', 'addressInvalid'],
  ["https://a'$(id)", 'addressInvalid'],
  ['https://wazuh:0', 'addressInvalid'],
  ['https://10.0.0.256', 'addressInvalid'],
  ['https://10,0,0,5:55000', 'addressInvalid'],
  ['https://10.0.5:55000', 'addressInvalid'],
  ['https://010.001.000.005:55000', 'addressInvalid'],
  ['http://example.com\\@10.0.0.1', 'addressInvalid'],
  ['https://wäzuh.example', 'addressNotAscii'],
  ['ftp://wazuh', 'addressScheme'],
  ['https://me:secret@wazuh:55000', 'addressHasLogin'],
  ['me:se#cret@wazuh', 'addressHasLogin'],
  ['https://wazuh:9200/?pretty', 'addressHasQuery'],
  ['https://wazuh/app/home#/overview?tab=1', 'addressHasFragment'],
  [`https://${'a'.repeat(1_000_000)}`, 'addressTooLong'],
])('bad address %# is refused by name', (typed, problem) => {
  expect(readAddress(typed)).toBe(problem);
});

test.each([
  'localhost',
  '127.0.0.1',
  '10.9.8.7',
  '172.31.255.255',
  '192.168.1.1',
  '169.254.1.1',
  '100.64.0.1',
  '[::1]',
  '[fe80::1]',
  '[fd12::1]',
])('http is allowed for %s', host => {
  expect(readAddress(`http://${host}:55000`)).toMatchObject({
    encrypted: false,
  });
});

test.each([
  'example.com',
  'example.com/@10.0.0.1',
  '10.0.0.1.example.com',
  'localhost.example.com',
  'wazuh.local',
  '172.32.0.1',
  '100.128.0.1',
  '0.0.0.0',
  '[2001:db8::1]',
  '[::ffff:8.8.8.8]',
])('http is refused for %s', host => {
  expect(readAddress(`http://${host}`)).toBe('addressPublicHttp');
});

test('http is allowed for exactly the private IPv4 ranges', () => {
  const octet = fc.nat(255);
  const first = fc.oneof(octet, fc.constantFrom(10, 100, 127, 169, 172, 192));
  const second = fc.oneof(
    octet,
    fc.constantFrom(15, 16, 31, 32, 63, 64, 127, 128, 168, 254),
  );
  fc.assert(
    fc.property(first, second, octet, octet, (a, b, c, d) => {
      const isPrivate =
        a === 10 ||
        a === 127 ||
        (a === 172 && b >= 16 && b < 32) ||
        (a === 100 && b >= 64 && b < 128) ||
        (a === 192 && b === 168) ||
        (a === 169 && b === 254);
      expect(addressOf(`http://${a}.${b}.${c}.${d}`) !== undefined).toBe(
        isPrivate,
      );
    }),
    seeded,
  );
});

test('case, outer spaces, slashes and a missing scheme change nothing', () => {
  const gap = fc.constantFrom('', ' ', '\t', '\r\n');
  fc.assert(
    fc.property(
      fc.domain(),
      fc.integer({ min: 444, max: 65535 }),
      gap,
      gap,
      fc.nat(3),
      fc.constantFrom('', 'Https://'),
      (host, port, before, after, slashes, scheme) => {
        const typed = `${before}${scheme}${host.toUpperCase()}:${port}${'/'.repeat(
          slashes,
        )}${after}`;
        expect(addressOf(typed)?.url).toBe(`https://${host}:${port}`);
      },
    ),
    seeded,
  );
});

test('whatever is accepted reads the same a second time', () => {
  const piece = fc.constantFrom(
    'https://',
    'http://',
    '10.0.0.1',
    'a.b',
    'X',
    ':',
    '9200',
    '/',
    '..',
    '[',
    ']',
    '::1',
    '%2f',
    ' ',
    '@',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 6 }), pieces => {
      const first = addressOf(pieces.join(''));
      expect(addressOf(first?.url ?? '')?.url).toBe(first?.url);
    }),
    { ...seeded, numRuns: 3000 },
  );
});

test('the usual port is offered only when none was typed, and keeps the path', () => {
  expect(
    ['wazuh', '[fd00::1]', 'wazuh:443', 'wazuh/a:1'].map(
      typed => addressOf(typed).portGiven,
    ),
  ).toEqual([false, false, true, false]);
  expect(withUsualPort('https://wazuh/api', 'manager')).toBe(
    'https://wazuh:55000/api',
  );
  expect(withUsualPort('https://[fd00::1]:55000', 'indexer')).toBe(
    'https://[fd00::1]:9200',
  );
});

test('a server is its scheme, host and port', () => {
  const others = [
    '10.0.0.1:55000/api/',
    'http://10.0.0.1:55000',
    '10.0.0.2:55000',
    '10.0.0.1:55001',
    '',
  ];
  expect(
    others.map(other => sameOrigin('https://10.0.0.1:55000', other)),
  ).toEqual([true, false, false, false, false]);
  expect(sameOrigin('', '')).toBe(false);
});
