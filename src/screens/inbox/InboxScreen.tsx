import React from 'react';
import Page from '../../components/ui/Page';

const InboxScreen: React.FC = () => <Page title="Inbox" />;

export default InboxScreen;
