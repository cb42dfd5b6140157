import React from 'react';
import type { ScreenProps } from '../../types/routes';
import HostDetail from './HostDetail';

const HostScreen: React.FC<ScreenProps<'Host'>> = ({ route, navigation }) => (
  <HostDetail
    key={`${route.params.id} ${route.params.name}`}
    {...route.params}
    onBack={navigation.goBack}
  />
);

export default HostScreen;
