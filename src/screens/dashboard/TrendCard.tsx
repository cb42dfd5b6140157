import React, { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FailureNotice from '../../components/query/FailureNotice';
import { OldDataNote } from '../../components/query/OldData';
import AppText from '../../components/ui/AppText';
import ButtonRow from '../../components/ui/ButtonRow';
import Card from '../../components/ui/Card';
import Chip from '../../components/ui/Chip';
import Glyph from '../../components/ui/Glyph';
import GlyphButton from '../../components/ui/GlyphButton';
import type { QueryResult } from '../../hooks/query/queryResult';
import { useClock } from '../../hooks/query/useClock';
import { daysWith, TREND_DAYS, trendDays } from '../../rules/dashboard/trend';
import { dayKeyOf, daysBefore } from '../../rules/time';
import { queryFailure } from '../../store/fromWorkflow';
import { useSnapshotsQuery } from '../../store/historyApi';
import { space } from '../../styles/tokens';
import type { TrendSubject } from '../../types/history';
import type { Preferences } from '../../types/preferences';
import TrendChart from './TrendChart';
import TrendLegend from './TrendLegend';
import { dayLabel, SERIES, TREND_SUBJECTS } from './trendSeries';
import TrendTable from './TrendTable';

interface TrendCardProps {
  tiles: Record<TrendSubject, QueryResult<unknown>>;
  readAt: Preferences['countsReadAt'];
}

/** The last 30 days, from what this device has recorded. */
const TrendCard: React.FC<TrendCardProps> = ({ tiles, readAt }) => {
  const { now, moment } = useClock();
  const today = dayKeyOf(now);
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<TrendSubject>();
  const [asTable, setAsTable] = useState(false);
  const { data, error, refetch } = useSnapshotsQuery({
    first: daysBefore(today, TREND_DAYS - 1),
    last: today,
  });
  const days = useMemo(() => trendDays(today, data ?? []), [today, data]);
  const drawable = TREND_SUBJECTS.filter(
    one => daysWith(days, SERIES[one]).length >= 2,
  );
  const subject = chosen ?? drawable[0] ?? 'alerts';

  const time = readAt[subject];
  const lastDay = daysWith(days, SERIES[subject]).at(-1);
  const updated = time ? moment(time) : lastDay && dayLabel(lastDay.date);
  const { old, failure } = tiles[subject];

  return (
    <Card title={t('dashboard.trend.title')} testID="trend">
      {error && (
        <FailureNotice failure={queryFailure(error)} onRetry={refetch} />
      )}
      {drawable.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('dashboard.trend.title')}
          style={styles.choices}
        >
          <ButtonRow>
            {TREND_SUBJECTS.map(one => (
              <Chip
                key={one}
                label={t(`dashboard.trend.subject.${one}`)}
                selected={one === subject}
                onPress={() => setChosen(one)}
              />
            ))}
          </ButtonRow>
        </View>
      )}
      {drawable.includes(subject) ? (
        <>
          <TrendChart subject={subject} days={days} />
          <View style={styles.foot}>
            <View style={styles.key}>
              <AppText kind="fine" weight="medium">
                {t(`dashboard.trend.measure.${subject}`)}
              </AppText>
              <TrendLegend subject={subject} />
            </View>
            <GlyphButton
              glyph="table"
              tone="accent"
              label={t('dashboard.trend.showTable')}
              onPress={() => setAsTable(true)}
            />
          </View>
        </>
      ) : (
        data && (
          <View style={styles.empty}>
            <Glyph name="chart-line" size={28} />
            <AppText weight="bold" style={styles.centred}>
              {t('dashboard.trend.empty.title')}
            </AppText>
            <AppText kind="detail" tone="muted" style={styles.centred}>
              {t('dashboard.trend.empty.body')}
            </AppText>
          </View>
        )
      )}
      {updated && (old || failure) ? (
        <OldDataNote text={t('dashboard.lastUpdated', { time: updated })} />
      ) : null}
      {asTable && (
        <TrendTable
          subject={subject}
          days={days}
          onClose={() => setAsTable(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  choices: { marginVertical: -space(1) },
  foot: { flexDirection: 'row', alignItems: 'center', marginRight: -space(3) },
  key: { flex: 1, gap: space(0.5) },
  empty: { alignItems: 'center', gap: space(1), paddingVertical: space(4) },
  centred: { maxWidth: space(75), textAlign: 'center' },
});

export default TrendCard;
