import net from 'node:net';
import { listen, LOOPBACK } from '../servers/listen';

export interface LinkQuality {
  roundTripMs: number;
  kilobitsPerSecond: number;
  stallMs: number;
  stallEveryMs: number;
}

export const WEAK_SIGNAL: LinkQuality = {
  roundTripMs: 400,
  kilobitsPerSecond: 500,
  stallMs: 4000,
  stallEveryMs: 15_000,
};

const PACKET_BYTES = 1400;
const TICK_MS = 5;

/** `null` is the end of the stream. */
interface Packet {
  bytes: Buffer | null;
  dueAt: number;
}

/**
 * A TCP relay to a loopback port that passes bytes on at a poor link's pace. Its connections take
 * turns, as they would on a real link, and both directions share the one speed.
 */
export async function startPoorLink(port: number, quality: LinkQuality) {
  const { roundTripMs, kilobitsPerSecond, stallMs, stallEveryMs } = quality;
  const queues = new Map<net.Socket, Packet[]>();
  const startedAt = performance.now();
  let tickedAt = startedAt;
  let credit = 0;
  let carried = 0;

  function forward(from: net.Socket, to: net.Socket) {
    const queue: Packet[] = [];
    const add = (bytes: Buffer | null) =>
      queue.push({ bytes, dueAt: performance.now() + roundTripMs / 2 });
    queues.set(to, queue);
    from.on('data', data => {
      for (let start = 0; start < data.length; start += PACKET_BYTES) {
        add(data.subarray(start, start + PACKET_BYTES));
      }
    });
    from.on('close', () => add(null));
    to.on('error', () => to.destroy()).on('close', () => queues.delete(to));
  }

  function tick() {
    const now = performance.now();
    const stalled = (now - startedAt) % stallEveryMs >= stallEveryMs - stallMs;
    credit =
      Math.min(credit, 0) +
      (stalled ? 0 : ((now - tickedAt) * kilobitsPerSecond) / 8);
    tickedAt = now;
    while (credit > 0) {
      const next = Array.from(queues).find(
        ([, [first]]) => first && first.dueAt <= now,
      );
      if (!next) {
        return;
      }
      const [to, queue] = next;
      const { bytes } = queue.shift()!;
      // Back to the end of the line.
      queues.delete(to);
      if (bytes) {
        queues.set(to, queue);
        to.write(bytes);
        credit -= bytes.length;
        carried += bytes.length;
      } else {
        to.end();
      }
    }
  }

  const timer = setInterval(tick, TICK_MS);
  const relay = await listen(
    net.createServer({ noDelay: true }, client => {
      const server = net.connect({ port, host: LOOPBACK, noDelay: true });
      forward(client, server);
      forward(server, client);
    }),
  );

  return {
    url: `https://${LOOPBACK}:${relay.port}`,
    bytesCarried: () => carried,
    stop() {
      clearInterval(timer);
      queues.forEach((_, socket) => socket.destroy());
      return relay.stop();
    },
  };
}
