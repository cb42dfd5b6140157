import type { Agent } from '../../types/agent';

/** The name without its maker or edition: `Windows Server 2022`, `RHEL`, `Debian`. */
export const systemName = (osName: string): string =>
  /Windows (Server \d+( R2)?|[\d.]+)/.exec(osName)?.[0] ??
  osName
    .replace(/^Red Hat Enterprise Linux.*/, 'RHEL')
    .replace(' GNU/Linux', '');

/** Short enough for a row: `Ubuntu 24.04`. Windows has its release in its name. */
export function systemLabel({
  osName,
  osVersion,
  osPlatform,
}: Agent): string | undefined {
  const release =
    osPlatform !== 'windows' && /^\d+(\.\d+)?/.exec(osVersion ?? '')?.[0];
  return osName && [systemName(osName), release].filter(Boolean).join(' ');
}

export const systemInFull = ({ osName, osVersion }: Agent): string =>
  [osName, osVersion].filter(Boolean).join(' ');
