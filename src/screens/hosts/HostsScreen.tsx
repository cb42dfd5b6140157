import React from 'react';
import Page from '../../components/ui/Page';

const HostsScreen: React.FC = () => <Page title="Hosts" />;

export default HostsScreen;
