import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import { type AgentSketch, NO_CONTACT, STATUS_CODE } from './agent';
import { SYSTEMS } from './systems';

const WEB = ['default', 'web'];
const DATABASES = { os: SYSTEMS.rocky, groups: ['default', 'databases'] };

const dropped = (ago: number, statusCode: number): AgentSketch => ({
  status: 'disconnected',
  statusCode,
  silentForMs: ago,
});

const droppedTogether = [1, 2, 3, 4].map(till => ({
  name: `till-${till}`,
  ip: `10.40.7.${10 + till}`,
  os: SYSTEMS.debian,
  groups: ['default', 'shops'],
  ...dropped(42 * MINUTE + till * 9000, STATUS_CODE.keepAlivesStopped),
}));

/** The first agents of every seeded fleet, from id 001: one for each case that the app tells apart. */
export const NOTABLE_AGENTS: AgentSketch[] = [
  { name: 'web-1', ip: '10.0.0.5', groups: WEB, inventory: 'large' },
  { name: 'web-2', ip: '10.0.0.50', groups: WEB, version: '4.3.11' },
  {
    name: 'db-1',
    ip: '10.0.1.2',
    ...DATABASES,
    ...dropped(3 * HOUR, STATUS_CODE.keepAlivesStopped),
  },
  {
    name: 'DC01',
    ip: '10.0.2.10',
    os: SYSTEMS.windowsServer,
    groups: ['windows'],
  },
  { name: 'eu-db', ip: '10.10.1.4', ...DATABASES, silentForMs: 12 * MINUTE },
  { name: 'web-10', ip: '10.0.0.100', groups: WEB, inventory: 'notScanned' },
  { name: 'build-runner', ip: 'any', status: 'pending', ...NO_CONTACT },
  { name: 'spare-laptop', ip: 'any', status: 'never_connected' },
  ...droppedTogether,
  {
    name: 'edge-v6',
    ip: '2001:0DB8:0000:0000:0000:0000:0000:0017',
    os: SYSTEMS.debian,
    groups: ['default', 'dmz'],
  },
  {
    name: 'design-mbp.local',
    ip: '192.168.1.64',
    os: SYSTEMS.macos,
    groups: ['laptops'],
    ...dropped(9 * HOUR, STATUS_CODE.shutDown),
  },
  {
    name: 'mail-relay',
    ip: '10.0.3.25',
    groups: ['default', 'dmz'],
    synced: false,
    silentForMs: 7 * MINUTE,
  },
  {
    name: 'backup-nas',
    ip: '10.0.4.8',
    ...dropped(4 * DAY, STATUS_CODE.managerRestarted),
  },
  {
    name: 'lab-canary',
    ip: '172.16.8.3',
    version: '5.1.0',
    ...dropped(6 * DAY, STATUS_CODE.versionRefused),
  },
  {
    name: 'kiosk-lobby',
    ip: '172.16.9.40',
    os: undefined,
    version: undefined,
    ...dropped(45 * DAY, STATUS_CODE.versionUnreadable),
  },
  { name: 'lab-pool', ip: '172.16.8.0/24', status: 'never_connected' },
  {
    name: 'payments-reconciliation-worker-7f9c4d.eu-central-1.compute.internal',
    ip: '10.10.32.117',
    os: SYSTEMS.olderUbuntu,
  },
];
