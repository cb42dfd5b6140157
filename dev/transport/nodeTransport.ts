import http from 'node:http';
import https from 'node:https';
import tls from 'node:tls';
import type {
  HttpReply,
  Transport,
  TransportFailure,
  TransportRequest,
} from '../../src/types/transport';
import { failureOf } from './failures';
import { type ConnectOptions, KEEP_ALIVE, TrustAgent } from './TrustAgent';

const CANCELLED: TransportFailure = { failure: 'cancelled' };
const TIMEOUT: TransportFailure = { failure: 'timeout' };
const TOO_LARGE: TransportFailure = { failure: 'too_large' };

// Parsing Node's roots is slow, and tests make many transports.
const contexts = new Map<string | undefined, tls.SecureContext>();

function contextTrusting(authority?: string): tls.SecureContext {
  const context =
    contexts.get(authority) ??
    tls.createSecureContext({
      ca: authority && [...tls.rootCertificates, authority],
    });
  contexts.set(authority, context);
  return context;
}

/** Throws at once if the request is malformed. */
function send(
  { url, method, headers, body }: TransportRequest,
  agent: http.Agent,
  signal: AbortSignal,
): Promise<http.IncomingMessage> {
  const options: ConnectOptions = {
    method,
    headers,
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
): Promise<HttpReply | TransportFailure> {
  if (Number(response.headers['content-length']) > maxBytes) {
    response.destroy();
    return TOO_LARGE;
  }
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > maxBytes) {
      return TOO_LARGE;
    }
    chunks.push(chunk);
  }
  const headers = Object.entries(response.headersDistinct).map(
    ([name, values = []]) => [name, values.join(', ')],
  );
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

  function agentFor({ endpoint, url, trust }: TransportRequest): http.Agent {
    const { origin, protocol } = new URL(url);
    const key = JSON.stringify([endpoint, origin, trust]);
    const agent =
      agents.get(key) ??
      (protocol === 'https:'
        ? new TrustAgent(trust, contextTrusting(authority))
        : new http.Agent(KEEP_ALIVE));
    agents.set(key, agent);
    return agent;
  }

  return {
    async request(request) {
      const agent = agentFor(request);
      const stop = new AbortController();
      const secure = agent instanceof TrustAgent ? agent : undefined;
      const sent = send(request, agent, stop.signal);
      const timer = setTimeout(() => stop.abort(TIMEOUT), request.timeoutMs);
      running.set(request.id, stop);
      try {
        const response = await sent;
        if (secure) {
          secure.hasAnswered = true;
        }
        const outcome = await read(response, request.maxBytes);
        stop.signal.throwIfAborted();
        return outcome;
      } catch (error) {
        const failure = stop.signal.aborted
          ? (stop.signal.reason as TransportFailure)
          : failureOf(error as Error);
        return secure?.demandsCertificate(failure)
          ? { failure: 'client_certificate' }
          : failure;
      } finally {
        clearTimeout(timer);
        running.delete(request.id);
      }
    },

    cancel: id => running.get(id)?.abort(CANCELLED),

    reset() {
      running.forEach(stop => stop.abort(CANCELLED));
      agents.forEach(agent => agent.destroy());
      agents.clear();
    },
  };
}
