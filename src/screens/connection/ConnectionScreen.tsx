import React from 'react';
import Page from '../../components/ui/Page';

const ConnectionScreen: React.FC = () => <Page title="Connection" />;

export default ConnectionScreen;
