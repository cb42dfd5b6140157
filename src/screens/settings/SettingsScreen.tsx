import React from 'react';
import { useTranslation } from 'react-i18next';
import Column from '../../components/ui/Column';
import Page from '../../components/ui/Page';
import type { ScreenProps } from '../../types/routes';
import AboutCard from './AboutCard';
import AppearanceCard from './AppearanceCard';
import InboxCard from './InboxCard';
import LockCard from './LockCard';
import SavedViewsCard from './SavedViewsCard';
import StoredDataCard from './StoredDataCard';
import TimeRangeCard from './TimeRangeCard';

const SettingsScreen: React.FC<ScreenProps<'Settings'>> = () => {
  const { t } = useTranslation();

  return (
    <Page title={t('common.tabs.Settings')} narrow>
      <Column>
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

export default SettingsScreen;
