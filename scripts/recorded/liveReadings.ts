import { FLEET_SIZES, readFleet } from '../../src/services/workflows/fleet';
import { catchUp } from '../../src/services/workflows/fleetChanges';
import type { Fleet } from '../../src/types/fleet';
import { watched } from '../../src/utils/watched';
import { daemons, type Read, type Reading } from './readings';
import { recordedAgents } from './staging';

const page: Read = client => client.listAgents({ limit: 500 });
const nodes: Read = client => client.clusterNodes();
const hostNodes = (topic: string) =>
  `${topic}: /agents/stats/distinct?fields=node_name,status&q=id%21%3D000`;

/** Reads the recorded list, then brings it up to date by its changes alone. */
const refreshed: Read = async manager => {
  const held = watched<Fleet | undefined>(undefined);
  await readFleet(manager, { held });
  const current = await catchUp(
    {
      manager,
      current: () => held.current()!,
      update: change => held.set({ ...held.current()!, ...change }),
    },
    FLEET_SIZES.page,
  );
  return current && held.current()!.hosts.map(({ agent }) => agent);
};

function refreshReading(
  topic: string,
  stage: string,
  parts: string[],
  truth: string,
): Reading {
  return [
    [
      `${topic}: full list, before`,
      ...['changes', 'counts', 'absent ids', ...parts].map(
        part => `${topic}: ${stage}: ${part}`,
      ),
    ],
    refreshed,
    recordedAgents('live', `${topic}: full list, ${truth}`).map(
      ({ id, name, status, disconnection_time: marked }) => ({
        id,
        name,
        status,
        disconnectedAt:
          marked && status === 'disconnected' ? Date.parse(marked) : undefined,
      }),
    ),
  ];
}

export const liveReadings = (): Reading[] => [
  ...['4.4', '4.7', '4.14', '5.0'].flatMap(version => [
    refreshReading(`refresh-${version}`, 'nothing changed', [], 'before'),
    refreshReading(
      `refresh-${version}`,
      'after two swaps',
      ['hosts in doubt'],
      'after',
    ),
  ]),
  ...['4.4', '4.7', '4.14'].map((version): Reading => {
    const list = `agents-${version}: list`;
    return [
      list,
      page,
      {
        items: recordedAgents('live', list).map(({ id, name, status }) => ({
          id,
          name,
          status,
        })),
        unreadable: 0,
      },
    ];
  }),
  [
    'agents-4.4: a host that died while starting',
    client => client.agent('002'),
    { status: 'pending', ip: undefined },
  ],
  [
    "one-group: own host and another group's",
    client => client.agentsById(['001', '004']),
    [{ id: '001' }],
  ],
  [
    'one-group: a host that does not exist',
    client => client.agentsById(['003']),
    [],
  ],

  ...[
    'cluster-off',
    'cluster-off-4.4',
    'cluster-off-4.7',
    'cluster-healthy',
    'cluster-master-clusterd-stopped',
  ].map(
    (topic): Reading => [
      [`${topic}: /manager/status`, `${topic}: /cluster/status`],
      daemons,
      { faulty: topic.endsWith('stopped') ? 'stopped' : '' },
    ],
  ),
  [
    ['cluster-healthy: /cluster/nodes', hostNodes('cluster-healthy')],
    nodes,
    { listed: 2, missing: [], unchecked: false },
  ],
  [
    [
      'cluster-worker-killed: /cluster/nodes',
      hostNodes('cluster-worker-killed'),
      'cluster-worker-killed: agents after 1 min',
      'cluster-worker-killed: /cluster/node02/status',
    ],
    nodes,
    { missing: [{ name: 'node02' }] },
  ],
  [
    [
      'cluster-healthy-rbac: no-permissions: /cluster/nodes',
      hostNodes('cluster-healthy'),
    ],
    nodes,
    { missing: [], unchecked: true },
  ],
  [
    [
      'cluster-healthy-rbac: one-node: /cluster/nodes',
      hostNodes('cluster-healthy'),
      'cluster-healthy: agents',
      'cluster-healthy-rbac: one-node: /cluster/node02/status',
    ],
    nodes,
    { missing: [], unchecked: true },
  ],
  [
    'cluster-worker-killed: /syscollector/012/os',
    client => client.inventory('012', 'os'),
    { kind: 'nodeMissing' },
  ],
  [
    'cluster-master-clusterd-stopped: /syscollector/012/os',
    client => client.inventory('012', 'os'),
    { kind: 'clusterStopped', node: 'node01' },
  ],
  [
    'inventory: os scan time, some scans later',
    client => client.inventory('004', 'os'),
    { scannedAt: Date.parse('2027-01-07T22:51:54Z') },
  ],
  [
    'inventory: hardware',
    client => client.inventory('004', 'hardware'),
    { items: { length: 1 }, scannedAt: undefined },
  ],
];
