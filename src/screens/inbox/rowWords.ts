import type { TFunction } from 'i18next';
import { originLabel } from '../../localization/describeInbox';
import { ruleLabel } from '../../localization/describeView';
import { reopenReason } from '../../rules/inbox/reopening';
import type { InboxRow } from '../../types/inbox';
import { formatMoment, joinFacts } from '../../utils/format';

function whenOf(t: TFunction, row: InboxRow, now: number): string {
  const moment = (time: number) => formatMoment(time, now);
  const at = (iso: string) => ({ time: moment(Date.parse(iso)) });
  if (row.reviewedAt) {
    return t('inbox.reviewedAt', at(row.reviewedAt));
  }
  if (row.reopenedAt) {
    return t(`inbox.row.${reopenReason(row)}`, at(row.reopenedAt));
  }
  if (row.kind === 'cveGroup') {
    return t('inbox.row.addedAt', at(row.createdAt));
  }
  const time = moment(row.happenedAt);
  return row.count > 1 ? t('inbox.row.latestAt', { time }) : time;
}

/** The three lines of a row. */
export function rowWords(t: TFunction, row: InboxRow, now: number) {
  const { subject } = row;

  return {
    title:
      row.title ||
      (row.severity
        ? t('alerts.noDescription')
        : t('inbox.row.untitled', { id: row.refKey })),
    detail:
      'group' in subject
        ? subject.group.version || t('inbox.row.noVersion')
        : joinFacts(
            originLabel(t, subject.host, subject.device),
            subject.ruleId && ruleLabel(t, subject.ruleId),
            subject.level !== undefined &&
              t('inbox.row.level', { level: subject.level }),
          ),
    when: whenOf(t, row, now),
  };
}
