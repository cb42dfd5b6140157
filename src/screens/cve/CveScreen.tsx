import React from 'react';
import Page from '../../components/ui/Page';

const CveScreen: React.FC = () => <Page title="Cve" />;

export default CveScreen;
