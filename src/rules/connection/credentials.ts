import type { EndpointName } from '../../types/transport';

const MAX_CREDENTIAL_LENGTH = 1000;

export type CredentialProblem =
  | 'usernameMissing'
  | 'usernameHasColon'
  | 'passwordMissing'
  | 'credentialTooLong'
  | 'credentialNotLatin1';

/** The manager decodes Basic credentials as Latin-1; the indexer takes any character. */
function encodingProblem(
  text: string,
  endpoint: EndpointName,
): CredentialProblem | undefined {
  if (text.length > MAX_CREDENTIAL_LENGTH) {
    return 'credentialTooLong';
  }
  return endpoint === 'manager' && /[\u0100-\uffff]/.test(text)
    ? 'credentialNotLatin1'
    : undefined;
}

export function usernameProblem(
  typed: string,
  endpoint: EndpointName,
): CredentialProblem | undefined {
  const username = typed.trim();
  if (username === '') {
    return 'usernameMissing';
  }
  return username.includes(':')
    ? 'usernameHasColon'
    : encodingProblem(username, endpoint);
}

/** A password is never trimmed: it goes out exactly as typed. */
export const passwordProblem = (
  password: string,
  endpoint: EndpointName,
): CredentialProblem | undefined =>
  password === '' ? 'passwordMissing' : encodingProblem(password, endpoint);

/** How long before its end a token is replaced. */
export const EARLY_MS = 60_000;

/**
 * When to replace a token, on the device's clock. Only the token's lifetime is read, never its
 * dates, so a device clock that is wrong does no harm.
 */
export function refreshTime(
  requestedAt: number,
  { nbf, exp }: { nbf: number; exp: number },
): number {
  const lifetimeMs = (exp - nbf) * 1000;
  return requestedAt + lifetimeMs - Math.min(EARLY_MS, lifetimeMs / 2);
}
