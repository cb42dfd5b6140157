import { addressOf, sameOrigin } from '../../rules/address';
import type { SavedEndpoint } from '../../services/workflows/loadSetup';
import type { Connection, Endpoint, Setup } from '../../types/connection';

/** An endpoint as it stands in the form. */
export interface EndpointDraft extends Omit<Endpoint, 'pins'> {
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

/** A saved password is never put in the form, so nobody holding the device can reveal it. */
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
  headers,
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
    headers: draft.headers.map(({ name, value }) => ({
      name: name.trim(),
      value: value.trim(),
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
