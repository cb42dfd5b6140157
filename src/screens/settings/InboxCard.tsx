import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import {
  useChangePreferences,
  usePreferences,
} from '../../hooks/query/usePreferences';
import { space } from '../../styles/tokens';
import LevelField from './LevelField';
import Note from './Note';
import Segments from './Segments';

const LEAST_SEVERITIES = ['Critical', 'High'] as const;

const Labelled: React.FC<React.PropsWithChildren<{ label: string }>> = ({
  label,
  children,
}) => (
  <View style={styles.labelled}>
    <AppText kind="detail" weight="medium" tone="muted">
      {label}
    </AppText>
    {children}
  </View>
);

/** The two thresholds from which a refresh adds items to the Inbox. */
const InboxCard: React.FC = () => {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const change = useChangePreferences();

  return (
    <Card title={t('settings.inbox.title')}>
      <Labelled label={t('settings.inbox.alerts')}>
        <LevelField
          chosen={preferences.inboxMinLevel}
          onChoose={inboxMinLevel => change({ inboxMinLevel })}
        />
      </Labelled>
      <Labelled label={t('settings.inbox.packages')}>
        <Segments
          label={t('settings.inbox.packages')}
          choices={LEAST_SEVERITIES.map(value => ({
            value,
            label: t(`settings.inbox.fromSeverity.${value}`),
          }))}
          chosen={preferences.inboxMinSeverity}
          onChoose={inboxMinSeverity => change({ inboxMinSeverity })}
        />
      </Labelled>
      <Note>{t('settings.inbox.note')}</Note>
    </Card>
  );
};

const styles = StyleSheet.create({ labelled: { gap: space(1) } });

export default InboxCard;
