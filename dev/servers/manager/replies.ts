import { STATUS_CODES } from 'node:http';
import { MASTER_NODE } from '../../environment/agent';
import type { StandInReply } from '../exchange';

/** Thrown wherever the real manager would stop with an error reply. */
export class Refusal extends Error {
  reply: StandInReply;

  constructor(status: number, detail: string, extra: object = {}) {
    super(detail);
    const title = TITLES[status] ?? STATUS_CODES[status];
    this.reply = {
      status,
      headers: { 'content-type': 'application/problem+json; charset=utf-8' },
      body: { title, detail, ...extra },
    };
  }
}

const TITLES: Record<number, string> = {
  403: 'Permission Denied',
  500: 'Wazuh Internal Error',
};

/** An error from behind the web layer, which also names the node. */
export const nodeRefusal = (status: number, error: number, detail: string) =>
  new Refusal(status, detail, {
    error,
    dapi_errors: { [MASTER_NODE]: { error: detail } },
  });

export const forbidden = (resourceType: string) =>
  nodeRefusal(403, 4000, `Permission denied: Resource type: ${resourceType}`);

export const notFound = () => new Refusal(404, '404: Not Found');

export const dataReply = (data: object, message?: string): StandInReply => ({
  status: 200,
  body: { data, message, error: 0 },
});

interface Missing {
  code: number;
  message: string;
  ids: string[];
}

export const missingAgents = (ids: string[]): Missing => ({
  code: 1701,
  message: 'Agent does not exist',
  ids,
});

export function listReply(
  items: object[],
  total = items.length,
  ...missing: Missing[]
): StandInReply {
  const failed = missing.filter(({ ids }) => ids.length > 0);
  const outcome = items.length ? 2 : 1;
  return {
    status: 200,
    body: {
      data: {
        affected_items: items,
        total_affected_items: total,
        total_failed_items: failed.flatMap(({ ids }) => ids).length,
        failed_items: failed.map(({ ids, ...error }) => ({ error, id: ids })),
      },
      message: `${items.length ? 'The' : 'No'} information was returned`,
      error: failed.length ? outcome : 0,
    },
  };
}
