import React from 'react';
import type { HostListProps } from '../views/ViewList';
import AlertList from './AlertList';

const HostAlerts: React.FC<HostListProps> = ({
  agentId,
  agentName,
  ...placement
}) => <AlertList {...placement} host={{ agentId, agentName }} />;

export default HostAlerts;
