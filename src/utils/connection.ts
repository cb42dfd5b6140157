import type { Connection } from '../types/connection';
import type { EndpointName } from '../types/transport';

export const ENDPOINTS: readonly EndpointName[] = ['manager', 'indexer'];

/** The endpoints that a connection has, each with its name. */
export const partsOf = <Part>(
  connection?: Partial<Connection<Part>>,
): [EndpointName, Part][] =>
  ENDPOINTS.flatMap(name => {
    const part = connection?.[name];
    return part ? [[name, part]] : [];
  });
