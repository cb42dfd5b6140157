import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import AppText from '../../components/ui/AppText';
import { usePalette } from '../../contexts/PaletteContext';
import { space } from '../../styles/tokens';
import type { TrendSubject } from '../../types/history';
import { SERIES, strokeOf } from './trendSeries';

const TrendLegend: React.FC<{ subject: TrendSubject }> = ({ subject }) => {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View style={styles.legend}>
      {SERIES[subject].map(count => (
        <View key={count} style={styles.entry}>
          <Svg width={15} height={2}>
            <Line x1={1} x2={14} y1={1} y2={1} {...strokeOf(count, palette)} />
          </Svg>
          <AppText kind="fine" tone="muted">
            {t(`dashboard.trend.series.${count}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space(3) },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space(1) },
});

export default TrendLegend;
