import React from 'react';
import Page from '../../components/ui/Page';

const PackageGroupScreen: React.FC = () => <Page title="PackageGroup" />;

export default PackageGroupScreen;
