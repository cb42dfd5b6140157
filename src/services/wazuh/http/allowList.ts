import type { EndpointName } from '../../../types/transport';

/** One index or pattern of Wazuh's, or several with exclusions. */
const INDICES = String.raw`wazuh-[\w.*-]+(,-?wazuh-[\w.*-]+)*`;

/**
 * Every request that the app may make. GETs are listed too, because some of the manager's
 * return agent keys.
 */
const ALLOWED: Record<EndpointName, RegExp[]> = {
  manager: [
    /^POST \/security\/user\/authenticate$/,
    /^GET \/$/,
    /^GET \/security\/users\/me\/policies$/,
    /^GET \/agents(\/summary\/status)?$/,
    /^GET \/manager\/status$/,
    /^GET \/cluster\/local\/info$/,
    /^GET \/cluster\/[\w-][\w.-]*\/status$/,
    /^GET \/syscollector\/\d+\/(os|hardware|packages|ports|processes)$/,
  ],
  indexer: [
    /^GET \/_cluster\/health$/,
    new RegExp(`^POST /${INDICES}/_(search|count)$`),
  ],
};

export const isAllowed = (
  endpoint: EndpointName,
  method: string,
  path: string,
): method is 'GET' | 'POST' =>
  ALLOWED[endpoint].some(rule => rule.test(`${method} ${path}`));
