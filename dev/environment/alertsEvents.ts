import { createHash } from 'node:crypto';
import type { EventKind } from './alertsRules';
import type { Dice } from './dice';

interface SeedEvent {
  groups: string[];
  fields: Record<string, unknown>;
}

type EventMaker = (dice: Dice, hostname: string, at: string) => SeedEvent;

const USERS = ['deploy', 'root', 'backup', 'guest', 'postgres', 'svc-print'];
const FILES = [
  '/etc/ssh/sshd_config',
  '/etc/passwd',
  '/etc/cron.d/rotate',
  '/usr/bin/curl',
];
const PAGES = ['/login', '/admin/config.php', '/api/orders?id=1', '/.env'];

const address = (dice: Dice) => `203.0.113.${dice.between(1, 254)}`;

const digest = (algorithm: string, dice: Dice) =>
  createHash(algorithm)
    .update(String(dice.between(0, 999)))
    .digest('hex');

const syslog = (
  hostname: string,
  at: string,
  program: string,
  line: string,
) => ({
  location: 'journald',
  decoder: { name: program },
  predecoder: { hostname, program_name: program, timestamp: at },
  full_log: `${at} ${hostname} ${program}: ${line}`,
});

/** What each kind of log source adds to an alert. */
export const EVENT_MAKERS: Record<EventKind, EventMaker> = {
  ssh(dice, hostname, at) {
    const data = {
      srcip: address(dice),
      srcport: String(dice.between(32768, 60999)),
      srcuser: dice.pick(USERS),
    };
    const line = `Connection for ${data.srcuser} from ${data.srcip} port ${data.srcport} ssh2`;
    return {
      groups: ['syslog', 'sshd', 'authentication'],
      fields: { data, ...syslog(hostname, at, 'sshd', line) },
    };
  },

  system(dice, hostname, at) {
    const dstuser = dice.pick(USERS);
    const line = `Started session ${dice.between(1, 9999)} of user ${dstuser}`;
    return {
      groups: ['syslog', 'systemd'],
      fields: { data: { dstuser }, ...syslog(hostname, at, 'systemd', line) },
    };
  },

  web(dice, _hostname, at) {
    const data = {
      srcip: address(dice),
      protocol: 'GET',
      url: dice.pick(PAGES),
      id: '404',
    };
    return {
      groups: ['web', 'accesslog'],
      fields: {
        data,
        location: '/var/log/nginx/access.log',
        decoder: { name: 'web-accesslog' },
        full_log: `${data.srcip} - - [${at}] "GET ${data.url} HTTP/1.1" 404 162 "-" "Mozilla/5.0 (X11; Linux x86_64)"`,
      },
    };
  },

  file(dice, _hostname, at) {
    const path = dice.pick(FILES);
    return {
      groups: ['ossec', 'syscheck', 'syscheck_file'],
      fields: {
        location: 'syscheck',
        decoder: { name: 'syscheck_integrity_changed' },
        full_log: `File '${path}' modified\nMode: scheduled\nChanged attributes: size,mtime,md5,sha256\n`,
        syscheck: {
          path,
          event: 'modified',
          mode: 'scheduled',
          changed_attributes: ['size', 'mtime', 'md5', 'sha256'],
          size_after: String(dice.between(200, 90000)),
          mtime_after: at,
          uname_after: 'root',
          md5_before: digest('md5', dice),
          md5_after: digest('md5', dice),
          sha256_before: digest('sha256', dice),
          sha256_after: digest('sha256', dice),
        },
      },
    };
  },

  // Windows events have no full_log.
  windows(dice, computer, systemTime) {
    const eventdata = {
      targetUserName: dice.pick(USERS),
      targetDomainName: 'EXAMPLE',
      ipAddress: address(dice),
      logonType: '3',
      processName: 'C:\\\\Windows\\\\System32\\\\svchost.exe',
    };
    const system = {
      providerName: 'Microsoft-Windows-Security-Auditing',
      channel: 'Security',
      eventID: '4624',
      eventRecordID: String(dice.between(10000, 999999)),
      computer,
      systemTime,
      message: `Account activity\r\n\r\nAccount name:\t${eventdata.targetUserName}\r\nSource address:\t${eventdata.ipAddress}`,
    };
    return {
      groups: ['windows', 'windows_security'],
      fields: {
        location: 'EventChannel',
        decoder: { name: 'windows_eventchannel' },
        data: { win: { system, eventdata } },
      },
    };
  },
};
