import React from 'react';
import type { HostListProps } from '../views/ViewList';
import VulnList from './VulnList';

const HostVulnerabilities: React.FC<HostListProps> = ({
  agentId,
  agentName,
  ...placement
}) => <VulnList {...placement} host={{ agentId, agentName }} />;

export default HostVulnerabilities;
