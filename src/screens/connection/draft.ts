import { addressOf, sameOrigin } from '../../rules/address';
import type { SavedEndpoint } from '../../services/workflows/loadSetup';
import type {
  Connection,
  Endpoint,
  ExtraHeader,
  Login,
  Setup,
} from '../../types/connection';

/** Its saved value is `kept` out of the field, and serves while nothing is typed there. */
type HeaderDraft = ExtraHeader & { kept?: string };

/** What belongs to one server, and must not follow the address to another. */
interface ServerOptions {
  insecure: boolean;
  headers: HeaderDraft[];
}

/** An endpoint as it stands in the form. */
export interface EndpointDraft extends Login, ServerOptions {
  url: string;
  /** Those of the saved server while the address names another, and the other way round. */
  aside: ServerOptions;
  /** Each pin stays with the server that it was accepted for, wherever the address goes. */
  pins: { origin: string; sha256: string }[];
}

export interface Draft {
  manager: EndpointDraft;
  indexer: EndpointDraft;
  skipIndexer: boolean;
}

export type Saved = Connection<SavedEndpoint> | undefined;

export const pinsFor = (
  url: string,
  fingerprints: string[],
): EndpointDraft['pins'] =>
  fingerprints.map(sha256 => ({
    origin: addressOf(url)?.origin ?? '',
    sha256,
  }));

/** A saved secret is never put in a field, so nobody holding the device can reveal it. */
const endpointDraft = ({
  url = '',
  username = '',
  insecure = false,
  pins = [],
  headers = [],
}: Partial<Endpoint> = {}): EndpointDraft => ({
  url,
  username,
  password: '',
  insecure,
  pins: pinsFor(url, pins),
  headers: headers.map(({ name, value }) => ({ name, value: '', kept: value })),
  aside: { insecure: false, headers: [] },
});

export const draftOf = (saved: Saved, addIndexer: boolean): Draft => ({
  manager: endpointDraft(saved?.manager),
  indexer: endpointDraft(saved?.indexer),
  skipIndexer: saved !== undefined && !saved.indexer && !addIndexer,
});

/** The saved password, as long as the address still names the server that it was saved for. */
export const keptPassword = (url: string, saved?: SavedEndpoint): string =>
  (sameOrigin(url, saved?.url) && saved?.password) || '';

function endpointOf(draft: EndpointDraft, saved?: SavedEndpoint): Endpoint {
  const address = addressOf(draft.url);
  return {
    url: address?.url ?? '',
    username: draft.username.trim(),
    password: draft.password || keptPassword(draft.url, saved),
    insecure: draft.insecure,
    pins: draft.pins
      .filter(({ origin }) => origin === address?.origin)
      .map(({ sha256 }) => sha256),
    headers: draft.headers.map(({ name, value, kept = '' }) => ({
      name: name.trim(),
      value: value.trim() || kept,
    })),
  };
}

/** What the form's values mean. An endpoint may be used only once its fields are valid. */
export const setupOf = (draft: Draft, saved: Saved): Setup => ({
  manager: endpointOf(draft.manager, saved?.manager),
  indexer: draft.skipIndexer
    ? undefined
    : endpointOf(draft.indexer, saved?.indexer),
});
