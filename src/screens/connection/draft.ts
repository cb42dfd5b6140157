import { addressOf, sameOrigin } from '../../rules/connection/address';
import { wholeEndpoint } from '../../rules/connection/endpoint';
import type { SavedEndpoint } from '../../services/workflows/connection/load';
import type {
  Connection,
  ConnectionWithSecrets,
  Endpoint,
  ExtraHeader,
} from '../../types/connection';

/** `kept` is the saved value. It is never shown, and is used while the field is empty. */
type HeaderDraft = ExtraHeader & { kept?: string };

/** What belongs to one server, and must not follow the address to another. */
interface ServerOptions {
  insecure: boolean;
  headers: HeaderDraft[];
}

/** An endpoint as it stands in the form. */
export interface EndpointDraft
  extends Omit<Endpoint, 'pins' | keyof ServerOptions>,
    ServerOptions {
  /**
   * The options of the server that the address does not name now, so that typing its address again
   * restores them.
   */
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
function endpointDraft(saved?: SavedEndpoint): EndpointDraft {
  const endpoint = wholeEndpoint(saved);
  return {
    ...endpoint,
    password: '',
    pins: pinsFor(endpoint.url, endpoint.pins),
    headers: endpoint.headers.map(({ name, value }) => ({
      name,
      value: '',
      kept: value,
    })),
    aside: { insecure: false, headers: [] },
  };
}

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
  return wholeEndpoint({
    ...draft,
    url: address?.url ?? '',
    username: draft.username.trim(),
    password: draft.password || keptPassword(draft.url, saved),
    pins: draft.pins
      .filter(({ origin }) => origin === address?.origin)
      .map(({ sha256 }) => sha256),
    headers: draft.headers.map(({ name, value, kept = '' }) => ({
      name: name.trim(),
      value: value.trim() || kept,
    })),
  });
}

/** What the form's values mean. An endpoint may be used only once its fields are valid. */
export const connectionOf = (
  draft: Draft,
  saved: Saved,
): ConnectionWithSecrets => ({
  manager: endpointOf(draft.manager, saved?.manager),
  indexer: draft.skipIndexer
    ? undefined
    : endpointOf(draft.indexer, saved?.indexer),
});
