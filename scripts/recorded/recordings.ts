import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { StandInReply } from '../../dev/servers/exchange';

export const FOLDER =
  process.env.RECORDINGS ||
  path.resolve(__dirname, '../../../shared/wazuh/recorded');

export const VERSIONS = { '4.14': '4.14.7', '5.0': '5.0.0' };

export type Release = keyof typeof VERSIONS;

/** One request to Wazuh's own API code, and its reply. */
export interface Recording {
  /** The file's topic and the exchange's name, like `auth: wrong password`. */
  name: string;
  request: {
    method: string;
    path: string;
    headers?: Record<string, string>;
    body?: unknown;
  };
  response: StandInReply;
}

export function loadRecordings(release: Release): Recording[] {
  const folder = path.join(FOLDER, `manager-${release}`);
  return readdirSync(folder).flatMap(file => {
    const { topic, exchanges }: { topic: string; exchanges: Recording[] } =
      JSON.parse(readFileSync(path.join(folder, file), 'utf8'));
    return exchanges.map(each => ({ ...each, name: `${topic}: ${each.name}` }));
  });
}

export function recording(release: Release, name: string): Recording {
  const found = loadRecordings(release).find(each => each.name === name);
  if (!found) {
    throw new Error(`There is no recording "${name}" of ${release}.`);
  }
  return found;
}

export const targetOf = ({ request }: Recording) =>
  new URL(request.path, 'https://manager');

export interface Check {
  name: string;
  /** Throws what it finds. */
  run(): unknown;
}
