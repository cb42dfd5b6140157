export type EventKind = 'ssh' | 'web' | 'file' | 'windows' | 'system';

export interface SeedRule {
  ruleId: string;
  level: number;
  kind: EventKind;
  description: string;
}

const TABLE: [level: number, kind: EventKind, description: string][] = [
  [3, 'ssh', 'sshd: Session opened with a known key.'],
  [5, 'ssh', 'sshd: Login refused for an unknown account.'],
  [5, 'web', 'Web server answered with a client error.'],
  [3, 'windows', 'Windows logon succeeded.'],
  [7, 'file', 'File checksum differs from the last scan.'],
  [3, 'system', 'Scheduled job ran as root.'],
  [5, 'windows', 'Windows logon refused: wrong password.'],
  [6, 'web', 'Request path climbs out of the web root (../).'],
  [4, 'system', 'Service was reloaded.'],
  [10, 'ssh', 'sshd: Many logins refused from one address.'],
  [5, 'file', 'File appeared under /etc/cron.*'],
  [7, 'system', 'New listening port was opened.'],
  [0, 'system', 'Heartbeat seen.'],
  [8, 'windows', 'Account was added to a local group.'],
  [9, 'system', 'Disk is more than 95% full.'],
  [10, 'web', 'Scanner is probing for admin pages.'],
  [12, 'ssh', 'sshd: Login accepted after repeated refusals.'],
  [8, 'windows', 'Служба остановлена: 打印后台处理程序'],
  [11, 'file', 'Program under /usr/bin was replaced outside an update.'],
  [12, 'windows', 'Office program started a command shell.'],
  [4, 'system', ''],
  [13, 'web', 'SQL injection attempt was answered with status 200.'],
  [
    14,
    'windows',
    'Unsigned program C:\\Users\\Public\\Downloads\\quarterly-report-final.pdf.exe read the memory of the credential store and then contacted an address outside the company',
  ],
  [15, 'system', 'Audit trail was erased.'],
  [16, 'file', 'Decoy file was read.'],
];

/** Invented rules, the noisiest first. */
export const SEED_RULES: SeedRule[] = TABLE.map(
  ([level, kind, description], position) => ({
    ruleId: String(100100 + position),
    level,
    kind,
    description,
  }),
);
