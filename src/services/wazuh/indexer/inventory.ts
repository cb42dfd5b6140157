import type { HostLink } from '../../../types/agent';
import type {
  Inventory,
  InventoryItems,
  InventoryKind,
} from '../../../types/inventory';
import { mapInSlices } from '../../../utils/async';
import { FailureError } from '../../../utils/failure';
import { extreme, ofAllMatches, together } from './query/aggregations';
import { all, type Clause, is } from './query/clauses';
import { SOURCES, textAt, TOTAL } from './query/hits';
import { inParts } from './query/paging';
import type { Search } from './search';

/** The most rows that the indexer gives for one search. */
const RESULT_WINDOW = 10_000;

const CHANGED_AT = 'state.modified_at';
const CHECKSUM = 'checksum.hash.sha1';

interface Reader {
  text(field: string): string | undefined;
  /** Zero counts as absent, because agents report it for a number that they could not read. */
  amount(field: string, unit?: number): number | undefined;
}

const KIB = 1024;

const PARTS: {
  [Kind in InventoryKind]: (read: Reader) => InventoryItems[Kind];
} = {
  os: ({ text }) => ({
    name: text('host.os.name'),
    version: text('host.os.version'),
    codename: text('host.os.codename'),
    build: text('host.os.build'),
    kernel: text('host.os.kernel'),
    architecture: text('host.architecture'),
    hostname: text('host.hostname'),
  }),
  hardware: ({ text, amount }) => ({
    processor: text('host.cpu.name'),
    cores: amount('host.cpu.cores'),
    megahertz: amount('host.cpu.speed'),
    memoryKib: amount('host.memory.total', KIB),
    freeMemoryKib: amount('host.memory.free', KIB),
    boardSerial: text('host.serial_number'),
  }),
  packages: ({ text }) => ({
    name: text('package.name'),
    version: text('package.version'),
    architecture: text('package.architecture'),
    format: text('package.type'),
    location: text('package.path'),
  }),
  ports({ text, amount }) {
    const remote = {
      ip: text('destination.ip'),
      port: amount('destination.port'),
    };
    return {
      protocol: text('network.transport'),
      local: { ip: text('source.ip'), port: amount('source.port') },
      remote: remote.port ? remote : undefined,
      state: text('interface.state'),
      process: text('process.name'),
      pid: amount('process.pid'),
    };
  },
  processes: ({ text, amount }) => ({
    name: text('process.name'),
    pid: amount('process.pid'),
    command: text('process.command_line'),
  }),
};

const readerOf = (text: Reader['text']): Reader => ({
  text,
  amount: (field, unit = 1) => Number(text(field)) / unit || undefined,
});

/** The fields that a part reads, found by letting it read. */
function fieldsOf(kind: InventoryKind): string[] {
  const fields: string[] = [];
  PARTS[kind](
    readerOf(field => {
      fields.push(field);
      return undefined;
    }),
  );
  return fields;
}

export const inventoryIndexOf = (kind: InventoryKind) =>
  kind === 'os' ? 'system' : kind;

/** Wazuh 5 keeps a document for each row, with the time of its last change and none of the scan. */
export async function readIndexedInventory<Kind extends InventoryKind>(
  search: Search,
  { id, name }: HostLink,
  kind: Kind,
): Promise<Inventory<Kind>> {
  const { agent } = search.schema;
  const ofAgent = all(is(agent.id, id), name && is(agent.name, name));
  const read = (query: Clause) =>
    search(
      {
        query,
        size: RESULT_WINDOW,
        track_total_hits: true,
        _source: fieldsOf(kind),
      },
      together({
        hits: SOURCES,
        total: TOTAL,
        changedAt: ofAllMatches(extreme('max', CHANGED_AT)),
      }),
    );

  const { hits, total, changedAt } = await read(ofAgent);
  // A list too long for one search is read in sixteen parts, by the first digit of each row's checksum.
  const rows =
    total > hits.length
      ? await inParts(Array.from('0123456789abcdef'), 1, async ([digit]) => {
          const part = await read(
            all(ofAgent, { prefix: { [CHECKSUM]: digit } }),
          );
          if (part.total > part.hits.length) {
            throw new FailureError({ kind: 'tooLarge', endpoint: 'indexer' });
          }
          return part.hits;
        })
      : hits;

  const items = await mapInSlices(rows, hit =>
    PARTS[kind](readerOf(field => textAt(hit, field)?.trim() || undefined)),
  );
  return { kind, items, changedAt };
}
