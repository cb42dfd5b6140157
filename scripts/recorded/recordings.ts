import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { StandInReply } from '../../dev/servers/exchange';

export const FOLDER =
  process.env.RECORDINGS ||
  path.resolve(__dirname, '../../../shared/wazuh/recorded');

/** The first two are of Wazuh's API code alone. `live` is of running managers with real agents. */
export const RELEASES = ['4.14', '5.0', 'live'] as const;
export type Release = (typeof RELEASES)[number];

const VERSIONS: Record<string, string> = {
  '4.4': '4.4.5',
  '4.7': '4.7.5',
  '5.0': '5.0.0',
};

/** A live topic ends in its version, unless that is 4.14. */
export const versionOf = (release: Release, name: string): string =>
  VERSIONS[/^[^:]*-(\d\.\d+):/.exec(name)?.[1] ?? release] ?? '4.14.7';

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
  /** It is of the released 5.0, which had another fleet than the beta. */
  ofRelease?: boolean;
}

function readFolder(release: Release): Recording[] {
  const folder = path.join(FOLDER, `manager-${release}`);
  return readdirSync(folder)
    .filter(file => file.endsWith('.json'))
    .flatMap(file => {
      const { topic, exchanges }: { topic: string; exchanges: Recording[] } =
        JSON.parse(readFileSync(path.join(folder, file), 'utf8'));
      return exchanges.map(each => ({
        ...each,
        name: `${topic}: ${each.name}`,
      }));
    });
}

const RELEASED = /^5\.0-/;

/** The 5.0 folder is of a beta. What was recorded again from the release replaces it. */
export function loadRecordings(release: Release): Recording[] {
  const again = (release === '5.0' ? readFolder('live') : [])
    .filter(({ name }) => RELEASED.test(name))
    .map(each => ({
      ...each,
      name: each.name.replace(RELEASED, ''),
      ofRelease: true,
    }));
  return readFolder(release)
    .filter(
      ({ name }) =>
        !RELEASED.test(name) && !again.some(each => each.name === name),
    )
    .concat(again);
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
