import { INDEX_PATTERN } from '../../../rules/connection/indexPattern';
import type { EndpointName } from '../../../types/transport';

/**
 * Every request that the app may make. GETs are listed too, because some of the manager's
 * return agent keys.
 */
const ALLOWED: Record<EndpointName, RegExp[]> = {
  manager: [
    /^POST \/security\/user\/authenticate$/,
    /^GET \/$/,
    /^GET \/security\/users\/me\/policies$/,
    /^GET \/agents(\/summary\/status|\/stats\/distinct)?$/,
    /^GET \/manager\/status$/,
    /^GET \/cluster\/(status|nodes|local\/info)$/,
    /^GET \/cluster\/[\w-][\w.-]*\/status$/,
    /^GET \/syscollector\/\d+\/(os|hardware|packages|ports|processes)$/,
  ],
  indexer: [
    /^GET \/_cluster\/health$/,
    new RegExp(`^POST /${INDEX_PATTERN}/_(search|count)$`),
  ],
};

export const isAllowed = (
  endpoint: EndpointName,
  method: string,
  path: string,
): method is 'GET' | 'POST' =>
  ALLOWED[endpoint].some(rule => rule.test(`${method} ${path}`));
