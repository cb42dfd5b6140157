import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Alert } from '../../types/alert';
import { SEVERITY_STYLES } from '../SeverityPill';
import AppText from '../ui/AppText';
import RoundGlyph from '../ui/RoundGlyph';

/** An alert's numeric level, or its band's icon where it has none. */
const LevelDisc: React.FC<Pick<Alert, 'band' | 'level'>> = ({
  band,
  level,
}) => {
  const { t } = useTranslation();
  const { tone, glyph } = SEVERITY_STYLES[band];
  if (level === undefined) {
    return <RoundGlyph tone={tone} glyph={glyph} />;
  }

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
