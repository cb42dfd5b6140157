import * as v from 'valibot';
import type { ManagerAccess } from '../../../types/access';
import type { ManagerApi } from './api';

/** Each action maps resources, such as `agent:group:web`, to `allow` or `deny`. */
const Policies = v.objectWithRest(
  { rbac_mode: v.picklist(['white', 'black']) },
  v.record(v.string(), v.string()),
);

const READING_ACTION = /:(read\w*|status)$/;
const GROUP = 'agent:group:';

/** Any account may ask this. It is the only way to tell "no rights" from "no agents". */
export async function readPolicies(api: ManagerApi, signal?: AbortSignal) {
  const { rbac_mode: mode, ...actions } = await api.get(
    { path: '/security/users/me/policies', schema: Policies },
    signal,
  );
  const allowsByDefault = mode === 'black';

  const resources = (action: string, effect: 'allow' | 'deny') =>
    Object.entries(actions[action] ?? {}).flatMap(([resource, given]) =>
      given === effect ? [resource] : [],
    );

  function reach(action: string): ManagerAccess['agents'] {
    const allowed = resources(action, 'allow');
    const denied = resources(action, 'deny');
    const coversAll = (resource: string) => resource.endsWith(':*');
    if (
      allowed.some(coversAll) ||
      (allowsByDefault && !denied.some(coversAll))
    ) {
      return denied.length > 0 ? 'some' : 'all';
    }
    return allowed.length > 0 ? 'some' : 'none';
  }

  return { actions, allowsByDefault, resources, reach };
}

export async function readAccess(
  api: ManagerApi,
  signal?: AbortSignal,
): Promise<ManagerAccess> {
  const { actions, allowsByDefault, resources, reach } = await readPolicies(
    api,
    signal,
  );
  const readable = resources('agent:read', 'allow');
  const namedGroupsOnly =
    !allowsByDefault &&
    readable.every(name => name.startsWith(GROUP) && !name.endsWith(':*'));

  return {
    agents: reach('agent:read'),
    groups: namedGroupsOnly
      ? readable.map(name => name.slice(GROUP.length))
      : [],
    inventory: reach('syscollector:read') !== 'none',
    health: ['manager:read', 'cluster:read'].some(
      action => reach(action) !== 'none',
    ),
    canWrite:
      allowsByDefault ||
      Object.keys(actions).some(
        action => !READING_ACTION.test(action) && reach(action) !== 'none',
      ),
  };
}
