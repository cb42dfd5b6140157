import { makeAgent } from '../../../dev/environment/agent';
import { INVENTORY } from '../../../dev/environment/inventory';
import { inventoryDocuments } from '../../../dev/environment/wazuh5';
import { ON_5, testOn } from '../generation';
import { failureOf, indexerUnderTest, NOW } from '../indexerUnderTest';

const indexer = indexerUnderTest();
const agent = serial =>
  makeAgent({ name: `web-${serial}` }, { serial, version: '5.0.0', now: NOW });
const documents = [1, 2].flatMap(serial =>
  inventoryDocuments(agent(serial), NOW - serial),
);

beforeAll(() => indexer.load({ documents: ON_5 ? documents : [] }));

testOn(4)(
  'Wazuh 4 has no such indices, which is not an empty inventory',
  async () => {
    expect(
      await failureOf(indexer.client.inventory({ id: '001' }, 'os')),
    ).toMatchObject({ kind: 'missingIndex' });
  },
);

testOn(5)(
  'all five kinds are read for one host, with the time of the last change',
  async () => {
    const read = kind => indexer.client.inventory({ id: '001' }, kind);
    const rows = kind => INVENTORY[kind](agent(1));

    expect(await read('os')).toMatchObject({
      changedAt: NOW - 1,
      items: [{ hostname: 'web-1', name: 'Ubuntu', build: undefined }],
    });
    expect((await read('hardware')).items).toMatchObject([
      { megahertz: 2795, memoryKib: rows('hardware')[0]['ram.total'] },
    ]);
    expect((await read('ports')).items).toEqual(
      expect.arrayContaining([
        { protocol: 'udp6', local: { ip: '::', port: 123 } },
        expect.objectContaining({
          state: 'established',
          remote: { ip: '10.0.0.2', port: 1514 },
        }),
        expect.objectContaining({ state: 'listening', remote: undefined }),
      ]),
    );
    for (const kind of ['packages', 'processes']) {
      const names = items => items.map(({ name }) => name).sort();
      expect(names((await read(kind)).items)).toEqual(names(rows(kind)));
    }
  },
);

testOn(5)('more packages than one search can give are all read', async () => {
  const model = documents.find(({ _index }) => _index.endsWith('packages'));
  const many = Array.from({ length: 10_050 }, (_, n) => ({
    _index: model._index,
    _id: `many-${n}`,
    _source: {
      package: { name: `module-${n}` },
      checksum: { hash: { sha1: `${(n % 16).toString(16)}${n}` } },
      wazuh: { ...model._source.wazuh, agent: { id: '003' } },
    },
  }));
  await indexer.add({ documents: many });

  const { items } = await indexer.client.inventory({ id: '003' }, 'packages');
  expect([items.length, new Set(items.map(({ name }) => name)).size]).toEqual([
    10_050, 10_050,
  ]);
});
