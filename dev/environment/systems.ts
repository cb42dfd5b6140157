export interface OperatingSystem {
  name: string;
  platform: string;
  version?: string;
  codename?: string;
  arch?: string;
  kernel?: string;
}

export const SYSTEMS = {
  ubuntu: {
    name: 'Ubuntu',
    platform: 'ubuntu',
    version: '24.04.1 LTS',
    codename: 'Noble Numbat',
    arch: 'x86_64',
    kernel: '6.8.0-60-generic',
  },
  olderUbuntu: {
    name: 'Ubuntu',
    platform: 'ubuntu',
    version: '22.04.5 LTS',
    codename: 'Jammy Jellyfish',
    arch: 'x86_64',
    kernel: '5.15.0-131-generic',
  },
  debian: {
    name: 'Debian GNU/Linux',
    platform: 'debian',
    version: '12',
    codename: 'bookworm',
    arch: 'aarch64',
    kernel: '6.1.0-31-arm64',
  },
  rocky: {
    name: 'Rocky Linux',
    platform: 'rocky',
    version: '9.5',
    codename: 'Blue Onyx',
    arch: 'x86_64',
    kernel: '5.14.0-503.el9_5.x86_64',
  },
  windowsServer: {
    name: 'Microsoft Windows Server 2022 Datacenter',
    platform: 'windows',
    version: '10.0.20348.3207',
  },
  windows: {
    name: 'Microsoft Windows 11 Pro',
    platform: 'windows',
    version: '10.0.26100.3194',
  },
  macos: {
    name: 'macOS',
    platform: 'darwin',
    version: '15.3',
    codename: 'Sequoia',
    arch: 'arm64',
    kernel: '24.3.0',
  },
} satisfies Record<string, OperatingSystem>;

export type Family = 'linux' | 'windows' | 'macos';

const FAMILIES: Record<string, Family> = {
  windows: 'windows',
  darwin: 'macos',
};

export const familyOf = (os?: OperatingSystem): Family =>
  FAMILIES[os?.platform ?? ''] ?? 'linux';

export const kernelName = (os: OperatingSystem): string =>
  familyOf(os) === 'macos' ? 'Darwin' : 'Linux';

/** `10.0.20348.3207` is major 10, minor 0 and build 20348.3207. */
export function versionParts(os?: OperatingSystem) {
  const [, major, minor, build] =
    /^(\d+)(?:\.(\d+))?(?:\.(\d+\.\d+))?/.exec(os?.version ?? '') ?? [];
  return { major, minor, build };
}
