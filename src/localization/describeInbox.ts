import type { TFunction } from 'i18next';
import type { InboxFacts, OpenAlerts } from '../types/inbox';
import { joinFacts } from '../utils/format';
import { excerpt } from '../utils/text';
import { ruleLabel } from './describeView';

/** The machine that an alert is about: `web-1`, or `fw-1 via wazuh-manager` for a syslog device. */
export const originLabel = (
  t: TFunction,
  host?: string,
  device?: string,
): string | undefined =>
  device && host ? t('alerts.via', { device, host }) : device ?? host;

/** Names what an action applies to: `openssl 3.0.2`, `Rootkit found · web-1`, `Rule 510 on all hosts`. */
export function describeTarget(
  t: TFunction,
  target: InboxFacts | OpenAlerts,
): string {
  if (!('subject' in target)) {
    return target.rule
      ? t('inbox.bulk.rule', { rule: ruleLabel(t, target.rule.id) })
      : t('inbox.bulk.all');
  }
  const { subject, title } = target;
  return 'group' in subject
    ? `${title} ${subject.group.version ?? ''}`.trim()
    : joinFacts(
        excerpt(title.replace(/\.$/, ''), 40) || t('alerts.noDescription'),
        subject.device ?? subject.host,
      );
}
