import { millisecondsInDay } from 'date-fns/constants';
import { startOfHour } from 'date-fns/startOfHour';
import type { FleetAgent } from '../../environment/agent';
import { INVENTORY, type InventoryKind } from '../../environment/inventory';
import { familyOf } from '../../environment/systems';
import type { StandInReply } from '../exchange';
import { namedAgents } from './agents';
import { requireNodeOf } from './health';
import { allowOnly, pageOf, PAGING } from './listing';
import { listReply, missingAgents, nodeRefusal } from './replies';
import { type Call, reportedTime } from './state';

const FIELDS: Record<InventoryKind, string> = {
  os: `hostname architecture os.name os.version os.major os.minor os.build
    os.display_version os_release version`,
  hardware: `board_serial cpu.name cpu.cores cpu.mhz ram.total ram.free
    ram.usage`,
  packages: `name version architecture format vendor description size
    install_time location source section priority multiarch`,
  ports: `protocol local.ip local.port remote.ip remote.port state pid process
    inode tx_queue rx_queue`,
  processes: `pid ppid name state cmd argvs euser ruser suser egroup rgroup
    sgroup fgroup start_time utime stime priority nice size vm_size resident
    share pgrp session nlwp tgid tty processor`,
};

const NOT_ON_WINDOWS = ['os.platform', 'os.codename', 'sysname', 'release'];

const fieldsOf = (kind: InventoryKind, { os }: FleetAgent) => [
  ...FIELDS[kind].split(/\s+/),
  ...(kind === 'os' && familyOf(os) !== 'windows' ? NOT_ON_WINDOWS : []),
  'scan.id',
  'scan.time',
];

export function readInventory(
  call: Call,
  id: string,
  part: string,
): StandInReply {
  const { query, state } = call;
  const kind = part as InventoryKind;
  allowOnly(query, kind === 'os' || kind === 'hardware' ? ['select'] : PAGING);
  const [agent] = namedAgents(call, 'syscollector:read', [id]).agents;
  if (!agent) {
    return listReply([], 0, missingAgents([id]));
  }
  requireNodeOf(agent, state);
  if (agent.inventory === 'noDatabase') {
    throw nodeRefusal(400, 2007, `There is no database for agent ${id}`);
  }

  const scannedAt = startOfHour(agent.lastKeepAlive ?? Date.now()).getTime();
  // A row keeps the time at which it last changed. The others change at every scan.
  const unchangedFor =
    kind === 'packages' || kind === 'ports' ? 70 * millisecondsInDay : 0;
  const common: Record<string, string | number> = {
    agent_id: id,
    'scan.id': 0,
    'scan.time': reportedTime(state, scannedAt - unchangedFor),
  };
  const rows = agent.inventory === 'notScanned' ? [] : INVENTORY[kind](agent);
  const items = pageOf(
    rows,
    {
      fields: fieldsOf(kind, agent),
      key: 'agent_id',
      read: (row, field) => row[field] ?? common[field],
    },
    query,
  );
  return listReply(items, rows.length);
}
