import React from 'react';
import Page from '../../components/ui/Page';

const VulnerabilitiesScreen: React.FC = () => <Page title="Vulnerabilities" />;

export default VulnerabilitiesScreen;
