import type { IncomingHttpHeaders } from 'node:http';

export interface StandInRequest {
  method: string;
  /** Still percent-encoded, without the query. */
  path: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface StandInReply {
  status: number;
  headers?: Record<string, string>;
  /** A string goes out as it is; anything else goes out as JSON. */
  body: unknown;
}

/** What one stand-in service says to a request. Sockets, TLS and faults are the server's job. */
export type StandInHandler = (
  request: StandInRequest,
) => StandInReply | Promise<StandInReply>;
