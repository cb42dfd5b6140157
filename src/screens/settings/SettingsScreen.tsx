import React from 'react';
import Page from '../../components/ui/Page';

const SettingsScreen: React.FC = () => <Page title="Settings" />;

export default SettingsScreen;
