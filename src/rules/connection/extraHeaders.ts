export const MAX_EXTRA_HEADERS = 8;
const MAX_HEADER_LENGTH = 4000;

export type HeaderProblem =
  | 'headerNameMissing'
  | 'headerNameInvalid'
  | 'headerReserved'
  | 'headerRepeated'
  | 'headerValueMissing'
  | 'headerValueInvalid'
  | 'headerTooLong';

/** These carry the login, choose the server, or frame the message. */
const RESERVED = [
  'authorization',
  'host',
  'accept',
  'accept-encoding',
  'connection',
  'content-encoding',
  'content-length',
  'content-type',
  'expect',
  'keep-alive',
  'proxy-connection',
  'te',
  'trailer',
  'transfer-encoding',
  'upgrade',
];

const canonical = (name: string) => name.trim().toLowerCase();

export function headerNameProblem(
  typed: string,
  earlierNames: string[],
): HeaderProblem | undefined {
  const name = canonical(typed);
  if (name.length > MAX_HEADER_LENGTH) {
    return 'headerTooLong';
  }
  if (name === '') {
    return 'headerNameMissing';
  }
  if (!/^[\w!#$%&'*+.^`|~-]+$/.test(typed.trim())) {
    return 'headerNameInvalid';
  }
  if (RESERVED.includes(name)) {
    return 'headerReserved';
  }
  return earlierNames.map(canonical).includes(name)
    ? 'headerRepeated'
    : undefined;
}

export function headerValueProblem(typed: string): HeaderProblem | undefined {
  const value = typed.trim();
  if (value.length > MAX_HEADER_LENGTH) {
    return 'headerTooLong';
  }
  if (value === '') {
    return 'headerValueMissing';
  }
  return /^[ -~]+$/.test(value) ? undefined : 'headerValueInvalid';
}
