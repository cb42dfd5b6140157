import React from 'react';
import Page from '../../components/ui/Page';

const AlertScreen: React.FC = () => <Page title="Alert" />;

export default AlertScreen;
