import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Column from '../../components/ui/Column';
import Page from '../../components/ui/Page';
import { COLUMN_WIDTH } from '../../styles/tokens';
import type { ScreenProps } from '../../types/routes';
import AboutCard from './AboutCard';
import AppearanceCard from './AppearanceCard';
import ConnectionCard from './ConnectionCard';
import InboxCard from './InboxCard';
import InsecureBanner from './InsecureBanner';
import LockCard from './LockCard';
import SavedViewsCard from './SavedViewsCard';
import StoredDataCard from './StoredDataCard';
import TimeRangeCard from './TimeRangeCard';

const SettingsScreen: React.FC<ScreenProps<'Settings'>> = () => {
  const { t } = useTranslation();

  return (
    <Page title={t('common.tabs.Settings')} narrow>
      <ScrollView
        alwaysBounceVertical={false}
        scrollsToTop={false}
        style={styles.banner}
      >
        <InsecureBanner />
      </ScrollView>
      <Column>
        <ConnectionCard />
        <TimeRangeCard />
        <InboxCard />
        <AppearanceCard />
        <LockCard />
        <SavedViewsCard />
        <StoredDataCard />
        <AboutCard />
      </Column>
    </Page>
  );
};

const styles = StyleSheet.create({
  // The banner stays in view, but with large text it must leave room for the settings.
  banner: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '35%',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
  },
});

export default SettingsScreen;
