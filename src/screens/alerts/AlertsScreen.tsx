import React from 'react';
import Page from '../../components/ui/Page';

const AlertsScreen: React.FC = () => <Page title="Alerts" />;

export default AlertsScreen;
