import React from 'react';
import Page from '../../components/ui/Page';

const HostScreen: React.FC = () => <Page title="Host" />;

export default HostScreen;
