import type { StandInReply, StandInRequest } from './exchange';

export type Fault =
  /** Closes the connection without a reply. */
  | 'drop'
  /** Never replies. */
  | 'stall'
  /** Sends half of the body, then nothing more. */
  | 'stallBody'
  /** Sends half of the body, then closes the connection. */
  | 'cutOff'
  /** A whole HTTP reply that holds half of the JSON. */
  | 'malformed'
  | { delayMs: number }
  | { until: Promise<unknown> }
  | StandInReply;

/** Text is looked for in, and a pattern tried on, the decoded `path?query`. */
export type RequestMatch =
  | string
  | RegExp
  | ((request: StandInRequest) => boolean);

export function matches(request: StandInRequest, match: RequestMatch = '') {
  if (typeof match === 'function') {
    return match(request);
  }
  const query = decodeURIComponent(request.query.toString());
  const target = query ? `${request.path}?${query}` : request.path;
  return typeof match === 'string'
    ? target.includes(match)
    : match.test(target);
}

interface Rule {
  fault: Fault;
  match?: RequestMatch;
  left: number;
}

/** What a server does wrong. Without a match, a fault applies to any request. */
export function createFaults() {
  let rules: Rule[] = [];

  const always = (fault: Fault, match?: RequestMatch) => {
    const rule = { fault, match, left: Infinity };
    rules.push(rule);
    return () => {
      rule.left = 0;
    };
  };

  return {
    /** Lasts until `clear`, or until the returned function is called. */
    always,
    /** Queues a fault for one request. Call it again for the one after. */
    once(fault: Fault, match?: RequestMatch) {
      rules.push({ fault, match, left: 1 });
    },
    /** Keeps requests waiting. The returned function lets them all be answered. */
    hold(match?: RequestMatch) {
      let release = () => {};
      const until = new Promise<void>(resolve => (release = resolve));
      const end = always({ until }, match);
      return () => {
        end();
        release();
      };
    },
    clear() {
      rules = [];
    },
    /** The server's side: the oldest fault that applies to this request. */
    take(request: StandInRequest): Fault | undefined {
      rules = rules.filter(({ left }) => left > 0);
      const rule = rules.find(({ match }) => matches(request, match));
      if (rule) {
        rule.left -= 1;
      }
      return rule?.fault;
    },
  };
}
