import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import { useWide } from '../../hooks/ui/useWide';
import {
  axisTop,
  daysWith,
  runsOf,
  type TrendDay,
} from '../../rules/dashboard/trend';
import { space } from '../../styles/tokens';
import type { TrendSubject } from '../../types/history';
import { shortCount } from '../../utils/format';
import TrendPlot from './TrendPlot';
import { dayLabel, SERIES } from './trendSeries';

const labels = (texts: string[]) =>
  texts.map(text => (
    <AppText key={text} kind="fine" tone="muted">
      {text}
    </AppText>
  ));

/** The plot between its axes. To a screen reader it is one picture, summed up in words. */
const TrendChart: React.FC<{ subject: TrendSubject; days: TrendDay[] }> = ({
  subject,
  days,
}) => {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const height = space(useWide() ? 60 : 26);

  const series = SERIES[subject].flatMap(count => {
    const runs = runsOf(days, count);
    const values = runs.flat().map(({ value }) => value);
    return values.length > 0 ? [{ count, runs, values }] : [];
  });
  const top = axisTop(Math.max(...series.flatMap(({ values }) => values)));
  const ticks = [top, top / 2, 0];
  const summary = [
    t('dashboard.trend.summary', {
      measure: t(`dashboard.trend.measure.${subject}`),
      days: daysWith(days, SERIES[subject]).length,
    }),
    ...series.map(({ count, values }) =>
      t('dashboard.trend.seriesSummary', {
        series: t(`dashboard.trend.series.${count}`),
        first: values[0],
        last: values.at(-1),
        lowest: Math.min(...values),
        highest: Math.max(...values),
      }),
    ),
  ].join(' ');

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={[styles.values, { height }]}>
        {labels(ticks.map(tick => shortCount(tick, 1000)))}
      </View>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={{ height }}>
          {width > 0 && (
            <TrendPlot
              series={series}
              ticks={ticks}
              width={width}
              height={height}
            />
          )}
        </View>
        <View style={styles.dates}>
          {labels([
            ...days.slice(0, 1).map(({ date }) => dayLabel(date)),
            t('dashboard.trend.today'),
          ])}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space(2) },
  values: { justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: { flex: 1 },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
});

// The screen draws again as each tile arrives, and the chart need not.
export default React.memo(TrendChart);
