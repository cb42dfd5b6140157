import http from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type {
  HttpReply,
  Transport,
  TransportFailure,
  TransportRequest,
} from '../../src/types/transport';
import { failureOf } from './failures';
import {
  openClientCertificate,
  secureContextFor,
  systemRoots,
} from './secureContexts';
import { type ConnectOptions, KEEP_ALIVE, TrustAgent } from './TrustAgent';

const CANCELLED: TransportFailure = { failure: 'cancelled' };
const TOO_LARGE: TransportFailure = { failure: 'too_large' };

/** Stops an exchange that passes either of its time limits. */
function watchTime(
  { timeoutMs, ceilingMs = timeoutMs }: TransportRequest,
  stop: AbortController,
) {
  let began = false;
  const silence = setTimeout(
    () => stop.abort({ failure: began ? 'stalled' : 'timeout' }),
    timeoutMs,
  );
  const ceiling = setTimeout(
    () => stop.abort({ failure: 'too_slow' }),
    ceilingMs,
  );
  return {
    heard() {
      began = true;
      silence.refresh();
    },
    end: () => [silence, ceiling].forEach(clearTimeout),
  };
}

/** Throws at once if the request is malformed. */
function send(
  { url, method, headers, body }: TransportRequest,
  agent: http.Agent,
  signal: AbortSignal,
): Promise<http.IncomingMessage> {
  const options: ConnectOptions = {
    method,
    headers: { 'Accept-Encoding': 'gzip', ...headers },
    agent,
    signal,
    handshakeSignal: signal,
  };
  const outgoing = (agent instanceof TrustAgent ? https : http).request(
    url,
    options,
  );
  return new Promise((resolve, reject) =>
    outgoing.on('response', resolve).on('error', reject).end(body),
  );
}

async function read(
  response: http.IncomingMessage,
  maxBytes: number,
  heard: () => void,
): Promise<HttpReply | TransportFailure> {
  heard();
  const gzipped =
    response.headers['content-encoding']?.toLowerCase() === 'gzip';
  if (!gzipped && Number(response.headers['content-length']) > maxBytes) {
    response.destroy();
    return TOO_LARGE;
  }
  // An error of either stream reaches the loop below.
  const body = gzipped
    ? pipeline(response, createGunzip(), () => {})
    : response;
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of body as AsyncIterable<Buffer>) {
    heard();
    size += chunk.length;
    if (size > maxBytes) {
      return TOO_LARGE;
    }
    chunks.push(chunk);
  }
  const headers = Object.entries(response.headersDistinct)
    // These two describe the body as it was before it was inflated.
    .filter(([name]) => !(gzipped && /^content-(encoding|length)$/.test(name)))
    .map(([name, values = []]) => [name, values.join(', ')]);
  return {
    status: response.statusCode!,
    headers: Object.fromEntries(headers),
    body: Buffer.concat(chunks).toString(),
  };
}

/** The transport of the preview and the tests. Its `system` trust is Node's roots plus `authority`. */
export function createNodeTransport({
  authority,
}: { authority?: string } = {}): Transport {
  const agents = new Map<string, http.Agent>();
  const running = new Map<string, AbortController>();

  function agentFor({
    endpoint,
    url,
    trust,
    clientCertificate,
  }: TransportRequest): http.Agent | TransportFailure {
    const { origin, protocol } = new URL(url);
    const key = JSON.stringify([endpoint, origin, trust, clientCertificate]);
    const known = agents.get(key);
    if (known) {
      return known;
    }
    const context = secureContextFor(authority, clientCertificate);
    if ('failure' in context) {
      return context;
    }
    const agent =
      protocol === 'https:'
        ? new TrustAgent(trust, systemRoots(authority), context)
        : new http.Agent(KEEP_ALIVE);
    agents.set(key, agent);
    return agent;
  }

  return {
    async request(request) {
      const agent = agentFor(request);
      if ('failure' in agent) {
        return agent;
      }
      const stop = new AbortController();
      const secure = agent instanceof TrustAgent ? agent : undefined;
      const sent = send(request, agent, stop.signal);
      const time = watchTime(request, stop);
      running.set(request.id, stop);
      try {
        const response = await sent;
        if (secure) {
          secure.hasAnswered = true;
        }
        const outcome = await read(response, request.maxBytes, time.heard);
        stop.signal.throwIfAborted();
        return outcome;
      } catch (error) {
        const failure = stop.signal.aborted
          ? (stop.signal.reason as TransportFailure)
          : failureOf(error as Error);
        return secure?.explain(failure) ?? failure;
      } finally {
        time.end();
        running.delete(request.id);
      }
    },

    openClientCertificate,

    cancel: id => running.get(id)?.abort(CANCELLED),

    reset() {
      running.forEach(stop => stop.abort(CANCELLED));
      agents.forEach(agent => agent.destroy());
      agents.clear();
    },
  };
}
