import React from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/ui/Notice';
import type { StatusStyle } from '../../components/ui/Pill';
import { useClock } from '../../hooks/query/useClock';
import { dayKeyOf, noonOf } from '../../rules/time';
import { useLastGroupHistoryQuery } from '../../store/historyApi';
import type { PackageGroup } from '../../types/vulnerability';
import { formatDay } from '../../utils/format';

const STYLES = {
  more: { tone: 'caution', glyph: 'trending-up' },
  fewer: { tone: 'good', glyph: 'trending-down' },
  same: { tone: 'muted', glyph: 'trending-neutral' },
} satisfies Record<string, StatusStyle>;

/** How the group's CVE count differs from its last history row, if it has one. */
const GroupChange: React.FC<{ group: PackageGroup }> = ({ group }) => {
  const { t } = useTranslation();
  const today = dayKeyOf(useClock().now);
  const { currentData: last } = useLastGroupHistoryQuery({
    key: group.key,
    today,
  });
  if (!last) {
    return null;
  }

  const gained = group.cveCount - last.cveCount;
  const direction = gained > 0 ? 'more' : 'fewer';
  const day = noonOf(last.date);
  const when =
    last.date === today
      ? t('vulnerabilities.change.today')
      : t('vulnerabilities.change.day', { day: formatDay(day) });

  return gained === 0 ? (
    <Notice
      inset
      {...STYLES.same}
      title={t('vulnerabilities.change.same', { when })}
    />
  ) : (
    <Notice
      inset
      {...STYLES[direction]}
      title={t(`vulnerabilities.change.${direction}`, {
        count: Math.abs(gained),
        when,
      })}
    />
  );
};

export default GroupChange;
