import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import { space } from '../../styles/tokens';
import Note from './Note';

const AboutCard: React.FC = () => {
  const { t } = useTranslation();

  return (
    <Card title={t('settings.about.title')}>
      <View style={styles.line}>
        <AppText weight="bold">{t('common.appName')}</AppText>
        <AppText tone="muted" selectable>
          {t('settings.about.version', { version })}
        </AppText>
      </View>
      <Note>{t('settings.about.independence')}</Note>
    </Card>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space(3),
  },
});

export default AboutCard;
