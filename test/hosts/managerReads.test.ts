import { LOGINS } from '../../dev/logins';
import { attentionGroupOf } from '../../src/rules/hosts/status';
import { startClients } from '../support/harness';
import { DAY, MINUTE } from './agents';

async function start(agents, options = {}) {
  const { clients, manager } = await startClients({
    agents,
    alerts: 0,
    findings: 0,
    ...options,
  });
  const list = async () =>
    (await clients.manager.listAgents({ limit: 100 })).items;
  return { client: clients.manager, manager, list };
}

const listReply = (rows, total = rows.length) => ({
  status: 200,
  body: {
    data: {
      affected_items: rows,
      total_affected_items: total,
      failed_items: [],
    },
    error: 0,
  },
});

describe('agents', () => {
  test.each([
    ['4.4.0', undefined, 'node01'],
    ['4.14.7', 'silent', 'node01'],
    ['5.0.0', 'silent', undefined],
  ])(
    'a %s manager is asked only for the fields that it has',
    async (version, reason, node) => {
      const { list } = await start(
        [{ status: 'disconnected' }, { version: '4.3.11' }],
        { version },
      );

      expect(await list()).toMatchObject([
        { id: '001', version, outdated: false, reason, node },
        { id: '002', version: '4.3.11', outdated: true },
      ]);
    },
  );

  test('placeholders become absent values, and IPv6 its short form', async () => {
    const { list } = await start([
      { status: 'never_connected', ip: 'any', lastKeepAlive: 0, statusCode: 1 },
      { status: 'hibernating', ip: '2001:0DB8:0000:0000:0000:0000:0000:0017' },
    ]);

    expect(await list()).toMatchObject([
      {
        ip: undefined,
        lastKeepAlive: undefined,
        node: undefined,
        osName: undefined,
        groups: [],
        reason: 'versionRefused',
      },
      { status: 'unknown', ip: '2001:db8::17' },
    ]);
  });

  test.each([-2 * DAY, 2 * DAY])(
    'ages hold when the server’s clock is off by %i ms',
    async offset => {
      const { list, manager } = await start([
        {},
        { silentForMs: 12 * MINUTE },
        { status: 'disconnected' },
      ]);
      manager.state.clockOffsetMs = offset;

      expect((await list()).map(attentionGroupOf)).toEqual([
        'active',
        'quiet',
        'dropped',
      ]);
    },
  );

  test('an odd field costs no row, a row without an id is counted, and only such rows fail', async () => {
    const { client, list, manager } = await start([]);
    const odd = {
      id: '001',
      name: 2024,
      group: [7, null],
      os: 'Linux',
      ip: {},
    };
    manager.faults.once(listReply([odd, { id: null }]), '/agents');
    expect(await client.listAgents({ limit: 5 })).toMatchObject({
      items: [{ name: '2024', groups: ['7'], ip: undefined }],
      unreadable: 1,
      next: undefined,
    });
    manager.faults.once(listReply([{ id: 2 }]), '/agents');
    await expect(list()).rejects.toMatchObject({
      failure: { kind: 'malformed' },
    });
  });

  test('one agent can be the manager itself, or gone', async () => {
    const { client } = await start([{ synced: false }, {}]);

    expect(await client.agent('001')).toMatchObject({
      synced: false,
      enrolledAt: expect.any(Number),
    });
    expect(await client.agent('000')).toMatchObject({
      name: 'wazuh-manager',
      lastKeepAlive: undefined,
    });
    expect(await client.agent('777')).toBeNull();
    expect(await client.agent('001,002')).toBeNull();
  });
});

describe('inventory', () => {
  test('every part is read whole, and only the OS has the time of the scan', async () => {
    const { client } = await start([{ inventory: 'large' }]);
    const [os, hardware, packages, ports, processes] = await Promise.all(
      ['os', 'hardware', 'packages', 'ports', 'processes'].map(kind =>
        client.inventory('001', kind),
      ),
    );

    expect(os.items).toMatchObject([
      { name: 'Ubuntu', kernel: 'Linux 6.8.0-60-generic' },
    ]);
    expect(hardware.items[0].memoryKib).toBeGreaterThan(0);
    expect(packages.items.length).toBeGreaterThan(500);
    expect(os.scannedAt).toBeGreaterThan(Date.now() - DAY);
    expect([packages.scannedAt, packages.changedAt]).toEqual([
      undefined,
      os.scannedAt - 70 * DAY,
    ]);
    expect(ports.items).toContainEqual(
      expect.objectContaining({ state: 'listening', remote: undefined }),
    );
    expect(processes.items[0].pid).toEqual(expect.any(Number));
  });

  test('a list that changes between its pages is read again', async () => {
    const { client, manager } = await start([{}]);
    for (const [name, total] of [
      ['a', 3],
      ['c', 2],
      ['b', 2],
      ['c', 2],
    ]) {
      manager.faults.once(listReply([{ name }], total), '/packages');
    }

    expect((await client.inventory('001', 'packages')).items).toEqual([
      { name: 'b' },
      { name: 'c' },
    ]);
    expect(
      manager.requests('/packages').map(({ query }) => query.get('offset')),
    ).toEqual(['0', '1', '0', '1']);
  });

  test('a host with no scan, no database or no enrolment has no items', async () => {
    const { client } = await start([
      { inventory: 'notScanned' },
      { inventory: 'noDatabase' },
    ]);

    for (const id of ['001', '002', '777']) {
      expect(await client.inventory(id, 'ports')).toEqual({
        kind: 'ports',
        items: [],
      });
    }
  });

  test('an account without the right is refused', async () => {
    const { client } = await start([{ groups: ['web'] }], {
      setup: { manager: LOGINS.manager.oneGroup },
    });
    await expect(client.inventory('001', 'os')).rejects.toMatchObject({
      failure: { kind: 'forbidden', subject: 'inventory' },
    });
  });
});
