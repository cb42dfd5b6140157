import React from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/ui/Notice';
import { useClock } from '../../hooks/query/useClock';
import { dayKeyOf, noonOf } from '../../rules/time';
import { useLastGroupHistoryQuery } from '../../store/historyApi';
import type { PackageGroup } from '../../types/vulnerability';
import { formatDay } from '../../utils/format';

/** How the package's CVEs and hosts differ from its last history row. Empty if they do not. */
const GroupChange: React.FC<{ group: PackageGroup }> = ({ group }) => {
  const { t } = useTranslation();
  const today = dayKeyOf(useClock().now);
  const { currentData: last } = useLastGroupHistoryQuery({
    key: group.key,
    today,
  });
  const changes = (['cve', 'host'] as const)
    .map(what => ({
      what,
      gained:
        group[`${what}Count`] -
        (last?.[`${what}Count`] ?? group[`${what}Count`]),
    }))
    .filter(({ gained }) => gained !== 0);
  if (!last || changes.length === 0) {
    return null;
  }

  const worse = changes.some(({ gained }) => gained > 0);
  const [first, second] = changes.map(({ what, gained }) =>
    t(`vulnerabilities.change.${what}.${gained > 0 ? 'more' : 'fewer'}`, {
      count: Math.abs(gained),
    }),
  );
  const when =
    last.date === today
      ? t('vulnerabilities.change.today')
      : t('vulnerabilities.change.day', { day: formatDay(noonOf(last.date)) });

  return (
    <Notice
      inset
      tone={worse ? 'caution' : 'good'}
      glyph={worse ? 'trending-up' : 'trending-down'}
      title={t('vulnerabilities.change.than', {
        count: changes.length,
        first,
        second,
        when,
      })}
    />
  );
};

export default GroupChange;
