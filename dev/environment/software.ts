import type { Family } from './systems';

interface Software {
  format: string;
  packages: [name: string, version: string, vendor: string][];
  /** A program with a port listens on it. */
  programs: [command: string, user?: string, port?: number][];
}

const DISTRIBUTION = 'Distribution maintainers';

/** What is installed and running on a usual host of each family. */
export const SOFTWARE: Record<Family, Software> = {
  linux: {
    format: 'deb',
    packages: [
      ['bash', '5.2.21-2', DISTRIBUTION],
      ['curl', '8.5.0-2', DISTRIBUTION],
      ['git', '1:2.43.0-1', DISTRIBUTION],
      ['libc6', '2.39-0', DISTRIBUTION],
      ['libstdc++6', '14.2.0-4~24.04', DISTRIBUTION],
      ['nginx', '1.24.0-2', DISTRIBUTION],
      ['openssh-server', '1:9.6p1-3', DISTRIBUTION],
      ['openssl', '3.0.13-0', DISTRIBUTION],
      ['python3', '3.12.3-0', DISTRIBUTION],
      ['sudo', '1.9.15p5-3', DISTRIBUTION],
      ['systemd', '255.4-1', DISTRIBUTION],
      ['xz-utils', '5.6.1+really5.4.5-1', DISTRIBUTION],
    ],
    programs: [
      ['/usr/lib/systemd/systemd', 'root'],
      ['/usr/sbin/cron', 'root'],
      ['/usr/sbin/sshd', 'root', 22],
      ['/usr/sbin/nginx', 'www-data', 443],
      ['/usr/bin/node_exporter', 'prometheus', 9100],
      ['/var/ossec/bin/wazuh-agentd', 'wazuh'],
    ],
  },
  windows: {
    format: 'win',
    packages: [
      ['7-Zip 24.08 (x64)', '24.08', 'Igor Pavlov'],
      ['Google Chrome', '132.0.6834.160', 'Google LLC'],
      ['Microsoft Edge', '132.0.2957.127', 'Microsoft Corporation'],
      [
        'Microsoft Visual C++ 2015-2022 Redistributable (x64) - 14.40.33810',
        '14.40.33810.0',
        'Microsoft Corporation',
      ],
      ['サクラエディタ', '2.4.2', ' '],
    ],
    programs: [
      ['C:\\Windows\\System32\\wininit.exe'],
      ['C:\\Windows\\System32\\lsass.exe', undefined, 49664],
      ['C:\\Windows\\System32\\svchost.exe', undefined, 3389],
      ['C:\\Program Files (x86)\\ossec-agent\\wazuh-agent.exe'],
    ],
  },
  macos: {
    format: 'pkg',
    packages: [
      ['Firefox', '134.0.2', 'Mozilla'],
      ['Safari', '18.3', 'Apple'],
      ['Terminal', '2.14', 'Apple'],
    ],
    programs: [
      ['/sbin/launchd', 'root', 22],
      ['/usr/libexec/logd', 'root'],
      ['/Library/Ossec/bin/wazuh-agentd', 'wazuh'],
    ],
  },
};
