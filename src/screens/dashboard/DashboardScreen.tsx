import React from 'react';
import Page from '../../components/ui/Page';

const DashboardScreen: React.FC = () => <Page title="Dashboard" />;

export default DashboardScreen;
