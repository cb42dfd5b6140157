import { addressOf, sameOrigin } from '../../rules/connection/address';
import { wholeEndpoint } from '../../rules/connection/endpoint';
import { tidyIndexPattern } from '../../rules/connection/indexPattern';
import { readPkcs12 } from '../../rules/connection/pkcs12';
import type { SavedEndpoint } from '../../services/workflows/connection/load';
import type {
  Connection,
  ConnectionWithSecrets,
  Endpoint,
  ExtraHeader,
} from '../../types/connection';
import type { ClientCertificate } from '../../types/transport';

/** `kept` is the saved value. It is never shown, and is used while the field is empty. */
type HeaderDraft = ExtraHeader & { kept?: string };

/** What belongs to one server, and must not follow the address to another. */
export interface ServerOptions {
  insecure: boolean;
  headers: HeaderDraft[];
  /** `kept` is the saved one, as for a header. */
  clientCertificate: {
    pasted: string;
    password: string;
    kept: ClientCertificate | null;
  };
}

export const noOptions = (): ServerOptions => ({
  insecure: false,
  headers: [],
  clientCertificate: { pasted: '', password: '', kept: null },
});

/** An endpoint as it stands in the form. */
export interface EndpointDraft
  extends Omit<Endpoint, 'pins' | 'indices' | keyof ServerOptions>,
    ServerOptions {
  indices: { alerts: string; vulnerabilities: string };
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
    clientCertificate: {
      pasted: '',
      password: '',
      kept: endpoint.clientCertificate ?? null,
    },
    indices: {
      alerts: endpoint.indices?.alerts ?? '',
      vulnerabilities: endpoint.indices?.vulnerabilities ?? '',
    },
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

/** Text that is not a PKCS#12 is passed on as it is, so that it counts as an edit and cannot be saved. */
export function clientCertificateOf({
  pasted,
  password,
  kept,
}: ServerOptions['clientCertificate']): ClientCertificate | undefined {
  if (pasted.trim() === '') {
    return kept ? { ...kept, password: password || kept.password } : undefined;
  }
  const read = readPkcs12(pasted);
  return { pkcs12: typeof read === 'string' ? pasted : read.pkcs12, password };
}

function indicesOf(typed: EndpointDraft['indices']): Endpoint['indices'] {
  const alerts = tidyIndexPattern(typed.alerts) || undefined;
  const vulnerabilities = tidyIndexPattern(typed.vulnerabilities) || undefined;
  return alerts || vulnerabilities ? { alerts, vulnerabilities } : undefined;
}

function endpointOf(draft: EndpointDraft, saved?: SavedEndpoint): Endpoint {
  const address = addressOf(draft.url);
  return wholeEndpoint({
    ...draft,
    url: address?.url ?? '',
    username: draft.username.trim(),
    password: draft.password || keptPassword(draft.url, saved),
    clientCertificate: clientCertificateOf(draft.clientCertificate),
    indices: indicesOf(draft.indices),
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
