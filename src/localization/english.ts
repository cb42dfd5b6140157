import alerts from './en/alerts.json';
import common from './en/common.json';
import connection from './en/connection.json';
import dashboard from './en/dashboard.json';
import failures from './en/failures.json';
import host from './en/host.json';
import hosts from './en/hosts.json';
import inbox from './en/inbox.json';
import lock from './en/lock.json';
import settings from './en/settings.json';
import views from './en/views.json';
import vulnerabilities from './en/vulnerabilities.json';

export const english = {
  alerts,
  common,
  connection,
  dashboard,
  failures,
  host,
  hosts,
  inbox,
  lock,
  settings,
  views,
  vulnerabilities,
};
