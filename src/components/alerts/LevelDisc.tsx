import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { bandOf } from '../../rules/severity';
import { SEVERITY_STYLES } from '../SeverityPill';
import AppText from '../ui/AppText';
import RoundGlyph from '../ui/RoundGlyph';

const LevelDisc: React.FC<{ level: number }> = ({ level }) => {
  const { t } = useTranslation();
  const { tone } = SEVERITY_STYLES[bandOf(level)];

  return (
    <View accessible role="img" aria-label={t('alerts.level.exact', { level })}>
      <RoundGlyph tone={tone}>
        <AppText weight="bold" tone={tone} maxFontSizeMultiplier={1.5}>
          {level}
        </AppText>
      </RoundGlyph>
    </View>
  );
};

export default LevelDisc;
