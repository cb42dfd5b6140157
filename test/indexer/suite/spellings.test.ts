import { alertDocument } from '../../../dev/environment/alerts';
import { windowEndingAt } from '../../../src/rules/time';
import { tidyVulnText } from '../../../src/rules/vulnerabilities';
import { finding } from '../findingsUnderTest';
import { ON_5 } from '../generation';
import { indexerUnderTest, NOW } from '../indexerUnderTest';

// Wazuh 5's address fields hold only bare addresses.
const SPELLINGS = [
  ['198.51.100.7', '198.51.100.7:51234', '::ffff:198.51.100.7'],
  ['2001:db8::7', '[2001:db8::7]:443'],
].map(forms => (ON_5 ? forms.slice(0, 1) : forms));
const OTHERS = ['198.51.100.77', '2001:db8::77'];
const NAMES = ['Visual C++ 2015\u20132022 Runtime', 'Java™ SE', 'lib-ssl'];

const indexer = indexerUnderTest();
beforeAll(() =>
  indexer.load({
    alerts: [...SPELLINGS.flat(), ...OTHERS].map(ClientIP =>
      alertDocument({
        id: ClientIP,
        timestamp: NOW - 1000,
        fields: { full_log: undefined, data: { office365: { ClientIP } } },
      }),
    ),
    findings: NAMES.map(name => finding({ name })),
  }),
);

test.each(SPELLINGS)(
  '%s is found in each of its spellings',
  async (...forms) => {
    const window = windowEndingAt(NOW, '24h');
    for (const filter of [
      { text: forms[0] },
      ...forms.map(address => ({ address })),
    ]) {
      const { items } = await indexer.client.searchAlerts(
        { window, ...filter },
        { field: 'time', dir: 'desc' },
      );
      expect(items.map(({ docId }) => docId).sort()).toEqual(forms);
    }
  },
);

test.each([
  ...NAMES.map(name => [name, name]),
  ['2015-2022', NAMES[0]],
  ['ＬＩＢ\u2011ssl', NAMES[2]],
])('the text %s finds the package %s', async (typed, name) => {
  const { items } = await indexer.client.searchVulns({
    by: 'package',
    text: tidyVulnText(typed),
    sort: { field: 'name', dir: 'asc' },
  });
  expect(items).toMatchObject([{ key: { name } }]);
});
