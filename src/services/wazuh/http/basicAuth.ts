import type { Login } from '../../../types/connection';

/** The value of a Basic `Authorization` header. The manager wants Latin-1, the indexer UTF-8. */
export function basicAuth(
  { username, password }: Login,
  encoding: 'latin1' | 'utf8',
): string {
  const pair = `${username}:${password}`;
  const bytes =
    encoding === 'utf8'
      ? String.fromCharCode(...new TextEncoder().encode(pair))
      : pair;
  return `Basic ${btoa(bytes)}`;
}
