import * as v from 'valibot';
import type { Daemon } from '../../../types/health';

/** Off on a default install, or off by an administrator's choice. */
const OPTIONAL =
  /-(agentlessd|csyslogd|integratord|maild|reportd|dbd|authd)$|^wazuh-clusterd$/;

const State = v.fallback(
  v.picklist([
    'running',
    'stopped',
    'failed',
    'starting',
    'restarting',
    'notReady',
    'unknown',
  ]),
  'unknown',
);

export const toDaemon = (name: string, state: string): Daemon => ({
  name,
  state: v.parse(State, state),
  optional: OPTIONAL.test(name),
});
