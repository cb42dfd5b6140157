import type { TFunction } from 'i18next';
import { shortAddress } from '../../rules/hosts/ipKeys';
import type {
  Inventory,
  InventoryItems,
  InventoryKind,
  SocketAddress,
} from '../../types/inventory';
import { joinFacts } from '../../utils/format';
import { naturalKey, orderBy } from '../../utils/naturalOrder';
import { searchTextOf } from '../../utils/text';

const KIB_PER_GIB = 1024 ** 2;

/** A row of a list, or for the OS and hardware, a label with its value as `detail`. */
export interface Line {
  title: string;
  tag?: string;
  detail?: string;
  note?: string;
  /** What the note is, where it can be too long for a row. */
  opens?: 'command' | 'path';
}

function socket({ ip = '*', port }: SocketAddress) {
  const address = shortAddress(ip);
  return `${address.includes(':') ? `[${address}]` : address}:${port ?? '*'}`;
}

const byName = <Item extends { name?: string }>(items: Item[]) =>
  orderBy(items, ({ name }) => name && naturalKey(name));

const LINES: {
  [Kind in InventoryKind]: (
    items: InventoryItems[Kind][],
    t: TFunction,
  ) => Line[];
} = {
  // The fields depend on the OS family, so missing ones are left out instead of shown as unknown.
  os: (items, t) =>
    items.flatMap(system =>
      (
        [
          'name',
          'version',
          'codename',
          'build',
          'kernel',
          'architecture',
          'hostname',
        ] as const
      )
        .map(fact => ({ title: t(`host.os.${fact}`), detail: system[fact] }))
        .filter(({ detail }) => detail),
    ),

  hardware(items, t) {
    const size = (kib?: number) =>
      kib === undefined
        ? undefined
        : t('host.hardware.gib', { amount: kib / KIB_PER_GIB });
    return items.flatMap(({ megahertz, ...facts }) => [
      { title: t('host.hardware.processor'), detail: facts.processor },
      { title: t('host.hardware.cores'), detail: facts.cores?.toString() },
      {
        title: t('host.hardware.speed'),
        detail: megahertz
          ? t('host.hardware.ghz', { amount: megahertz / 1000 })
          : undefined,
      },
      { title: t('host.hardware.memory'), detail: size(facts.memoryKib) },
      {
        title: t('host.hardware.freeMemory'),
        detail: size(facts.freeMemoryKib),
      },
      { title: t('host.hardware.boardSerial'), detail: facts.boardSerial },
    ]);
  },

  packages: (items, t) =>
    byName(items).map(item => ({
      title: item.name ?? t('common.unknown'),
      detail: joinFacts(item.version, item.architecture, item.format),
      note: item.location,
      opens: 'path',
    })),

  // Listening ports are listed before established connections.
  ports: (items, t) =>
    orderBy(
      orderBy(items, ({ local }) => local.port),
      ({ remote }) => (remote ? 1 : 0),
    ).map(({ local, remote, protocol, state, process, pid }) => ({
      title: socket(local),
      tag: protocol,
      detail: joinFacts(
        process,
        pid !== undefined && t('host.ports.pid', { pid }),
        state,
      ),
      note: remote && t('host.ports.remote', { address: socket(remote) }),
    })),

  processes: (items, t) =>
    byName(orderBy(items, ({ pid }) => pid)).map(item => ({
      title: item.name ?? t('common.unknown'),
      tag: item.pid?.toString(),
      detail: item.user,
      note: item.command,
      opens: 'command',
    })),
};

/** A scan as it is shown. A search looks through exactly the words on each line. */
export const inventoryLines = <Kind extends InventoryKind>(
  t: TFunction,
  { kind, items }: Inventory<Kind>,
) =>
  LINES[kind](items, t).map(line => ({
    ...line,
    searchText: searchTextOf(line.title, line.tag, line.detail, line.note),
  }));
