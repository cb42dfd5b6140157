import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { StandInReply } from './exchange';
import type { Fault } from './faults';

export function send(
  response: ServerResponse,
  { status, headers, body }: StandInReply,
  fault?: Fault,
): void {
  const isText = typeof body === 'string';
  const whole = Buffer.from(isText ? body : JSON.stringify(body) ?? '');
  const half = whole.subarray(0, Math.floor(whole.length / 2));
  const bytes = fault === 'malformed' ? half : whole;
  response.writeHead(status, {
    'content-type': isText ? 'text/plain' : 'application/json',
    'content-length': bytes.length,
    ...headers,
  });
  if (fault === 'cutOff') {
    response.write(half, () => response.destroy());
  } else if (fault === 'stallBody') {
    response.write(half);
  } else {
    response.end(bytes);
  }
}

/** Answers a request, as well or as badly as the fault allows. */
export async function respond(
  response: ServerResponse,
  answer: () => StandInReply | Promise<StandInReply>,
  fault?: Fault,
): Promise<void> {
  if (fault === 'stall') {
    return;
  }
  if (fault === 'drop') {
    response.destroy();
    return;
  }
  if (typeof fault === 'object') {
    if ('status' in fault) {
      return send(response, fault);
    }
    await ('until' in fault
      ? fault.until
      : sleep(fault.delayMs, undefined, { ref: false }));
  }
  send(response, await answer(), fault);
}
