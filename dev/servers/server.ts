/**
 * Puts any handler on a free loopback port, behind real TLS.
 *
 *   const server = await startServer(() => ({ status: 200, body: {} }), { certificate: 'expired' });
 *   server.faults.once('drop');
 *   server.faults.always({ status: 502, body: 'Bad Gateway' }, '/agents');
 *   server.requests('/agents').length;
 *   await server.stop();
 */
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { URL } from 'node:url';
import { type CertificateKind, makeCertificates } from './certificates';
import { makeClientCertificates } from './clientCertificates';
import type { StandInHandler, StandInRequest } from './exchange';
import { createFaults, matches, type RequestMatch } from './faults';
import { listen, LOOPBACK } from './listen';
import { respond, send } from './respond';

export interface ServerOptions {
  certificate?: CertificateKind;
  plainHttp?: boolean;
  /** A stock indexer asks for one, and does without. clientCertificates.ts makes those that are accepted. */
  clientCertificate?: 'optional' | 'required';
  /** Like `/wazuh`: serves only below it, as a proxy would. Logged paths leave it out. */
  subPath?: string;
}

export async function startServer(
  handle: StandInHandler,
  options: ServerOptions = {},
) {
  const { plainHttp, clientCertificate, subPath = '' } = options;
  const asking = clientCertificate && {
    requestCert: true,
    rejectUnauthorized: clientCertificate === 'required',
    ca: (await makeClientCertificates()).root.cert,
  };
  const certificates = await makeCertificates();
  const faults = createFaults();
  const log: StandInRequest[] = [];

  async function serve(
    incoming: http.IncomingMessage,
    response: http.ServerResponse,
  ) {
    const { pathname, searchParams } = new URL(`http://server${incoming.url}`);
    const inside = `${pathname}/`.startsWith(`${subPath}/`);
    const request = {
      method: incoming.method ?? '',
      path: inside ? pathname.slice(subPath.length) || '/' : pathname,
      query: searchParams as URLSearchParams,
      headers: incoming.headers,
      body: await text(incoming),
    };
    log.push(request);
    const answer = () =>
      inside ? handle(request) : { status: 404, body: 'Not Found' };
    await respond(response, answer, faults.take(request));
  }

  const listener: http.RequestListener = (incoming, response) =>
    serve(incoming, response).catch(error =>
      send(response, { status: 500, body: `The stand-in failed: ${error}` }),
    );

  function speakerFor(name: CertificateKind) {
    const { key, cert } = certificates[name];
    const keepAliveTimeout = 60_000;
    return plainHttp
      ? http.createServer({ keepAliveTimeout }, listener)
      : https.createServer(
          { keepAliveTimeout, key, cert, ...asking },
          listener,
        );
  }

  let speaker = speakerFor(options.certificate ?? 'trusted');
  const { port, dropConnections, stop } = await listen(
    net.createServer({ noDelay: true }, socket =>
      speaker.emit('connection', socket),
    ),
  );

  return {
    url: `${plainHttp ? 'http' : 'https'}://${LOOPBACK}:${port}${subPath}`,
    port,
    faults,
    /** Every request that arrived, oldest first. `log.length = 0` clears it. */
    log,
    requests: (match?: RequestMatch) =>
      log.filter(request => matches(request, match)),
    /** As a restart with a new certificate would, this ends connections and TLS sessions. */
    setCertificate(name: CertificateKind) {
      speaker = speakerFor(name);
      dropConnections();
    },
    /** Connections are refused from then on. It may be called twice. */
    stop,
  };
}

export type StandInServer = Awaited<ReturnType<typeof startServer>>;
