import { millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { formatAge } from '../../../localization/format';
import {
  type ConnectionHistory,
  KEEPS_DROPPING_FROM,
  startOfAbsence,
} from '../../../rules/hosts/history';
import type { Tone } from '../../../styles/palettes';
import type { HistoryRange } from '../../../types/hostHistory';
import { joinFacts } from '../../../utils/format';
import type { HistoryResult } from './useConnectionHistory';

/** A history in one line. Wazuh can miss a drop, so having found none is said as just that. */
export function historyGist(
  t: TFunction,
  { data, failure }: HistoryResult,
  period: HistoryRange,
): { text: string; tone: Tone } {
  const range = t(`host.history.range.${period}`);
  if (!data) {
    return {
      text: t(failure ? 'host.history.unknown' : 'host.history.title'),
      tone: 'muted',
    };
  }
  const { drops, absences, signsOfLife, incomplete } = data;
  if (drops > 0) {
    return {
      text: t(
        incomplete ? 'host.history.droppedAtLeast' : 'host.history.dropped',
        { count: drops, range },
      ),
      tone: drops >= KEEPS_DROPPING_FROM ? 'caution' : 'muted',
    };
  }
  if (incomplete) {
    return { text: t('host.history.incomplete'), tone: 'muted' };
  }
  if (
    absences.some(
      absence => absence.ongoing && startOfAbsence(absence) < data.period.from,
    )
  ) {
    return {
      text: t('host.history.offlineThroughout', { range }),
      tone: 'muted',
    };
  }
  if (absences.length > 0) {
    return {
      text: t('host.history.offline', { count: absences.length, range }),
      tone: 'muted',
    };
  }
  return {
    text: t(
      signsOfLife.length > 0
        ? 'host.history.noDrops'
        : 'host.history.noRecords',
      { range },
    ),
    tone: 'muted',
  };
}

/** An absence's row. Only its last keep-alive is an exact time; the others are bounds, and read as such. */
export function absenceWords(
  t: TFunction,
  absence: ConnectionHistory['absences'][number],
  moment: (time: number) => string,
) {
  const { lastSeen, noticedAt, stillDownAt, backBy, ongoing, reason } = absence;
  const open = ongoing
    ? t('host.history.stillDown')
    : t('host.history.noReturn');
  const least = formatAge(t, stillDownAt - startOfAbsence(absence));
  return {
    title: lastSeen
      ? t('host.history.from', { time: moment(lastSeen) })
      : t(
          reason === 'stopped'
            ? 'host.history.from'
            : 'host.history.fromBefore',
          { time: moment(noticedAt) },
        ),
    detail: joinFacts(
      backBy
        ? t('host.history.backBy', {
            time: moment(backBy),
          })
        : open,
      stillDownAt - startOfAbsence(absence) >= millisecondsInMinute &&
        t('host.history.atLeast', { age: least }),
      reason ? t(`hosts.reason.${reason}`) : t('host.history.noReason'),
    ),
  };
}
