import * as v from 'valibot';
import type { InventoryItems, InventoryKind } from '../../../types/inventory';
import { knownText, knownTime, Text } from './rows';

const Word = v.optional(v.pipe(Text, v.transform(knownText)));

/** A process id comes as text, and a number that the agent lacks as a space. */
const Amount = v.optional(
  v.pipe(
    v.nullable(v.union([v.number(), v.string()])),
    v.transform(given => {
      const amount = parseFloat(String(given));
      return amount >= 0 ? amount : undefined;
    }),
  ),
);

const Socket = v.optional(v.object({ ip: Word, port: Amount }), {});

const scan = v.optional(
  v.pipe(
    v.object({ time: Text }),
    v.transform(({ time }) => knownTime(time)),
  ),
);

const spaced = (...words: (string | undefined)[]) => knownText(words.join(' '));

interface Part<Item> {
  /** Absent for the parts that have a single row, whose fields differ between systems. */
  select?: string;
  /** Gives the item, and the time of the scan that found it. */
  row: v.GenericSchema<unknown, { item: Item; time?: number }>;
}

export const INVENTORY_PARTS: {
  [Kind in InventoryKind]: Part<InventoryItems[Kind]>;
} = {
  os: {
    row: v.pipe(
      v.object({
        scan,
        os: v.optional(
          v.object({ name: Word, version: Word, codename: Word, build: Word }),
        ),
        sysname: Word,
        release: Word,
        architecture: Word,
        hostname: Word,
      }),
      v.transform(({ scan: time, os, sysname, release, ...facts }) => ({
        item: { ...os, ...facts, kernel: spaced(sysname, release) },
        time,
      })),
    ),
  },
  hardware: {
    row: v.pipe(
      v.object({
        scan,
        cpu: v.optional(
          v.object({ name: Word, cores: Amount, mhz: Amount }),
          {},
        ),
        ram: v.optional(v.object({ total: Amount, free: Amount }), {}),
        board_serial: Word,
      }),
      // Zero is what an agent reports for a size that it could not read.
      v.transform(({ scan: time, cpu, ram, board_serial }) => ({
        item: {
          processor: cpu.name,
          cores: cpu.cores || undefined,
          megahertz: cpu.mhz || undefined,
          memoryKib: ram.total || undefined,
          freeMemoryKib: ram.total ? ram.free : undefined,
          boardSerial: board_serial,
        },
        time,
      })),
    ),
  },
  packages: {
    select: 'scan.time,name,version,architecture,format,location',
    row: v.pipe(
      v.object({
        scan,
        name: Word,
        version: Word,
        architecture: Word,
        format: Word,
        location: Word,
      }),
      v.transform(({ scan: time, ...facts }) => ({ item: facts, time })),
    ),
  },
  ports: {
    select:
      'scan.time,protocol,local.ip,local.port,remote.ip,remote.port,state,process,pid',
    row: v.pipe(
      v.object({
        scan,
        protocol: Word,
        local: Socket,
        remote: Socket,
        state: Word,
        process: Word,
        pid: Amount,
      }),
      v.transform(({ scan: time, remote, pid, ...facts }) => ({
        item: {
          ...facts,
          remote: remote.port ? remote : undefined,
          pid: pid || undefined,
        },
        time,
      })),
    ),
  },
  processes: {
    select: 'scan.time,name,pid,euser,cmd,argvs',
    row: v.pipe(
      v.object({
        scan,
        name: Word,
        pid: Amount,
        euser: Word,
        cmd: Word,
        argvs: Word,
      }),
      v.transform(({ scan: time, euser, cmd, argvs, ...facts }) => ({
        item: { ...facts, user: euser, command: spaced(cmd, argvs) },
        time,
      })),
    ),
  },
};
