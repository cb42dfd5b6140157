const EARLY_MS = 60_000;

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
